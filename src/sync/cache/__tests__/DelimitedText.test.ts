import fc from 'fast-check';
import {DelimitedText} from '../DelimitedText';

const word = fc.string({unit: fc.constantFrom('a', 'b'), maxLength: 3});
const words = fc.array(word, {minLength: 1});

const joinItems = items =>
  new DelimitedText(items.join('\t'), '\t', items.length);

test('get returns each item, whichever is read first', () => {
  fc.assert(
    fc.property(words, fc.array(fc.nat()), (items, numbers) => {
      const text = joinItems(items);
      for (const index of numbers.map(number => number % items.length)) {
        expect(text.get(index)).toBe(items[index]);
      }
    }),
    {seed: 1},
  );
});

test('findIndex agrees with a scan of the items', () => {
  fc.assert(
    fc.property(
      words,
      fc.array(fc.tuple(word, fc.nat(10))),
      (items, searches) => {
        const text = joinItems(items);
        for (const [substring, startIndex] of searches) {
          expect(text.findIndex(substring, startIndex)).toBe(
            items.findIndex(
              (item, index) => index >= startIndex && item.includes(substring),
            ),
          );
        }
      },
    ),
    {seed: 1},
  );
});
