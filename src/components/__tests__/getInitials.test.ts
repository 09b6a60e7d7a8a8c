import {getInitials} from '../basics/getInitials';

test.each([
  ['Camila Núñez', 'CN'],
  ['maria da silva álvarez', 'MÁ'],
  ['Иван Петров', 'ИП'],
  ['"Bakery" & (Sons)', 'BS'],
  ['Cher', 'C'],
  ['', ''],
])('the initials of %j are %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
