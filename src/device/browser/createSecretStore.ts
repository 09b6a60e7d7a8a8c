import {del, get} from 'idb-keyval';
import type {SecretStore} from '../Device';
import {commitWrite, openObjectStore} from './objectStores';

interface EncryptedSecret {
  key: CryptoKey;
  iv: BufferSource;
  ciphertext: ArrayBuffer;
}

const ALGORITHM = 'AES-GCM';

/**
 * Browsers offer no keystore. Each secret is encrypted with a non-extractable
 * key, which the browser profile also holds: the operating system account
 * remains the security boundary.
 */
export function createSecretStore(): SecretStore {
  const runTransaction = openObjectStore('lastspan-secrets', 'secrets');

  return {
    async get(name) {
      const secret = await get<EncryptedSecret>(name, runTransaction);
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
      const secret: EncryptedSecret = {key, iv, ciphertext};
      await commitWrite(runTransaction, store => store.put(secret, name));
    },

    remove: name => del(name, runTransaction),
  };
}
