import { createHash } from 'node:crypto';

/** Returns a Buffer, or a string when `encoding` is given. */
export function computeSha256(text, encoding) {
  return createHash('sha256').update(text).digest(encoding);
}
