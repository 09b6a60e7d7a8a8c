import {toPppoeUserKey} from '../toPppoeUserKey';

test.each(['C.Nunez', ' c.nunez '])('"%s" is the user c.nunez', user => {
  expect(toPppoeUserKey(user)).toBe(toPppoeUserKey('c.nunez'));
});

test.each(['c.núñez', 'cnunez'])('"%s" is not the user c.nunez', user => {
  expect(toPppoeUserKey(user)).not.toBe(toPppoeUserKey('c.nunez'));
});
