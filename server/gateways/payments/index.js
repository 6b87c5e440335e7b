import { randomBytes } from 'node:crypto';
import { createHttpClient } from '../httpClient.js';
import {
  isDuplicate,
  isNotFound,
  isSuccess,
  parseCards,
  parsePayment,
  parseRefundStatus,
  requireBody,
} from './replies.js';
import * as requests from './requests.js';

// The switch itself waits 30 seconds for a processor.
const TIMEOUT_MS = 40_000;
// With its prefix, an id has the 30 characters that the OpenAPI file requires.
const ID_BYTE_COUNT = 13;

/**
 * @typedef {object} PaymentsGateway Every call is safe to repeat with the same ids, which the
 *   caller generates and stores first. A failure is a GatewayError.
 * @property {() => string} generatePaymentId
 * @property {() => string} generateRefundId
 * @property {(paymentId: string) => {confirmUrl: string, publishableKey: string}} getConfirmTarget
 *   Where the app sends card data.
 * @property {(input: {paymentId: string, amountCents: number, customerId: string,
 *   returnUrl: string}) => Promise<Payment>} createPayment
 * @property {(paymentId: string) => Promise<Payment>} readPayment
 * @property {(input: {paymentId: string, amountCents: number}) => Promise<Payment>} capturePayment
 *   A payment that is still `authorized` means that the capture was refused.
 * @property {(paymentId: string) => Promise<Payment | null>} voidPayment Check the status: a
 *   captured payment stays `captured`. Null when the payment was never created.
 * @property {(input: {paymentId: string, refundId: string, amountCents: number}) =>
 *   Promise<'paid' | 'pending' | 'failed'>} refundPayment `failed` is final for that `refundId`.
 * @property {(customerId: string) => Promise<SavedCard[]>} listCards
 * @property {(cardId: string) => Promise<void>} deleteCard The caller checks the card's owner.
 * @property {(customerId: string) => Promise<void>} deleteCustomer Also deletes the saved cards.
 *
 * @typedef {object} Payment
 * @property {'unconfirmed' | 'processing' | 'authorized' | 'captured' | 'declined' | 'voided' |
 *   'in_review'} status `in_review` also covers every status that we do not know.
 * @property {string} currency
 * @property {number} heldCents
 * @property {number} capturedCents
 * @property {'card' | 'wallet'} method
 * @property {string} clientSecret Lets the app confirm this payment.
 *
 * @typedef {object} SavedCard
 * @property {string} id
 * @property {string} payment_token New in each list, and valid for 15 minutes.
 * @property {string} brand
 * @property {string} last4
 * @property {number} expiry_month
 * @property {number} expiry_year
 * @property {boolean} requires_cvc
 */

function generateId(prefix) {
  return `${prefix}_${randomBytes(ID_BYTE_COUNT).toString('hex')}`;
}

/**
 * The Hyperswitch adapter. The switch answers a repeated write with an error instead of replaying
 * it, so a refused write is followed by a read of the current state.
 *
 * @returns {PaymentsGateway}
 */
export function createPaymentsGateway({ settings }) {
  const sendHttpRequest = createHttpClient({
    service: 'payments',
    baseUrl: settings.PAYMENTS_URL,
    timeoutMs: TIMEOUT_MS,
  });
  const publicUrl = settings.PAYMENTS_PUBLIC_URL ?? settings.PAYMENTS_URL;

  function sendRequest(request) {
    return sendHttpRequest({ ...request, headers: { 'api-key': settings.PAYMENTS_SECRET_KEY } });
  }

  async function sendDeletion(request) {
    const response = await sendRequest(request);
    if (!isNotFound(response)) requireBody(response);
  }

  async function readPayment(paymentId) {
    return parsePayment(await sendRequest(requests.buildReadRequest(paymentId)));
  }

  return {
    readPayment,
    generatePaymentId: () => generateId('pay'),
    generateRefundId: () => generateId('ref'),

    getConfirmTarget: (paymentId) => ({
      confirmUrl: `${publicUrl}/payments/${paymentId}/confirm`,
      publishableKey: settings.PAYMENTS_PUBLISHABLE_KEY,
    }),

    async createPayment(input) {
      const request = requests.buildCreateRequest(input, settings.PAYMENTS_PROFILE_ID);
      const response = await sendRequest(request);
      return isDuplicate(response) ? readPayment(input.paymentId) : parsePayment(response);
    },

    async capturePayment(input) {
      const response = await sendRequest(requests.buildCaptureRequest(input));
      return isSuccess(response) ? parsePayment(response) : readPayment(input.paymentId);
    },

    async voidPayment(paymentId) {
      const response = await sendRequest(requests.buildCancelRequest(paymentId));
      if (isNotFound(response)) return null;
      return isSuccess(response) ? parsePayment(response) : readPayment(paymentId);
    },

    async refundPayment(input) {
      const response = await sendRequest(requests.buildRefundRequest(input));
      if (isSuccess(response)) return parseRefundStatus(response);
      const readResponse = await sendRequest(requests.buildReadRefundRequest(input.refundId));
      return parseRefundStatus(isNotFound(readResponse) ? response : readResponse);
    },

    async listCards(customerId) {
      const response = await sendRequest(requests.buildListCardsRequest(customerId));
      return isNotFound(response) ? [] : parseCards(response);
    },

    deleteCard: (cardId) => sendDeletion(requests.buildDeleteCardRequest(cardId)),
    deleteCustomer: (customerId) => sendDeletion(requests.buildDeleteCustomerRequest(customerId)),
  };
}
