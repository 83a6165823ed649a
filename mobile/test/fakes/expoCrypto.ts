/** The part of expo-crypto that the app uses, on Node's AES-GCM. */
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

export { randomUUID } from 'node:crypto';

const IV_LENGTH = 12;
const TAG_LENGTH = 16;

function wrapKey(bytes: Buffer) {
  return { bytes, encoded: async () => bytes.toString('hex') };
}

export const AESEncryptionKey = {
  generate: async () => wrapKey(randomBytes(32)),
  import: async (hex: string) => wrapKey(Buffer.from(hex, 'hex')),
};

export const AESSealedData = {
  fromCombined: (data: string | Uint8Array) =>
    typeof data === 'string' ? Buffer.from(data, 'base64') : Buffer.from(data),
};

export async function aesEncryptAsync(plaintext: Uint8Array, key: { bytes: Buffer }) {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv('aes-256-gcm', key.bytes, iv);
  const sealed = Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
  return {
    combined: async (encoding?: 'base64') =>
      encoding ? sealed.toString(encoding) : Uint8Array.from(sealed),
  };
}

export async function aesDecryptAsync(sealed: Buffer, key: { bytes: Buffer }) {
  const decipher = createDecipheriv('aes-256-gcm', key.bytes, sealed.subarray(0, IV_LENGTH));
  decipher.setAuthTag(sealed.subarray(-TAG_LENGTH));
  return Uint8Array.from(
    Buffer.concat([decipher.update(sealed.subarray(IV_LENGTH, -TAG_LENGTH)), decipher.final()]),
  );
}
