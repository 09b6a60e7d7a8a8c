import {clearAllMockStorages} from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import {createKeyValueStorage} from '../createKeyValueStorage';
import {createSecretStore} from '../createSecretStore';

const launchStore = () => createSecretStore(createKeyValueStorage('device'));

beforeEach(() => {
  clearAllMockStorages();
  Keychain.credentialsByService.clear();
});

test('a secret survives a restart', async () => {
  await launchStore().set('token', 'abc');
  expect(await launchStore().get('token')).toBe('abc');
});

test('removing a secret keeps the others', async () => {
  const secrets = launchStore();
  await secrets.set('token', 'abc');
  await secrets.set('key', 'def');
  await secrets.remove('token');
  expect([await secrets.get('token'), await secrets.get('key')]).toEqual([
    null,
    'def',
  ]);
});

test('a reinstall discards the secrets that iOS kept', async () => {
  await launchStore().set('token', 'abc');
  clearAllMockStorages();
  expect(await launchStore().get('token')).toBeNull();
});

test('a transient keystore failure does not lose the secret', async () => {
  await launchStore().set('key', 'def');
  Keychain.getGenericPassword.mockRejectedValueOnce(new Error('System error'));
  expect(await launchStore().get('key')).toBe('def');
});

test('a secret that cannot be decrypted reads as absent', async () => {
  await launchStore().set('token', 'abc');
  const error = new Error('Decryption failed');
  Keychain.getGenericPassword
    .mockRejectedValueOnce(error)
    .mockRejectedValueOnce(error)
    .mockRejectedValueOnce(error);
  expect(await launchStore().get('token')).toBeNull();
});

test('a locked keychain rejects instead of reading as absent', async () => {
  const error = {code: Keychain.ERROR_CODE.AUTH_INTERACTION_NOT_ALLOWED};
  Keychain.getGenericPassword.mockRejectedValueOnce(error);
  await expect(launchStore().get('key')).rejects.toBe(error);
});

test('a write that the keystore refuses rejects', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);
  await expect(launchStore().set('key', 'def')).rejects.toThrow(
    'did not store',
  );
});
