import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { createHttpClient } from '../httpClient.js';
import { createTokenCache } from '../tokenCache.js';
import { assertReceipt, createRejection } from './errors.js';
import { parseSubscription } from './googleSubscription.js';

const TIMEOUT_MS = 10_000;
const ASSERTION_LIFETIME_SECONDS = 3600;
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
// The token becomes a path segment of an authenticated request.
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,2000}$/;
const REJECTION_CODES = {
  401: 'credentials_refused',
  403: 'credentials_refused',
  410: 'expired_receipt',
};

/** Reads and acknowledges subscriptions through the Google Play Developer API. */
export function createGoogleGateway({ settings, clock }) {
  // Google's JSON key file writes the PEM's line breaks as "\n".
  const privateKey = createPrivateKey(settings.GOOGLE_SERVICE_ACCOUNT_KEY.replaceAll('\\n', '\n'));
  const sendRequest = createHttpClient({
    service: 'storeBilling',
    baseUrl: `${settings.GOOGLE_PLAY_URL}/androidpublisher/v3/applications/${settings.GOOGLE_PACKAGE_NAME}/purchases`,
    timeoutMs: TIMEOUT_MS,
  });
  const tokenCache = createTokenCache({ clock, fetchToken });

  function signAssertion() {
    const nowSeconds = Math.floor(clock.now().getTime() / 1000);
    return new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(settings.GOOGLE_SERVICE_ACCOUNT_EMAIL)
      .setAudience(settings.GOOGLE_TOKEN_URL)
      .setIssuedAt(nowSeconds)
      .setExpirationTime(nowSeconds + ASSERTION_LIFETIME_SECONDS)
      .sign(privateKey);
  }

  async function fetchToken() {
    const { status, data } = await sendRequest({
      method: 'post',
      url: settings.GOOGLE_TOKEN_URL,
      data: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion: await signAssertion(),
      }),
    });
    if (status !== 200) {
      throw createRejection('credentials_refused', `Google OAuth responded with HTTP ${status}`);
    }
    return { token: data.access_token, expiresInSeconds: data.expires_in };
  }

  async function callApi(config) {
    const headers = { Authorization: `Bearer ${await tokenCache.getToken()}` };
    const { status, data } = await sendRequest({ ...config, headers });
    if (status < 300) return data;
    if (status === 401) tokenCache.invalidateToken();
    const code = REJECTION_CODES[status] ?? 'invalid_receipt';
    throw createRejection(code, `Google Play responded with HTTP ${status}`);
  }

  return {
    async verifyReceipt(purchaseToken) {
      assertReceipt(PURCHASE_TOKEN_PATTERN.test(purchaseToken), 'purchaseToken is malformed');
      // Taken before the request, so that a slow reply cannot replace a newer one.
      const observedAt = clock.now();
      const purchase = await callApi({ url: `/subscriptionsv2/tokens/${purchaseToken}` });
      const productIds = settings.PLUS_PRODUCT_IDS;
      return parseSubscription(purchase, { purchaseToken, productIds, observedAt });
    },

    /** Google refunds a purchase that is not acknowledged within three days. */
    async acknowledgePurchase({ externalId, period }) {
      await callApi({
        method: 'post',
        url: `/subscriptions/${period.productId}/tokens/${externalId}:acknowledge`,
        data: {},
      });
    },
  };
}
