import fc from 'fast-check';
import {selectFirst} from '../selectFirst';

const compareRanks = (left, right) => left.rank - right.rank;

test('selectFirst equals the start of a stable sort', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(20), {maxLength: 80, size: 'max'}),
      fc.oneof(fc.nat(12), fc.constant(Infinity)),
      (ranks, limit) => {
        const items = ranks.map((rank, index) => ({rank, index}));
        const expected = [...items].sort(compareRanks).slice(0, limit);
        expect(selectFirst(items, limit, compareRanks)).toEqual(expected);
      },
    ),
    {seed: 1},
  );
});
