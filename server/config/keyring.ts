import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** The operations that depend on SECRET_KEY. */
export interface Keyring {
  /** Base64 of the nonce, the ciphertext and the authentication tag. */
  encrypt(plaintext: string): string;
  decrypt(encrypted: string): string;
  /** The HMAC of `parts`, in base64url. */
  sign(...parts: unknown[]): string;
}

function deriveKey(secretKey: string, purpose: string) {
  return createSecretKey(
    Buffer.from(hkdfSync('sha256', secretKey, 'lastspan', purpose, KEY_BYTES)),
  );
}

export function createKeyring(secretKey: string): Keyring {
  const encryptionKey = deriveKey(secretKey, 'encryption');
  const signingKey = deriveKey(secretKey, 'signing');
  return {
    encrypt(plaintext) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, encryptionKey, nonce);
      return Buffer.concat([
        nonce,
        cipher.update(plaintext, 'utf8'),
        cipher.final(),
        cipher.getAuthTag(),
      ]).toString('base64');
    },
    decrypt(encrypted) {
      const bytes = Buffer.from(encrypted, 'base64');
      const nonce = bytes.subarray(0, NONCE_BYTES);
      const ciphertext = bytes.subarray(NONCE_BYTES, -TAG_BYTES);
      const decipher = createDecipheriv(CIPHER, encryptionKey, nonce);
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      const plaintext = decipher.update(ciphertext);
      decipher.final();
      return plaintext.toString();
    },
    sign: (...parts) =>
      createHmac('sha256', signingKey)
        .update(JSON.stringify(parts))
        .digest('base64url'),
  };
}
