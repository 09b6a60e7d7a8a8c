import {splitIntoBatches} from '../splitIntoBatches';

test.each([
  [[], []],
  [[1, 2], [[1, 2]]],
  [
    [1, 2, 3],
    [[1, 2], [3]],
  ],
])('%j in batches of two gives %j', (items, expected) => {
  expect(splitIntoBatches(items, 2)).toEqual(expected);
});
