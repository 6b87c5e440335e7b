import { GatewayError } from '../errors.js';

const CODES_BY_STATUS = { 401: 'access_token_invalid', 403: 'consent_invalid' };

// The token endpoint reports `error`. Its 401 means wrong application keys, which is no seller's fault.
function findErrorCode({ status, data }) {
  if (data?.error) return data.error === 'invalid_grant' ? 'consent_invalid' : undefined;
  return CODES_BY_STATUS[status] ?? 'request_invalid';
}

/** Returns the body of a 2xx response and throws a `rejected` GatewayError for any other. */
export function readResponseBody(response) {
  const { status, data } = response;
  if (status < 300) return data;
  const reason = data?.error ?? data?.errors?.[0]?.errorId;
  throw new GatewayError(`ebay responded with HTTP ${status}, error ${reason}`, {
    service: 'ebay',
    kind: 'rejected',
    // A reply without eBay's error body comes from a proxy and says nothing about the token.
    code: reason && findErrorCode(response),
  });
}

/** Like `readResponseBody`, and throws an `unknown` GatewayError unless the body fits `schema`. */
export function parseResponse(schema, response) {
  const result = schema.safeParse(readResponseBody(response));
  if (result.success) return result.data;
  throw new GatewayError('ebay sent a malformed reply', { service: 'ebay', kind: 'unknown' });
}
