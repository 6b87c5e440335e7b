import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { buyLabel, quoteShipment } from '../../../dev/purchaseFlow.js';
import { connectStore } from '../../../dev/storeFlow.js';
import { deleteUser } from '../../../server/features/accounts/userQueries.js';
import { sweeps } from '../../../server/features/index.js';
import {
  advanceToNextMorning,
  DAY_SECONDS,
  HOUR_SECONDS,
  MINUTE_SECONDS,
  suspendNextCall,
} from '../../support/purchases.js';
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
  const sale = await buyRefundableLabel(server);
  assert.equal((await sale.requestRefund()).body.label.status, 'refund_requested');
  assert.equal(sale.listCarrierLabels()[0].cancelled, true);
});

test('a refund request withdraws the PDF', async () => {
  const sale = await buyRefundableLabel(server);
  await sale.requestRefund();
  assert.ok((await sale.client.get(`/v1/labels/${sale.label.id}/pdf`)).body.error);
});

test('the money goes back when the hold ends and not before', async () => {
  const sale = await buyRefundableLabel(server);
  await sale.requestRefund();
  await runRefundSweepAfter(HOLD_SECONDS - HOUR_SECONDS);
  assert.equal(sale.getRefundedCents(), 0);
  await runRefundSweepAfter(HOUR_SECONDS);
  assert.equal(sale.getRefundedCents(), sale.label.cost_cents);
  assert.equal((await sale.readLabel()).status, 'refunded');
});

test('a refund requested twice at once pays for one label of the batch', async () => {
  const sale = await buyRefundableLabel(server, { labelCount: 2 });
  const responses = await Promise.all([sale.requestRefund(), sale.requestRefund()]);
  await runRefundSweepAfter(HOLD_SECONDS);
  assert.ok(responses.every((response) => response.status === 200));
  assert.equal(sale.getRefundedCents(), sale.label.cost_cents);
});

test('a used label cannot be refunded', async () => {
  const sale = await buyRefundableLabel(server);
  await sale.scanLabel();
  assert.equal((await sale.requestRefund()).body.error.code, 'not_refundable');
});

test('a label older than the refund window cannot be refunded', async () => {
  const sale = await buyRefundableLabel(server);
  server.clock.advance(28 * DAY_SECONDS + 1);
  assert.match((await sale.requestRefund()).body.error.message, /28 days/);
});

test('another user’s label is a 404', async () => {
  const { label } = await buyRefundableLabel(server);
  const stranger = await server.signUp();
  assert.equal((await stranger.post(`/v1/labels/${label.id}/refund`)).status, 404);
});

test('a cancellation whose reply was lost is repeated', async () => {
  const sale = await buyRefundableLabel(server);
  faults.add({ service: 'usps', operation: 'cancel', mode: 'lose-reply', times: 1 });
  assert.equal((await sale.requestRefund()).body.label.refund.status, 'requested');
  await runRefundSweepAfter(MINUTE_SECONDS);
  assert.equal((await sale.readLabel()).refund.status, 'approved');
});

test('no money moves until USPS has confirmed the cancellation', async () => {
  const sale = await buyRefundableLabel(server);
  faults.add({ service: 'usps', operation: 'cancel', mode: 'fail' });
  await sale.requestRefund();
  await runRefundSweepAfter(HOLD_SECONDS);
  assert.equal(sale.getRefundedCents(), 0);
});

test('a refund that USPS denies returns the label', async () => {
  const sale = await buyRefundableLabel(server);
  await sale.scanLabel({ send_webhook: false });
  const { label } = (await sale.requestRefund()).body;
  assert.equal(label.status, 'ready');
  assert.equal(label.status_detail, 'refund_denied');
});

