import {createI18n} from '../createI18n';
import {describeEnumValue, describeField, describeProblem} from '../describe';

const {t} = createI18n('en');

test('a problem text includes its params', () => {
  expect(describeProblem(t, {code: 'too_long', params: {max: 80}})).toBe(
    'Use at most 80 characters',
  );
});

test('a problem code from a newer server gets the general text', () => {
  expect(describeProblem(t, {code: 'added_later' as any})).toBe(
    'Something went wrong. Try again.',
  );
});

test('a field without a label has no description', () => {
  expect(describeField(t, 'customers', 'updatedAt')).toBeUndefined();
});

test.each(['204 Orchard Rd.', 'constructor', 'a:b', '$t(common.save)'])(
  'the free text %j is not taken for an enum value',
  value => {
    expect(describeEnumValue(t, 'customers', 'address', value)).toBeUndefined();
  },
);

test('an interpolated value stays literal text', () => {
  const name = '<b>$t(common.save)</b> {{name}} $&';
  expect(t('auth.alreadySignedIn', {name})).toBe(
    `You are already signed in as ${name}`,
  );
});
