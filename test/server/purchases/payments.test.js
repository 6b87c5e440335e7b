import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
  buildCardConfirmation,
  buyRates,
  confirmPayment,
  sendConfirmation,
} from '../../../dev/purchaseFlow.js';
import { TEST_CARDS } from '../../../dev/testCards.js';
import { jobs } from '../../../server/features/index.js';
import {
  cancelUnpaidPurchases,
  hasPurchaseInProgress,
} from '../../../server/features/purchases/accountDeletion.js';
import { MINUTE_SECONDS } from '../../support/durations.js';
import {
  APPLE_PAY_CONFIRMATION,
  buildSavedCardConfirmation,
} from '../../support/paymentsHarness.js';
import { advanceToNextMorning, startCheckout, startPaidCheckout } from '../../support/purchases.js';
import { setUpServer } from '../../support/setUpServer.js';

const server = await setUpServer();
const { faults } = server.standIns;
const { payments } = server.context.gateways;

const AUTOMATIC_CAPTURE_CONFIRMATION = { ...buildCardConfirmation(), capture_method: 'automatic' };

beforeEach(() => advanceToNextMorning(server));

async function startChallenge() {
  const checkout = await startCheckout(server);
  const cardNumber = TEST_CARDS.requiresChallenge.number;
  const { body } = await confirmPayment(checkout.payment, { cardNumber });
  const answerChallenge = (decision) =>
    fetch(body.next_action.redirect_to_url, {
      method: 'POST',
      body: new URLSearchParams({ decision }),
    });
  return { ...checkout, answerChallenge };
}

async function listCards(client) {
  return (await client.get('/v1/payment-methods')).body.payment_methods;
}

async function signUpWithSavedCard() {
  const { client } = await startPaidCheckout(server, { saveCard: true });
  const [card] = await listCards(client);
  return { client, card };
}

function overrideNextRead(testContext, fields) {
  const { readPayment } = payments;
  const readChangedPayment = async (paymentId) => ({
    ...(await readPayment(paymentId)),
    ...fields,
  });
  testContext.mock.method(payments, 'readPayment', readChangedPayment, { times: 1 });
}

test('a declined card fails the purchase with no label listed or ordered', async () => {
  const checkout = await startPaidCheckout(server, { cardNumber: TEST_CARDS.declined.number });
  assert.equal((await checkout.completePurchase()).failure.code, 'card_declined');
  assert.deepEqual((await checkout.client.get('/v1/labels')).body.labels, []);
  assert.deepEqual(checkout.listCarrierLabels(), []);
});

test('another card buys the same rate after a decline', async () => {
  const cardNumber = TEST_CARDS.insufficientFunds.number;
  const { client, rateIds } = await startPaidCheckout(server, { cardNumber });
  assert.equal((await buyRates(client, rateIds)).status, 'succeeded');
});

test('an approved challenge lets the purchase succeed', async () => {
  const checkout = await startChallenge();
  await checkout.answerChallenge('approve');
  assert.equal((await checkout.completePurchase()).status, 'succeeded');
});

test('a challenge ends at the page that forwards to the app', async () => {
  const checkout = await startChallenge();
  const response = await checkout.answerChallenge('approve');
  assert.match(await response.text(), /parcelwren:\/\/payment-return/);
});

test('a denied challenge is a decline', async () => {
  const checkout = await startChallenge();
  await checkout.answerChallenge('deny');
  assert.equal((await checkout.completePurchase()).failure.code, 'card_declined');
});

test('the sweep cancels a payment whose challenge was abandoned', async () => {
  const checkout = await startChallenge();
  await server.advanceClock(16 * MINUTE_SECONDS);
  assert.equal((await checkout.readPurchase()).status, 'failed');
  assert.equal(checkout.getSwitchPayment().status, 'cancelled');
});

test('cancel voids money that is already held', async () => {
  const checkout = await startPaidCheckout(server);
  assert.equal((await checkout.cancelPurchase()).failure.code, 'payment_cancelled');
  assert.equal(checkout.getSwitchPayment().status, 'cancelled');
});

test('cancel leaves a finished purchase as it is', async () => {
  const checkout = await startPaidCheckout(server);
  await checkout.completePurchase();
  assert.equal((await checkout.cancelPurchase()).status, 'succeeded');
});

