import { hkdfSync } from 'node:crypto';
import { compactDecrypt, CompactEncrypt, errors } from 'jose';

const KEY_BYTES = 32;

function deriveKey({ SECRET_KEY }) {
  return new Uint8Array(hkdfSync('sha256', SECRET_KEY, '', 'store-tokens', KEY_BYTES));
}

export function encryptJson(settings, value) {
  return new CompactEncrypt(Buffer.from(JSON.stringify(value)))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(settings));
}

/** Resolves with null when `ciphertext` was made with another SECRET_KEY. */
export async function decryptJson(settings, ciphertext) {
  try {
    const { plaintext } = await compactDecrypt(ciphertext, deriveKey(settings));
    return JSON.parse(Buffer.from(plaintext));
  } catch (error) {
    if (error instanceof errors.JWEDecryptionFailed) return null;
    throw error;
  }
}
