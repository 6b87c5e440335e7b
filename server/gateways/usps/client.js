import pLimit from 'p-limit';
import { createHttpClient } from '../httpClient.js';
import { createTokenCache } from '../tokenCache.js';
import { parseErrorResponse } from './errors.js';
import { enforceRetryAfter } from './quota.js';
import {
  buildAccessTokenCall,
  buildPaymentTokenCall,
  parseAccessToken,
  parsePaymentToken,
} from './tokens.js';

const TIMEOUT_MS = 20_000;
const MAX_CONCURRENT_CALLS = 12;

function readSuccessBody(response) {
  if (response.status >= 300) throw parseErrorResponse(response);
  return response.data;
}

/**
 * Returns `sendCall(call)`, which resolves with the body of a 2xx response and otherwise throws a
 * GatewayError. `call` is an axios config, plus `needsPaymentToken` for the label APIs.
 */
export function createUspsClient({ settings, clock }) {
  const sendRequest = enforceRetryAfter(
    createHttpClient({ service: 'usps', baseUrl: settings.USPS_URL, timeoutMs: TIMEOUT_MS }),
    clock,
  );
  const accessTokenCache = createTokenCache({ clock, fetchToken: fetchAccessToken });
  const paymentTokenCache = createTokenCache({ clock, fetchToken: fetchPaymentToken });

  async function fetchAccessToken() {
    return parseAccessToken(readSuccessBody(await sendRequest(buildAccessTokenCall(settings))));
  }

  async function fetchPaymentToken() {
    return parsePaymentToken(await sendAuthorizedCall(buildPaymentTokenCall(settings)));
  }

  async function sendWithTokens({ needsPaymentToken, ...config }) {
    const headers = { ...config.headers };
    if (needsPaymentToken) {
      headers['X-Payment-Authorization-Token'] = await paymentTokenCache.getToken();
    }
    headers.Authorization = `Bearer ${await accessTokenCache.getToken()}`;
    return sendRequest({ ...config, headers });
  }

  async function sendAuthorizedCall(call) {
    const response = await sendWithTokens(call);
    if (response.status !== 401) return readSuccessBody(response);
    // A 401 does not say which token USPS refused.
    accessTokenCache.invalidateToken();
    if (call.needsPaymentToken) paymentTokenCache.invalidateToken();
    return readSuccessBody(await sendWithTokens(call));
  }

  // Token calls run inside their caller's slot; a slot of their own could deadlock.
  const limitConcurrency = pLimit(MAX_CONCURRENT_CALLS);
  return (call) => limitConcurrency(sendAuthorizedCall, call);
}
