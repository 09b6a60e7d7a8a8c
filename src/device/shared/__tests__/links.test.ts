import {parseSignInToken, toDialString} from '../links';

test.each([
  ['lastspan://sign-in?token=0af3', '0af3'],
  ['https://isp.test/app/sign-in#token=0af3', '0af3'],
  ['lastspan://sign-in?token=0af3&server=https://other.test', '0af3'],
  ['lastspan://sign-in?token=0af3%', null],
  ['lastspan://sign-in?token=', null],
  ['lastspan://tickets?token=0af3', null],
])('the token of %s is %s', (url, expectedToken) => {
  expect(parseSignInToken(url)).toBe(expectedToken);
});

test.each([
  ['(+55) 11 95555-0142', '+5511955550142'],
  ['555.0142', '5550142'],
  ['555-0142 ext. 12', '5550142'],
  ['Tel: 555-0142, 555-0143', '5550142'],
  ['555-0142 / 555-0143', '5550142'],
  ['011/5550142', '0115550142'],
  ['none', null],
])('%s is dialled as %s', (phoneNumber, expected) => {
  expect(toDialString(phoneNumber)).toBe(expected);
});
