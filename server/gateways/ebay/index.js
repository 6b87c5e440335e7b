import chunk from 'lodash/chunk.js';
import { createHttpClient } from '../httpClient.js';
import { createTokenCache } from '../tokenCache.js';
import {
  buildChallengeReply,
  parseDeletionNotice,
  parseNoticeSignature,
  publicKeyReplySchema,
  verifyNoticeSignature,
} from './deletionNotices.js';
import { parseResponse, readResponseBody } from './errors.js';
import {
  APPLICATION_SCOPE,
  buildConsentUrl,
  buildTokenRequest,
  sellerReplySchema,
  tokenReplySchema,
} from './oauth.js';
import {
  buildOrderPageRequest,
  buildOrdersByIdRequest,
  buildTrackingNumbersRequest,
  buildTrackingUploadRequest,
  MAX_ORDER_IDS_PER_REQUEST,
  orderPageSchema,
  PAGE_SIZE,
  trackingNumbersSchema,
} from './orders.js';

const TIMEOUT_MS = 15_000;
// An order that leaves the result set between two pages shifts the later offsets down.
const PAGE_OVERLAP = 10;

/**
 * Returns null when eBay is not set up. A `rejected` GatewayError has the code
 * `access_token_invalid` when a refresh may help, `consent_invalid` when the seller must consent
 * again, and `request_invalid` when repeating the request cannot succeed.
 */
export function createEbayGateway({ settings, clock }) {
  if (!settings.EBAY_CLIENT_ID) return null;
  const sendRequest = createHttpClient({
    service: 'ebay',
    baseUrl: settings.EBAY_API_URL,
    timeoutMs: TIMEOUT_MS,
  });

  function sendWithToken(accessToken, request) {
    return sendRequest({ ...request, headers: { Authorization: `Bearer ${accessToken}` } });
  }

  async function fetchReply(accessToken, request, schema) {
    return parseResponse(schema, await sendWithToken(accessToken, request));
  }

  async function fetchToken(grant) {
    return parseResponse(tokenReplySchema, await sendRequest(buildTokenRequest(settings, grant)));
  }

  const applicationTokens = createTokenCache({
    clock,
    fetchToken: () => fetchToken({ grant_type: 'client_credentials', scope: APPLICATION_SCOPE }),
  });

  return {
    buildConsentUrl: (state) => buildConsentUrl(settings, state),

    /** @returns {Promise<{token: string, expiresInSeconds: number, refreshToken: string}>} */
    exchangeAuthorizationCode: (code) =>
      fetchToken({ grant_type: 'authorization_code', code, redirect_uri: settings.EBAY_RU_NAME }),

    /** @returns {Promise<{token: string, expiresInSeconds: number}>} */
    refreshAccessToken: (refreshToken) =>
      fetchToken({ grant_type: 'refresh_token', refresh_token: refreshToken }),

    /** @returns {Promise<{externalStoreId: string, username: string}>} */
    fetchSeller(accessToken) {
      const request = { baseURL: settings.EBAY_IDENTITY_URL, url: '/commerce/identity/v1/user/' };
      return fetchReply(accessToken, request, sellerReplySchema);
    },

    /**
     * @returns {Promise<{orders: import('./orders.js').MarketplaceOrder[], unreadableCount: number,
     *   nextOffset: number | null}>} Consecutive pages may repeat an order.
     */
    async fetchOrderPage(accessToken, { modifiedSince, offset }) {
      const request = buildOrderPageRequest({ modifiedSince, offset });
      const { hasNextPage, ...page } = await fetchReply(accessToken, request, orderPageSchema);
      return { ...page, nextOffset: hasNextPage ? offset + PAGE_SIZE - PAGE_OVERLAP : null };
    },

    async fetchOrders(accessToken, externalOrderIds) {
      const pages = await Promise.all(
        chunk(externalOrderIds, MAX_ORDER_IDS_PER_REQUEST).map((ids) =>
          fetchReply(accessToken, buildOrdersByIdRequest(ids), orderPageSchema),
        ),
      );
      return pages.flatMap((page) => page.orders);
    },

    fetchTrackingNumbers: (accessToken, externalOrderId) =>
      fetchReply(accessToken, buildTrackingNumbersRequest(externalOrderId), trackingNumbersSchema),

    /** Not idempotent: check `fetchTrackingNumbers` before repeating it. */
    async uploadTracking(accessToken, upload) {
      readResponseBody(await sendWithToken(accessToken, buildTrackingUploadRequest(upload)));
    },

    /** Resolves with null for a key that eBay does not know. */
    async fetchNoticePublicKey(keyId) {
      const request = { url: `/commerce/notification/v1/public_key/${keyId}` };
      const response = await sendWithToken(await applicationTokens.getToken(), request);
      if (response.status === 401) applicationTokens.invalidateToken();
      return response.status === 404 ? null : parseResponse(publicKeyReplySchema, response);
    },

    buildChallengeReply: (challenge) =>
      buildChallengeReply({ ...challenge, verificationToken: settings.EBAY_VERIFICATION_TOKEN }),
    parseNoticeSignature,
    verifyNoticeSignature,
    parseDeletionNotice,
  };
}
