import { createHmac, randomBytes, randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@parcelwren/rules/accounts';
import { computeSha256 } from '../../hashing.js';

export function generateToken() {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token) {
  return computeSha256(token);
}

export function generateSignInCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Keyed, because an unkeyed hash of six digits can be reversed by enumeration. */
export function hashSignInCode(secretKey, { email, code }) {
  return createHmac('sha256', secretKey).update(`sign-in-code:${email}:${code}`).digest();
}
