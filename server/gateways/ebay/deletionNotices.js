import { createPublicKey, verify } from 'node:crypto';
import attempt from 'lodash/attempt.js';
import { z } from 'zod';
import { computeSha256 } from '../../hashing.js';

export const NOTICE_SIGNATURE_HEADER = 'X-EBAY-SIGNATURE';

// `kid` is untrusted and becomes part of a URL.
const signatureSchema = z.object({ kid: z.guid(), signature: z.base64() });

const noticeSchema = z.object({
  metadata: z.object({ topic: z.literal('MARKETPLACE_ACCOUNT_DELETION') }),
  notification: z.object({
    data: z.object({ userId: z.string().min(1), username: z.string().optional() }),
  }),
});

export const publicKeyReplySchema = z.object({ key: z.string() }).transform(({ key }) => key);

export function buildChallengeReply({ challengeCode, verificationToken, endpointUrl }) {
  const text = `${challengeCode}${verificationToken}${endpointUrl}`;
  return { challengeResponse: computeSha256(text, 'hex') };
}

/** Parses the value of NOTICE_SIGNATURE_HEADER. Returns null when it is malformed. */
export function parseNoticeSignature(header = '') {
  const json = attempt(JSON.parse, Buffer.from(header, 'base64').toString());
  const { data } = signatureSchema.safeParse(json);
  return data ? { keyId: data.kid, bytes: Buffer.from(data.signature, 'base64') } : null;
}

export function verifyNoticeSignature({ rawBody, body, signature, publicKey }) {
  // eBay sends PEM on one line, which Node does not read.
  const der = Buffer.from(publicKey.replace(/-----[A-Z ]+-----/g, ''), 'base64');
  const key = createPublicKey({ key: der, format: 'der', type: 'spki' });
  // eBay's own library verifies the compact JSON, which may differ from the bytes sent.
  return [rawBody, Buffer.from(JSON.stringify(body))].some((bytes) =>
    verify('sha1', bytes, key, signature.bytes),
  );
}

/** Returns the deleted account's `{userId, username}`, or null for a notice on another topic. */
export function parseDeletionNotice(body) {
  return noticeSchema.safeParse(body).data?.notification.data ?? null;
}
