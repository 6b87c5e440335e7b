import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { buyLabel, quoteShipment } from '../../../dev/purchaseFlow.js';
import { connectStore } from '../../../dev/storeFlow.js';
import { deleteUser } from '../../../server/features/accounts/userQueries.js';
import { sweeps } from '../../../server/features/index.js';
import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS } from '../../support/durations.js';
import { advanceToNextMorning, suspendNextCall } from '../../support/purchases.js';
import { buyRefundableLabel } from '../../support/refunds.js';
import { setUpServer } from '../../support/setUpServer.js';

const HOLD_SECONDS = 14 * DAY_SECONDS;

const server = await setUpServer();
const { faults } = server.standIns;

beforeEach(() => advanceToNextMorning(server));

/** Runs no other sweep, so that a tracking poll cannot find a scan first. */
function runRefundSweepAfter(seconds) {
  server.clock.advance(seconds);
  return sweeps.advanceDueRefunds(server.context);
}

/** Pays the refunds of earlier tests, so that the next fault applies to this test's refund. */
async function drainRefunds() {
  await runRefundSweepAfter(HOLD_SECONDS);
  advanceToNextMorning(server);
}

async function buyOrderLabel() {
  const client = await server.signUp();
  const orderId = (await connectStore(client)).orders[0].id;
  const { rates } = await quoteShipment(client, { order_id: orderId });
  return { orderId, ...(await buyRefundableLabel(server, { client, rates: [rates[0]] })) };
}

test('a refund request cancels the label at USPS', async () => {
  const checkout = await buyRefundableLabel(server);
  assert.equal((await checkout.requestRefund()).body.label.status, 'refund_requested');
  assert.equal(checkout.listCarrierLabels()[0].cancelled, true);
});

test('a refund request withdraws the PDF', async () => {
  const checkout = await buyRefundableLabel(server);
  await checkout.requestRefund();
  assert.ok((await checkout.client.get(`/v1/labels/${checkout.label.id}/pdf`)).body.error);
});

test('the money goes back when the hold ends and not before', async () => {
  const checkout = await buyRefundableLabel(server);
  await checkout.requestRefund();
  await runRefundSweepAfter(HOLD_SECONDS - HOUR_SECONDS);
  assert.equal(checkout.getRefundedCents(), 0);
  await runRefundSweepAfter(HOUR_SECONDS);
  assert.equal(checkout.getRefundedCents(), checkout.label.cost_cents);
  assert.equal((await checkout.readLabel()).status, 'refunded');
});

test('a refund requested twice at once pays for one label of the batch', async () => {
  const checkout = await buyRefundableLabel(server, { labelCount: 2 });
  const responses = await Promise.all([checkout.requestRefund(), checkout.requestRefund()]);
  await runRefundSweepAfter(HOLD_SECONDS);
  assert.ok(responses.every((response) => response.status === 200));
  assert.equal(checkout.getRefundedCents(), checkout.label.cost_cents);
});

test('a used label cannot be refunded', async () => {
  const checkout = await buyRefundableLabel(server);
  await checkout.scanLabel();
  assert.equal((await checkout.requestRefund()).body.error.code, 'not_refundable');
});

test('a label older than the refund window cannot be refunded', async () => {
  const checkout = await buyRefundableLabel(server);
  server.clock.advance(28 * DAY_SECONDS + 1);
  assert.match((await checkout.requestRefund()).body.error.message, /28 days/);
});

test('another user’s label is a 404', async () => {
  const { label } = await buyRefundableLabel(server);
  const otherClient = await server.signUp();
  assert.equal((await otherClient.post(`/v1/labels/${label.id}/refund`)).status, 404);
});

test('a cancellation whose reply was lost is repeated', async () => {
  const checkout = await buyRefundableLabel(server);
  faults.add({ service: 'usps', operation: 'cancel', mode: 'lose-reply', times: 1 });
  assert.equal((await checkout.requestRefund()).body.label.refund.status, 'requested');
  await runRefundSweepAfter(MINUTE_SECONDS);
  assert.equal((await checkout.readLabel()).refund.status, 'approved');
});

test('no money moves until USPS has confirmed the cancellation', async () => {
  const checkout = await buyRefundableLabel(server);
  faults.add({ service: 'usps', operation: 'cancel', mode: 'fail' });
  await checkout.requestRefund();
  await runRefundSweepAfter(HOLD_SECONDS);
  assert.equal(checkout.getRefundedCents(), 0);
});

