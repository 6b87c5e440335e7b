import { isDatabaseUnavailableError } from '../db/errors.js';
import { GatewayError } from '../gateways/errors.js';

/** A refusal that the client receives as `{error: {code, message, fields?}}`. */
export class ApiError extends Error {
  name = 'ApiError';

  /**
   * @param {number} status
   * @param {string} code
   * @param {string} message Shown to the user.
   * @param {object} [options]
   * @param {Record<string, string>} [options.fields] Messages keyed by dotted field path.
   * @param {object} [options.body] Properties sent beside `error`.
   * @param {number} [options.retryAfterSeconds]
   */
  constructor(status, code, message, { fields, body, retryAfterSeconds } = {}) {
    super(message);
    Object.assign(this, { status, code, fields, body, retryAfterSeconds });
  }
}

export class NotFoundError extends ApiError {
  constructor(message = 'We couldn’t find that.') {
    super(404, 'not_found', message);
  }
}

export class ValidationError extends ApiError {
  /** @param {Record<string, string>} fields Messages keyed by dotted field path. */
  constructor(fields) {
    super(422, 'invalid_input', Object.values(fields)[0], { fields });
  }
}

const GATEWAYS = {
  usps: { codePrefix: 'carrier', name: 'USPS' },
  payments: { codePrefix: 'payments', name: 'The payment service' },
  ebay: { codePrefix: 'marketplace', name: 'eBay' },
  storeBilling: { codePrefix: 'store_billing', name: 'The app store' },
  mail: { codePrefix: 'mail', name: 'Our email service' },
};

export function formatRetryDelay(seconds) {
  const minutes = Math.ceil(seconds / 60);
  if (minutes <= 1) return 'a minute';
  return minutes < 90 ? `${minutes} minutes` : `${Math.ceil(minutes / 60)} hours`;
}

function convertGatewayError({ service, kind, retryAfterSeconds = 60 }) {
  const { codePrefix, name } = GATEWAYS[service];
  if (kind === 'busy') {
    const message = `${name} is busy right now. Try again in ${formatRetryDelay(retryAfterSeconds)}.`;
    return new ApiError(503, `${codePrefix}_busy`, message, { retryAfterSeconds });
  }
  if (kind === 'rejected') {
    return new ApiError(502, `${codePrefix}_rejected`, `${name} couldn’t accept this request.`);
  }
  const message = `${name} isn’t answering. Try again in a moment.`;
  return new ApiError(503, `${codePrefix}_unavailable`, message);
}

/** Maps any thrown value to the ApiError that describes it to the user. */
export function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof GatewayError) return convertGatewayError(error);
  if (error.status === 413) {
    return new ApiError(413, 'too_large', 'That is more than we can take in one request.');
  }
  // Express and its body parser set a 4xx status on malformed JSON, encodings and URLs.
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(422, 'invalid_input', 'We couldn’t read that request.');
  }
  if (isDatabaseUnavailableError(error)) {
    const message = 'Parcelwren is briefly unavailable. Try again in a moment.';
    return new ApiError(503, 'database_unavailable', message);
  }
  return new ApiError(500, 'internal', 'Something went wrong on our side. Try again.');
}

export function sendError(error, request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, code, message, fields, body, retryAfterSeconds } = convertToApiError(error);
  if (status >= 500) {
    request.log.error({ err: error }, 'request failed');
  }
  if (retryAfterSeconds) {
    response.set('Retry-After', String(retryAfterSeconds));
  }
  response.status(status).json({ error: { code, message, fields }, ...body });
}
