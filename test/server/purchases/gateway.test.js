import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCardConfirmation, confirmPayment } from '../../../dev/purchaseFlow.js';
import { createPaymentsGateway } from '../../../server/gateways/payments/index.js';
import { parsePayment } from '../../../server/gateways/payments/replies.js';
import {
  buildSavedCardConfirmation,
  PAYMENT_CENTS,
  setUpPaymentsHarness,
} from '../../support/paymentsHarness.js';

const { gateway, settings, clock, createPayment } = await setUpPaymentsHarness();

async function saveCard() {
  const { target, customerId } = await createPayment();
  await confirmPayment(target, { saveCard: true });
  const [card] = await gateway.listCards(customerId);
  return { customerId, confirmation: buildSavedCardConfirmation(card) };
}

test('the gateway reports a wrong secret key as a refusal, not as a void', async () => {
  const { paymentId } = await createPayment();
  const wrongSettings = { ...settings, PAYMENTS_SECRET_KEY: settings.PAYMENTS_PUBLISHABLE_KEY };
  const call = createPaymentsGateway({ settings: wrongSettings }).voidPayment(paymentId);
  await assert.rejects(call, { kind: 'rejected', message: /IR_01/ });
});

test('the gateway does not take a 404 from a wrong base URL as a missing payment', async () => {
  const { paymentId } = await createPayment();
  const wrongSettings = { ...settings, PAYMENTS_URL: `${settings.PAYMENTS_URL}/wrong` };
  const call = createPaymentsGateway({ settings: wrongSettings }).voidPayment(paymentId);
  await assert.rejects(call, { kind: 'rejected' });
});

test('the gateway reads an unknown payment status as in_review', () => {
  assert.equal(parsePayment({ status: 200, data: { status: 'new_status' } }).status, 'in_review');
});

for (const [description, fields, expectedCode] of [
  ['an unknown field', { card_number: '4242' }, 'IR_06'],
  ['a wrong check digit', buildCardConfirmation({ cardNumber: '4242424242424241' }), 'IR_06'],
  ['no client secret', { client_secret: undefined }, 'IR_04'],
  ['a wrong client secret', { client_secret: 'wrong' }, 'IR_09'],
]) {
  test(`the stand-in refuses a confirmation with ${description}`, async () => {
    const payment = await createPayment();
    const { body } = await payment.confirmPayment({ ...buildCardConfirmation(), ...fields });
    assert.equal(body.error.code, expectedCode);
  });
}

test('the stand-in refuses a second confirmation', async () => {
  const { target } = await createPayment();
  await confirmPayment(target);
  assert.equal((await confirmPayment(target)).body.error.code, 'IR_16');
});

test('the stand-in refuses a saved card without its CVC', async () => {
  const { customerId, confirmation } = await saveCard();
  const payment = await createPayment(customerId);
  const { body } = await payment.confirmPayment({
    ...confirmation,
    payment_method_data: undefined,
  });
  assert.equal(body.error.code, 'IR_04');
});

test('the stand-in refuses another customer’s card token', async () => {
  const { confirmation } = await saveCard();
  const payment = await createPayment();
  assert.equal((await payment.confirmPayment(confirmation)).body.error.code, 'IR_29');
});

test('the stand-in refuses a card token after 15 minutes', async () => {
  const { customerId, confirmation } = await saveCard();
  clock.advance(15 * 60);
  const payment = await createPayment(customerId);
  assert.equal((await payment.confirmPayment(confirmation)).body.error.code, 'IR_29');
});

test('the stand-in refuses a refund above the captured amount', async () => {
  const { paymentId, target } = await createPayment();
  await confirmPayment(target);
  await gateway.capturePayment({ paymentId, amountCents: PAYMENT_CENTS - 1 });
  const refund = { paymentId, refundId: gateway.generateRefundId(), amountCents: PAYMENT_CENTS };
  await assert.rejects(gateway.refundPayment(refund), { message: /IR_13/ });
});
