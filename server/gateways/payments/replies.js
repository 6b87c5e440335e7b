import { GatewayError } from '../errors.js';

const PAYMENT_STATUSES = {
  requires_payment_method: 'unconfirmed',
  requires_confirmation: 'unconfirmed',
  requires_customer_action: 'unconfirmed',
  processing: 'processing',
  partially_captured_and_processing: 'processing',
  requires_capture: 'authorized',
  succeeded: 'captured',
  partially_captured: 'captured',
  partially_captured_and_capturable: 'captured',
  failed: 'declined',
  cancelled: 'voided',
  cancelled_post_capture: 'voided',
  expired: 'voided',
};

const REFUND_STATUSES = { succeeded: 'paid', failed: 'failed' };

/** True only for the switch's own 404, not for one from a proxy in front of it. */
export function isNotFound({ status, data }) {
  return status === 404 && data?.error?.code === 'HE_02';
}

export function isDuplicate({ data }) {
  return data?.error?.code === 'HE_01';
}

export function isSuccess({ status }) {
  return status === 200;
}

/** Returns the body of a successful response and throws a `rejected` GatewayError otherwise. */
export function requireBody(response) {
  if (isSuccess(response)) return response.data;
  const message = `payments responded with HTTP ${response.status} ${response.data?.error?.code}`;
  throw new GatewayError(message, { service: 'payments', kind: 'rejected' });
}

/** @returns {import('./index.js').Payment} */
export function parsePayment(response) {
  const payment = requireBody(response);
  return {
    status: PAYMENT_STATUSES[payment.status] ?? 'in_review',
    currency: payment.currency,
    heldCents: payment.status === 'requires_capture' ? payment.amount_capturable : 0,
    capturedCents: payment.amount_received ?? 0,
    method: payment.payment_method === 'wallet' ? 'wallet' : 'card',
    clientSecret: payment.client_secret,
  };
}

export function parseRefundStatus(response) {
  return REFUND_STATUSES[requireBody(response).status] ?? 'pending';
}

/** @returns {import('./index.js').SavedCard[]} */
export function parseCards(response) {
  return requireBody(response)
    .customer_payment_methods.filter((method) => method.card)
    .map(({ payment_method_id, payment_token, requires_cvv, card }) => ({
      id: payment_method_id,
      payment_token,
      // "AmericanExpress" becomes "American Express".
      brand: (card.card_network ?? card.scheme ?? 'Card').replace(/([a-z])([A-Z])/g, '$1 $2'),
      last4: card.last4_digits,
      expiry_month: Number(card.expiry_month),
      // The switch returns the year as it was typed, with two digits or four.
      expiry_year: 2000 + (Number(card.expiry_year) % 100),
      requires_cvc: requires_cvv,
    }));
}
