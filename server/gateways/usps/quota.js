import { GatewayError } from '../errors.js';

/**
 * Wraps `sendRequest` so that, after a 429, calls to the same API fail as `busy` without being sent
 * until Retry-After has passed. USPS meters each API, the first segment of `url`, separately.
 */
export function enforceRetryAfter(sendRequest, clock) {
  const retryAtMsByApi = new Map();

  return async function sendWithinQuota(call) {
    const [, apiName] = call.url.split('/');
    const remainingMs = (retryAtMsByApi.get(apiName) ?? 0) - clock.now().getTime();
    if (remainingMs > 0) {
      throw new GatewayError(`usps ${apiName} API is over its quota`, {
        service: 'usps',
        kind: 'busy',
        retryAfterSeconds: Math.ceil(remainingMs / 1000),
      });
    }
    try {
      return await sendRequest(call);
    } catch (error) {
      if (error.kind === 'busy') {
        retryAtMsByApi.set(apiName, clock.now().getTime() + error.retryAfterSeconds * 1000);
      }
      throw error;
    }
  };
}
