import {parseServerAddress} from '../parseServerAddress';

test.each([
  'isp.example.net',
  ' ISP.Example.net ',
  'https://isp.example.net/',
  'https://isp.example.net:443',
  'https://isp.example.net/app/tickets?filter=mine',
])('%j is reduced to its https origin', text => {
  expect(parseServerAddress(text, {allowsHttp: false})).toEqual({
    ok: true,
    url: 'https://isp.example.net',
  });
});

test('http is refused unless the entry point allows it', () => {
  expect(
    parseServerAddress('http://isp.example.net', {allowsHttp: false}),
  ).toEqual({ok: false, reason: 'insecure'});
});

test('http and its port are kept when allowed', () => {
  expect(
    parseServerAddress('http://localhost:3000/', {allowsHttp: true}),
  ).toEqual({ok: true, url: 'http://localhost:3000'});
});

test.each([
  '',
  'my provider',
  'luis@isp.example.net',
  'ftp://isp.example.net',
  'https://',
  'isp.example.net:99999',
])('%j is malformed', text => {
  expect(parseServerAddress(text, {allowsHttp: true})).toEqual({
    ok: false,
    reason: 'malformed',
  });
});