test('canceling a user’s unpaid purchases leaves none in progress', async () => {
  const { user } = (await startCheckout(server)).client;
  assert.equal(await hasPurchaseInProgress(server.pool, user.id), true);
  await cancelUnpaidPurchases(server.context, user);
  assert.equal(await hasPurchaseInProgress(server.pool, user.id), false);
});

test('an Apple Pay purchase is recorded as a wallet payment', async () => {
  const checkout = await startCheckout(server);
  await sendConfirmation(checkout.payment, APPLE_PAY_CONFIRMATION);
  const { id } = await checkout.completePurchase();
  const sql = 'select method, status from payments where purchase_id = $1';
  const { rows } = await server.pool.query(sql, [id]);
  assert.deepEqual(rows, [{ method: 'wallet', status: 'succeeded' }]);
});

test('a payment captured at confirmation is refunded when USPS refuses the label', async () => {
  const checkout = await startCheckout(server);
  await sendConfirmation(checkout.payment, AUTOMATIC_CAPTURE_CONFIRMATION);
  faults.add({ service: 'usps', operation: 'label', mode: 'reject' });
  const purchase = await checkout.completePurchase();
  assert.equal(checkout.getSwitchPayment().amount_refunded, purchase.amount_cents);
});

test('a batch captured at confirmation is refunded the price of its refused label', async () => {
  const checkout = await startCheckout(server, { labelCount: 2 });
  await sendConfirmation(checkout.payment, AUTOMATIC_CAPTURE_CONFIRMATION);
  faults.add({ service: 'usps', operation: 'label', mode: 'reject', times: 1 });
  const { labels } = await checkout.completePurchase();
  const failedLabel = labels.find((label) => label.status === 'failed');
  assert.equal(checkout.getSwitchPayment().amount_refunded, failedLabel.cost_cents);
});

test('a payment that is still processing is read again', async (testContext) => {
  const checkout = await startPaidCheckout(server);
  overrideNextRead(testContext, { status: 'processing', heldCents: 0 });
  assert.equal((await checkout.completePurchase()).status, 'succeeded');
});

for (const [description, fields] of [
  ['for less than the price', { heldCents: 1 }],
  ['in another currency', { currency: 'JPY' }],
  ['under review', { status: 'in_review' }],
]) {
  test(`a hold ${description} is voided and buys nothing`, async (testContext) => {
    const checkout = await startPaidCheckout(server);
    overrideNextRead(testContext, fields);
    await checkout.completePurchase();
    assert.equal(checkout.getSwitchPayment().status, 'cancelled');
    assert.deepEqual(checkout.listCarrierLabels(), []);
  });
}

test('a new account has no saved cards', async () => {
  assert.deepEqual(await listCards(await server.signUp()), []);
});

test('a card is saved only on request', async () => {
  const { client } = await startPaidCheckout(server);
  assert.deepEqual(await listCards(client), []);
});

test('a saved card is listed without its number', async () => {
  const { id, payment_token, ...details } = (await signUpWithSavedCard()).card;
  assert.deepEqual(details, {
    brand: 'Visa',
    last4: '4242',
    expiry_month: 12,
    expiry_year: 2040,
    requires_cvc: true,
  });
});

test('a saved card pays with its token and CVC', async () => {
  const { client, card } = await signUpWithSavedCard();
  const checkout = await startCheckout(server, { client });
  await sendConfirmation(checkout.payment, buildSavedCardConfirmation(card));
  assert.equal((await checkout.completePurchase()).status, 'succeeded');
});

test('a saved card can be removed', async () => {
  const { client, card } = await signUpWithSavedCard();
  await client.delete(`/v1/payment-methods/${card.id}`);
  assert.deepEqual(await listCards(client), []);
});

test('another user’s card is a 404 and stays saved', async () => {
  const { client, card } = await signUpWithSavedCard();
  const otherClient = await server.signUp();
  assert.equal((await otherClient.delete(`/v1/payment-methods/${card.id}`)).status, 404);
  assert.equal((await listCards(client)).length, 1);
});

test('deleting the payment customer removes its cards and can be repeated', async () => {
  const { client } = await signUpWithSavedCard();
  const sql = 'select payment_customer_id as "customerId" from users where id = $1';
  const [payload] = (await server.pool.query(sql, [client.user.id])).rows;
  await jobs.deletePaymentCustomer(server.context, payload);
  await jobs.deletePaymentCustomer(server.context, payload);
  assert.deepEqual(await listCards(client), []);
});