test('a refund that USPS denies returns the label', async () => {
  const checkout = await buyRefundableLabel(server);
  await checkout.scanLabel({ send_webhook: false });
  const { label } = (await checkout.requestRefund()).body;
  assert.equal(label.status, 'ready');
  assert.equal(label.status_detail, 'refund_denied');
});

for (const [description, send_webhook] of [
  ['a scan during the hold denies the refund', true],
  ['the last tracking check finds a scan whose webhook was missed', false],
]) {
  test(description, async () => {
    const checkout = await buyRefundableLabel(server);
    await checkout.requestRefund();
    await checkout.scanLabel({ send_webhook });
    await runRefundSweepAfter(HOLD_SECONDS);
    const label = await checkout.readLabel();
    assert.equal(label.status, 'in_transit');
    assert.equal(label.refund.status, 'denied');
    assert.equal(checkout.getRefundedCents(), 0);
  });
}

test('nothing is paid while the last tracking check fails', async () => {
  const checkout = await buyRefundableLabel(server);
  await checkout.requestRefund();
  faults.add({ service: 'usps', operation: 'tracking', mode: 'fail' });
  await runRefundSweepAfter(2 * HOLD_SECONDS);
  assert.equal(checkout.getRefundedCents(), 0);
});

for (const [description, mode] of [
  ['fails', 'fail'],
  ['loses its reply', 'lose-reply'],
]) {
  test(`a refund call that ${description} is repeated and pays once`, async () => {
    const checkout = await buyRefundableLabel(server, { labelCount: 2 });
    await checkout.requestRefund();
    faults.add({ service: 'payments', operation: 'refund', mode });
    await runRefundSweepAfter(HOLD_SECONDS);
    faults.clear();
    await runRefundSweepAfter(MINUTE_SECONDS);
    assert.equal(checkout.getRefundedCents(), checkout.label.cost_cents);
    assert.equal((await checkout.readLabel()).status, 'refunded');
  });
}

test('a refund that a stalled worker paid but did not record is recorded once', async (testContext) => {
  await drainRefunds();
  const checkout = await buyRefundableLabel(server, { labelCount: 2 });
  await checkout.requestRefund();
  const gateway = server.context.gateways.payments;
  const call = suspendNextCall(testContext, {
    gateway,
    methodName: 'refundPayment',
    timing: 'after',
  });
  const stalledSweep = runRefundSweepAfter(HOLD_SECONDS);
  await call.suspended;
  await runRefundSweepAfter(MINUTE_SECONDS);
  call.resume();
  await stalledSweep;
  const sql = 'select refunded_cents from payments where purchase_id = $1';
  const { rows } = await server.pool.query(sql, [checkout.purchase.id]);
  assert.equal(rows[0].refunded_cents, checkout.label.cost_cents);
  assert.equal(checkout.getRefundedCents(), checkout.label.cost_cents);
});

test('a bounced refund stays owed until a later attempt pays it', async () => {
  const checkout = await buyRefundableLabel(server);
  await checkout.requestRefund();
  faults.add({ service: 'payments', operation: 'refund', mode: 'reject' });
  await runRefundSweepAfter(HOLD_SECONDS);
  assert.equal((await checkout.readLabel()).status, 'refund_requested');
  faults.clear();
  await runRefundSweepAfter(HOUR_SECONDS);
  assert.equal(checkout.getRefundedCents(), checkout.label.cost_cents);
});

test('a refund is paid after the account is deleted', async () => {
  const checkout = await buyRefundableLabel(server);
  await checkout.requestRefund();
  await deleteUser(server.pool, checkout.client.user.id);
  await runRefundSweepAfter(HOLD_SECONDS);
  assert.equal(checkout.getRefundedCents(), checkout.label.cost_cents);
});

test('a scan denies a refund after the account is deleted', async () => {
  const checkout = await buyRefundableLabel(server);
  await checkout.requestRefund();
  await deleteUser(server.pool, checkout.client.user.id);
  await checkout.scanLabel();
  await runRefundSweepAfter(HOLD_SECONDS);
  assert.equal(checkout.getRefundedCents(), 0);
});

test('an order can be shipped again once its label is canceled', async () => {
  const checkout = await buyOrderLabel();
  await checkout.requestRefund();
  assert.equal((await buyLabel(checkout.client, { order_id: checkout.orderId })).status, 'ready');
});

test('a canceled label that is mailed anyway is its order’s label again', async () => {
  const checkout = await buyOrderLabel();
  await checkout.requestRefund();
  await checkout.scanLabel();
  const { order } = (await checkout.client.get(`/v1/orders/${checkout.orderId}`)).body;
  assert.equal(order.label_id, checkout.label.id);
});
