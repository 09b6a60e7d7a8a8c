import {xchacha20poly1305} from '@noble/ciphers/chacha.js';
import {
  bytesToHex,
  bytesToUtf8,
  hexToBytes,
  managedNonce,
  randomBytes,
  utf8ToBytes,
} from '@noble/ciphers/utils.js';

const KEY_BYTES = 32;

/** Authenticated encryption for values that hold passwords. */
export interface Cipher {
  encrypt(plaintext: string): string;
  /** Throws if `ciphertext` was altered or made with another key. */
  decrypt(ciphertext: string): string;
}

export function generateCipherKey(): string {
  return bytesToHex(randomBytes(KEY_BYTES));
}

export function createCipher(keyHex: string): Cipher {
  const aead = managedNonce(xchacha20poly1305)(hexToBytes(keyHex));
  return {
    encrypt: plaintext => bytesToHex(aead.encrypt(utf8ToBytes(plaintext))),
    decrypt: ciphertext => bytesToUtf8(aead.decrypt(hexToBytes(ciphertext))),
  };
}
