import { assertResponseField } from './errors.js';
import { getLabelPath } from './labelPurchase.js';

const OUTCOMES_BY_STATUS = { CANCELED: 'cancelled', DISPUTED: 'disputed' };

const OUTCOMES_BY_ERROR_CODE = {
  already_cancelled: 'cancelled',
  already_disputed: 'disputed',
  not_refundable: 'denied',
  not_found: 'not_found',
};

export function buildCancellationCall({ international, trackingNumber, idempotencyKey }) {
  const path = getLabelPath(international);
  const target = trackingNumber
    ? { url: `${path}/${encodeURIComponent(trackingNumber)}` }
    : { url: path, headers: { 'X-Idempotency-Key': idempotencyKey } };
  return { method: 'delete', needsPaymentToken: true, ...target };
}

export function parseCancellation(body) {
  const outcome = OUTCOMES_BY_STATUS[body?.status];
  assertResponseField(outcome, 'status');
  return { outcome };
}

/** USPS reports a repeated or refused cancellation as an error. Any other error is thrown again. */
export function parseCancellationError(error) {
  const outcome = OUTCOMES_BY_ERROR_CODE[error.code];
  if (!outcome) throw error;
  return { outcome };
}
