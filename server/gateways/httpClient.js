import axios from 'axios';
import { GatewayError } from './errors.js';

const DEFAULT_RETRY_AFTER_SECONDS = 60;

/**
 * Returns `sendRequest(axiosConfig)`, which resolves with the response for any status below 500
 * except 429. It throws a `busy` GatewayError for 429 and an `unknown` one for a 5xx, a timeout or
 * a network failure. Each gateway interprets the other 4xx responses itself.
 */
export function createHttpClient({ service, baseUrl, timeoutMs }) {
  const client = axios.create({
    baseURL: baseUrl,
    maxRedirects: 0,
    validateStatus: () => true,
  });

  return async function sendRequest(config) {
    let response;
    try {
      response = await client.request({ ...config, signal: AbortSignal.timeout(timeoutMs) });
    } catch (error) {
      throw new GatewayError(`${service} request failed: ${error.code}`, {
        service,
        kind: 'unknown',
      });
    }
    const message = `${service} responded with HTTP ${response.status}`;
    if (response.status === 429) {
      const retryAfterSeconds =
        Number(response.headers['retry-after']) || DEFAULT_RETRY_AFTER_SECONDS;
      throw new GatewayError(message, { service, kind: 'busy', retryAfterSeconds });
    }
    if (response.status >= 500) {
      throw new GatewayError(message, { service, kind: 'unknown' });
    }
    return response;
  };
}
