import { ApiError } from '../../http/errors.js';
import { requireEbay } from './connections.js';
import { eraseMarketplaceAccount } from './erasure.js';

export const NOTICE_PATH = '/v1/webhooks/ebay';
const PUBLIC_KEY_CACHE_MINUTES = 60;

export function answerChallenge(context, challengeCode) {
  const endpointUrl = `${context.settings.PUBLIC_URL}${NOTICE_PATH}`;
  return requireEbay(context).buildChallengeReply({ challengeCode, endpointUrl });
}

async function findPublicKey({ replyCache, rateLimiter, gateways }, { keyId, ipAddress }) {
  const { publicKey } = await replyCache.getReply({
    key: ['ebayPublicKey', keyId],
    lifetimeMinutes: PUBLIC_KEY_CACHE_MINUTES,
    async fetchReply() {
      // The sender chooses `keyId`, and each lookup uses up eBay's daily quota.
      await rateLimiter.consume('authentication', ipAddress);
      return { publicKey: await gateways.ebay.fetchNoticePublicKey(keyId) };
    },
  });
  return publicKey;
}

export async function receiveDeletionNotice(
  context,
  { signatureHeader, rawBody, body, ipAddress },
) {
  const ebay = requireEbay(context);
  const signature = rawBody && ebay.parseNoticeSignature(signatureHeader);
  const publicKey =
    signature && (await findPublicKey(context, { keyId: signature.keyId, ipAddress }));
  if (!publicKey || !ebay.verifyNoticeSignature({ rawBody, body, signature, publicKey })) {
    throw new ApiError(412, 'invalid_signature', 'The signature is not valid.');
  }
  const account = ebay.parseDeletionNotice(body);
  if (account) await eraseMarketplaceAccount(context, account);
}
