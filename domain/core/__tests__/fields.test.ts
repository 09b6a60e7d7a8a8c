import {createLineSchema, emailSchema, instantSchema} from '../fields';

test.each([
  ['\u202a+55 11 5555-0100\u202c', '+55 11 5555-0100'],
  ['\u2066c.nunez\u2069 \u200b', 'c.nunez'],
  ['Mill\u00a0\n Lane', 'Mill Lane'],
])('the pasted line %j is stored as %j', (text, expected) => {
  expect(createLineSchema().parse(text)).toBe(expected);
});

test('a line keeps the joiners that a script needs', () => {
  const name = 'علی\u200cرضا';
  expect(createLineSchema().parse(name)).toBe(name);
});

test('a line of only invisible characters is empty', () => {
  expect(createLineSchema().min(1).safeParse('\u200b').success).toBe(false);
});

test('an e-mail address copied from a contact is accepted', () => {
  expect(emailSchema.parse('\u200eAna@Example.com\u202c')).toBe(
    'ana@example.com',
  );
});

test('an instant with an offset is stored in UTC with milliseconds', () => {
  expect(instantSchema.parse('2026-03-10T09:00:00-03:00')).toBe(
    '2026-03-10T12:00:00.000Z',
  );
});
