import {crc32} from 'node:zlib';
import fc from 'fast-check';
import {combineChecksums, createPartChecksum} from '../checksums';

test('the checksums of parts combine into that of their concatenation', () => {
  const partArbitrary = fc
    .uint8Array({maxLength: 2000, size: 'max'})
    .map(bytes => Buffer.from(bytes));
  fc.assert(
    fc.property(fc.array(partArbitrary), parts => {
      expect(combineChecksums(parts.map(createPartChecksum))).toBe(
        crc32(Buffer.concat(parts)),
      );
    }),
    {seed: 1},
  );
});
