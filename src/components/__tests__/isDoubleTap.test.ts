import {isDoubleTap} from '../controls/isDoubleTap';

const firstTap = {pageX: 200, pageY: 800, timestamp: 1000};

test('a quick tap on the same spot is a double tap', () => {
  expect(isDoubleTap({pageX: 204, pageY: 797, timestamp: 1180}, firstTap)).toBe(
    true,
  );
});

test('a later tap on the same spot is not a double tap', () => {
  expect(isDoubleTap({...firstTap, timestamp: 1600}, firstTap)).toBe(false);
});

test('a quick tap elsewhere is not a double tap', () => {
  expect(isDoubleTap({pageX: 60, pageY: 800, timestamp: 1180}, firstTap)).toBe(
    false,
  );
});

test.each([
  [0, false],
  [1, false],
  [2, true],
])('a browser click with detail %d gives %s', (detail, expected) => {
  expect(isDoubleTap({pageX: 0, pageY: 0, detail}, undefined)).toBe(expected);
});
