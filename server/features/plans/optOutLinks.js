import { createHmac, timingSafeEqual } from 'node:crypto';
import { computeSha256 } from '../../hashing.js';

export const OPT_OUT_PATH = '/notices/opt-out';

/** Links and the opt-out table hold this hash, never the address. */
export function hashEmail(email) {
  return computeSha256(email.toLowerCase(), 'base64url');
}

function signEmailHash(settings, emailHash) {
  return createHmac('sha256', settings.SECRET_KEY)
    .update(`notice-opt-out:${emailHash}`)
    .digest('base64url');
}

/** `signature` must be 43 base64url characters. */
export function isSignatureValid(settings, { emailHash, signature }) {
  return timingSafeEqual(Buffer.from(signature), Buffer.from(signEmailHash(settings, emailHash)));
}

export function buildOptOutUrl(settings, emailHash) {
  return `${settings.PUBLIC_URL}${OPT_OUT_PATH}/${emailHash}/${signEmailHash(settings, emailHash)}`;
}