for (const [description, send_webhook] of [
  ['a scan during the hold denies the refund', true],
  ['the last tracking check finds a scan whose webhook was missed', false],
]) {
  test(description, async () => {
    const sale = await buyRefundableLabel(server);
    await sale.requestRefund();
    await sale.scanLabel({ send_webhook });
    await runRefundSweepAfter(HOLD_SECONDS);
    const label = await sale.readLabel();
    assert.equal(label.status, 'in_transit');
    assert.equal(label.refund.status, 'denied');
    assert.equal(sale.getRefundedCents(), 0);
  });
}

test('nothing is paid while the last tracking check fails', async () => {
  const sale = await buyRefundableLabel(server);
  await sale.requestRefund();
  faults.add({ service: 'usps', operation: 'tracking', mode: 'fail' });
  await runRefundSweepAfter(2 * HOLD_SECONDS);
  assert.equal(sale.getRefundedCents(), 0);
});

for (const [description, mode] of [
  ['fails', 'fail'],
  ['loses its reply', 'lose-reply'],
]) {
  test(`a refund call that ${description} is repeated and pays once`, async () => {
    const sale = await buyRefundableLabel(server, { labelCount: 2 });
    await sale.requestRefund();
    faults.add({ service: 'payments', operation: 'refund', mode });
    await runRefundSweepAfter(HOLD_SECONDS);
    faults.clear();
    await runRefundSweepAfter(MINUTE_SECONDS);
    assert.equal(sale.getRefundedCents(), sale.label.cost_cents);
    assert.equal((await sale.readLabel()).status, 'refunded');
  });
}

test('a refund that a stalled worker paid but did not record is recorded once', async (t) => {
  await drainRefunds();
  const sale = await buyRefundableLabel(server, { labelCount: 2 });
  await sale.requestRefund();
  const gateway = server.context.gateways.payments;
  const call = suspendNextCall(t, { gateway, methodName: 'refundPayment', timing: 'after' });
  const stalledSweep = runRefundSweepAfter(HOLD_SECONDS);
  await call.suspended;
  await runRefundSweepAfter(MINUTE_SECONDS);
  call.resume();
  await stalledSweep;
  const sql = 'select refunded_cents from payments where purchase_id = $1';
  const { rows } = await server.pool.query(sql, [sale.purchase.id]);
  assert.equal(rows[0].refunded_cents, sale.label.cost_cents);
  assert.equal(sale.getRefundedCents(), sale.label.cost_cents);
});

test('a bounced refund stays owed until a later attempt pays it', async () => {
  const sale = await buyRefundableLabel(server);
  await sale.requestRefund();
  faults.add({ service: 'payments', operation: 'refund', mode: 'reject' });
  await runRefundSweepAfter(HOLD_SECONDS);
  assert.equal((await sale.readLabel()).status, 'refund_requested');
  faults.clear();
  await runRefundSweepAfter(HOUR_SECONDS);
  assert.equal(sale.getRefundedCents(), sale.label.cost_cents);
});

test('a refund is paid after the account is deleted', async () => {
  const sale = await buyRefundableLabel(server);
  await sale.requestRefund();
  await deleteUser(server.pool, sale.client.user.id);
  await runRefundSweepAfter(HOLD_SECONDS);
  assert.equal(sale.getRefundedCents(), sale.label.cost_cents);
});

test('a scan denies a refund after the account is deleted', async () => {
  const sale = await buyRefundableLabel(server);
  await sale.requestRefund();
  await deleteUser(server.pool, sale.client.user.id);
  await sale.scanLabel();
  await runRefundSweepAfter(HOLD_SECONDS);
  assert.equal(sale.getRefundedCents(), 0);
});

test('an order can be shipped again once its label is canceled', async () => {
  const sale = await buyOrderLabel();
  await sale.requestRefund();
  assert.equal((await buyLabel(sale.client, { order_id: sale.orderId })).status, 'ready');
});

test('a canceled label that is mailed anyway is its order’s label again', async () => {
  const sale = await buyOrderLabel();
  await sale.requestRefund();
  await sale.scanLabel();
  const { order } = (await sale.client.get(`/v1/orders/${sale.orderId}`)).body;
  assert.equal(order.label_id, sale.label.id);
});
