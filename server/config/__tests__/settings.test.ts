import {maskPassword} from '../../database/connection';
import {createKeyring} from '../keyring';
import {parseSettings} from '../settings';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://lastspan@localhost/lastspan',
  SMTP_URL: 'smtps://user:password@mail.example.com',
  MAIL_FROM: 'Fibre <no-reply@example.com>',
  PUBLIC_URL: 'https://lastspan.example.com/',
  SECRET_KEY: 'k'.repeat(32),
};

test('every missing setting is named', () => {
  expect(() => parseSettings({SECRET_KEY: ''})).toThrow(
    Object.keys(ENVIRONMENT)
      .map(name => `  ${name} is not set`)
      .join('\n'),
  );
});

test('optional settings have safe defaults', () => {
  expect(parseSettings({...ENVIRONMENT, TRUST_PROXY: ''})).toMatchObject({
    publicUrl: 'https://lastspan.example.com',
    port: 3000,
    trustProxy: 0,
    googleMapsApiKey: null,
  });
});

test.each([
  ['SECRET_KEY', 'k'.repeat(31), 'must have at least 32 characters'],
  ['DATABASE_URL', 'mysql://localhost', 'must start with postgres://'],
  ['SMTP_URL', 'mail.example.com:25', 'must be an smtp://'],
  ['PUBLIC_URL', 'example.com', 'must be an http(s) URL'],
  ['PUBLIC_URL', 'https://example.com/app/', 'must not have a path'],
  ['PORT', 'http', 'must be a port number'],
  ['PORT', '70000', 'must be a port number'],
  ['TRUST_PROXY', 'everyone', 'must be a number of proxies'],
])('%s=%s is refused', (name, value, expectedMessage) => {
  expect(() => parseSettings({...ENVIRONMENT, [name]: value})).toThrow(
    `${name} ${expectedMessage}`,
  );
});

test.each([
  ['2', 2],
  ['true', 1],
  ['false', 0],
  ['loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
])('TRUST_PROXY=%s is accepted', (TRUST_PROXY, expected) => {
  expect(parseSettings({...ENVIRONMENT, TRUST_PROXY}).trustProxy).toEqual(
    expected,
  );
});

test.each([
  ['postgres://ana:p@ss@db/x', 'postgres://ana:***@db/x'],
  ['postgres://db:5432/x?password=pass', 'postgres://db:5432/x?password=***'],
])('the password of %s is masked', (url, expected) => {
  expect(maskPassword(url)).toBe(expected);
});

test.each(['', 'señal 🔑'])('the keyring decrypts "%s"', plaintext => {
  const keyring = createKeyring(ENVIRONMENT.SECRET_KEY);
  expect(keyring.decrypt(keyring.encrypt(plaintext))).toBe(plaintext);
});

test('another key cannot decrypt a value', () => {
  const encrypted = createKeyring(ENVIRONMENT.SECRET_KEY).encrypt('password');
  expect(() => createKeyring('another key').decrypt(encrypted)).toThrow();
});
