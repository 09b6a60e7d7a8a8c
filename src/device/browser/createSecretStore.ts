import {createStore, del, get, set} from 'idb-keyval';
import type {SecretStore} from '../Device';

interface EncryptedSecret {
  key: CryptoKey;
  iv: BufferSource;
  ciphertext: ArrayBuffer;
}

const ALGORITHM = 'AES-GCM';
const store = createStore('lastspan-secrets', 'secrets');

/**
 * Browsers offer no keystore. Each secret is encrypted with a non-extractable
 * key, which the browser profile also holds: the operating system account
 * remains the security boundary.
 */
export const secretStore: SecretStore = {
  async get(name) {
    const secret = await get<EncryptedSecret>(name, store);
    if (!secret) {
      return null;
    }
    const {key, iv, ciphertext} = secret;
    return crypto.subtle.decrypt({name: ALGORITHM, iv}, key, ciphertext).then(
      plaintext => new TextDecoder().decode(plaintext),
      () => null,
    );
  },

  async set(name, value) {
    const key = await crypto.subtle.generateKey(
      {name: ALGORITHM, length: 256},
      false,
      ['encrypt', 'decrypt'],
    );
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const ciphertext = await crypto.subtle.encrypt(
      {name: ALGORITHM, iv},
      key,
      new TextEncoder().encode(value),
    );
    await set(name, {key, iv, ciphertext} satisfies EncryptedSecret, store);
  },

  remove: name => del(name, store),
};
