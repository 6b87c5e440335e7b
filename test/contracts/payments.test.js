import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import mapValues from 'lodash/mapValues.js';
import pull from 'lodash/pull.js';
import { buildCardConfirmation } from '../../dev/purchaseFlow.js';
import { TEST_CARDS } from '../../dev/testCards.js';
import { loadOpenApi } from '../support/openApi.js';
import {
  APPLE_PAY_CONFIRMATION,
  buildSavedCardConfirmation,
  PAYMENT_CENTS,
  setUpPaymentsHarness,
} from '../support/paymentsHarness.js';
import { REQUIRES_REFERENCE_DATA } from '../support/referenceData.js';

const REQUEST_SCHEMA_NAMES = [
  'PaymentsCreateRequest',
  'PaymentsConfirmRequest',
  'PaymentsCaptureRequest',
  'PaymentsCancelRequest',
  'RefundRequest',
];

const { gateway, exchanges, createPayment } = await setUpPaymentsHarness();

/** Where the OpenAPI file differs from the switch's source. */
function correctDocument({ paths, components: { schemas } }) {
  const readOperation = paths['/payments/{payment_id}'].get;
  paths['/payments/{payment_id}/cancel'].post.responses[200] = readOperation.responses[200];
  paths['/refunds/{refund_id}'].get.parameters.push(
    readOperation.parameters.find(({ name }) => name === 'force_sync'),
  );
  pull(schemas.CardToken.required, 'card_holder_name');
  pull(schemas.OnlineMandate.required, 'ip_address');
  // Our inference: an unconfirmed payment has no method, and one with no hold has 0 to capture.
  for (const name of ['PaymentsResponse', 'PaymentsCreateResponseOpenApi']) {
    schemas[name].properties.payment_method.nullable = true;
    schemas[name].properties.amount_capturable.minimum = 0;
  }
  // Without this, a misspelled optional field would pass.
  for (const name of REQUEST_SCHEMA_NAMES) {
    schemas[name].additionalProperties = false;
  }
}

async function createAuthorizedPayment() {
  const payment = await createPayment();
  await payment.confirmPayment(buildCardConfirmation({ saveCard: true }));
  return payment;
}

async function createRefund() {
  const { paymentId } = await createAuthorizedPayment();
  await gateway.capturePayment({ paymentId, amountCents: PAYMENT_CENTS });
  const refund = { paymentId, refundId: gateway.generateRefundId(), amountCents: 100 };
  await gateway.refundPayment(refund);
  return refund;
}

describe('Hyperswitch OpenAPI file', REQUIRES_REFERENCE_DATA, () => {
  let openApi;
  before(() => {
    openApi = loadOpenApi('payments/hyperswitch-v1-trimmed.openapi.json', correctDocument);
  });

  function assertLastExchange(path) {
    const { request, response } = exchanges.at(-1);
    const { method, query, body: requestBody } = request;
    const { status, body: responseBody } = response;
    assert.match(request.path, new RegExp(`^${path.replace(/\{\w+\}/, '[^/]+')}$`));
    assert.equal(status, 200);
    const typedQuery = mapValues(query, (value) => JSON.parse(value));
    openApi.assertRequest({ method, path, query: typedQuery, body: requestBody });
    openApi.assertResponse({ method, path, status, body: responseBody });
  }

  test('create a payment', async () => {
    await createPayment();
    assertLastExchange('/payments');
  });

  for (const [description, body] of [
    ['a new card', buildCardConfirmation()],
    ['a card to save', buildCardConfirmation({ saveCard: true })],
    ['a declined card', buildCardConfirmation({ cardNumber: TEST_CARDS.declined.number })],
    ['a challenge', buildCardConfirmation({ cardNumber: TEST_CARDS.requiresChallenge.number })],
    ['Apple Pay', APPLE_PAY_CONFIRMATION],
  ]) {
    test(`confirm with ${description}`, async () => {
      await (await createPayment()).confirmPayment(body);
      assertLastExchange('/payments/{payment_id}/confirm');
    });
  }

  test('confirm with a saved card', async () => {
    const { customerId } = await createAuthorizedPayment();
    const [card] = await gateway.listCards(customerId);
    await (await createPayment(customerId)).confirmPayment(buildSavedCardConfirmation(card));
    assertLastExchange('/payments/{payment_id}/confirm');
  });

  test('read a payment', async () => {
    await gateway.readPayment((await createAuthorizedPayment()).paymentId);
    assertLastExchange('/payments/{payment_id}');
  });

  test('capture part of a hold', async () => {
    const { paymentId } = await createAuthorizedPayment();
    await gateway.capturePayment({ paymentId, amountCents: 100 });
    assertLastExchange('/payments/{payment_id}/capture');
  });

  test('void a hold', async () => {
    await gateway.voidPayment((await createAuthorizedPayment()).paymentId);
    assertLastExchange('/payments/{payment_id}/cancel');
  });

  test('create a refund', async () => {
    await createRefund();
    assertLastExchange('/refunds');
  });

  test('read a refund that is repeated', async () => {
    await gateway.refundPayment(await createRefund());
    assertLastExchange('/refunds/{refund_id}');
  });

  test('list saved cards', async () => {
    await gateway.listCards((await createAuthorizedPayment()).customerId);
    assertLastExchange('/customers/{customer_id}/payment_methods');
  });

  test('delete a saved card', async () => {
    const [card] = await gateway.listCards((await createAuthorizedPayment()).customerId);
    await gateway.deleteCard(card.id);
    assertLastExchange('/payment_methods/{method_id}');
  });

  test('delete a customer', async () => {
    await gateway.deleteCustomer((await createPayment()).customerId);
    assertLastExchange('/customers/{customer_id}');
  });
});
