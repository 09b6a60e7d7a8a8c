import {formatOnuSerialAsHex, normalizeOnuSerial} from '../onuSerial';

test.each([
  'HWTCCB8FBDB4',
  'hwtccb8fbdb4',
  ' HWTC-CB8FBDB4 ',
  'HWTC–CB8FBDB4',
  '48575443CB8FBDB4',
  '4857 5443 cb8f bdb4',
  '48:57:54:43:CB:8F:BD:B4',
])('normalizes %j to the 12-character form', text => {
  expect(normalizeOnuSerial(text)).toBe('HWTCCB8FBDB4');
});

test('accepts digits in the vendor prefix', () => {
  expect(normalizeOnuSerial('44443732E68F3DD5')).toBe('DD72E68F3DD5');
});

test.each([
  '',
  'HWTCCB8FBDB',
  'HWTCCB8FBDBZ',
  '00000000CB8FBDB4',
  'HWTCCB8FBDB4; ont delete 0 all',
])('rejects %j', text => {
  expect(normalizeOnuSerial(text)).toBeNull();
});

test('formats a serial as 16 hexadecimal digits', () => {
  expect(formatOnuSerialAsHex('ZTEGC0FFEE01')).toBe('5A544547C0FFEE01');
});
