import { randomUUID } from 'node:crypto';
import { createApiClient, requireSuccess } from './apiClient.js';
import { buildShipment, SENDER } from './sampleShipments.js';
import { TEST_CARDS } from './testCards.js';

// The app's side of a purchase, for seeds, tests and benchmarks. `client` is an API client.

/** Resolves with `{shipment, rates}` for `buildShipment(overrides)`. */
export async function quoteShipment(client, overrides) {
  return requireSuccess(await client.post('/v1/shipments', buildShipment(overrides)));
}

/** Resolves with the raw response of POST /v1/purchases. */
export function createPurchase(client, rateIds, options = {}) {
  const { idempotencyKey = randomUUID(), labelFormat } = options;
  return client.post(
    '/v1/purchases',
    { rate_ids: rateIds, label_format: labelFormat },
    { 'Idempotency-Key': idempotencyKey },
  );
}

/** Confirms `payment` at the switch with any confirm `body`. Resolves with the raw response. */
export function sendConfirmation(payment, body) {
  return createApiClient({ url: payment.confirm_url }).post(
    '',
    { client_secret: payment.client_secret, ...body },
    { 'api-key': payment.publishable_key },
  );
}

export function buildCardConfirmation({ cardNumber = TEST_CARDS.succeeds.number, saveCard } = {}) {
  return {
    payment_method: 'card',
    payment_method_data: {
      card: {
        card_number: cardNumber,
        card_exp_month: '12',
        card_exp_year: '2040',
        card_holder_name: SENDER.name,
        card_cvc: '123',
      },
    },
    ...(saveCard && {
      setup_future_usage: 'on_session',
      customer_acceptance: {
        acceptance_type: 'online',
        accepted_at: new Date().toISOString(),
        online: { user_agent: 'Parcelwren' },
      },
    }),
  };
}

/**
 * Pays with a new card. Resolves with the switch's raw response.
 *
 * @param {{cardNumber?: string, saveCard?: boolean}} [options]
 */
export function confirmPayment(payment, options) {
  return sendConfirmation(payment, buildCardConfirmation(options));
}

export async function completePurchase(client, purchaseId) {
  return requireSuccess(await client.post(`/v1/purchases/${purchaseId}/complete`)).purchase;
}

/** Creates, pays and completes. Takes the options of `createPurchase` and `confirmPayment`. */
export async function buyRates(client, rateIds, options) {
  const { purchase, payment } = requireSuccess(await createPurchase(client, rateIds, options));
  requireSuccess(await confirmPayment(payment, options));
  return completePurchase(client, purchase.id);
}

/** Buys the cheapest rate and resolves with the label, which is `failed` if USPS refused it. */
export async function buyLabel(client, shipmentOverrides, options) {
  const { rates } = await quoteShipment(client, shipmentOverrides);
  const purchase = await buyRates(client, [rates[0].id], options);
  return purchase.labels[0];
}
