import {parseNumberText} from '../forms/parseNumberText';

test('blank text is null', () => {
  expect(parseNumberText('  ')).toBeNull();
});

test.each(['-20.1', '-20,1', '−20.1', ' -20.10 '])(
  'the decimal %j is -20.1',
  text => {
    expect(parseNumberText(text, {allowsDecimals: true})).toBe(-20.1);
  },
);

test.each(['1,000', '1.000', '2.5', '1e3', '0x10', '3 m'])(
  '%j is not an integer',
  text => {
    expect(parseNumberText(text)).toBeNaN();
  },
);

test('a decimal with a thousands separator is malformed', () => {
  expect(parseNumberText('1,000.5', {allowsDecimals: true})).toBeNaN();
});
