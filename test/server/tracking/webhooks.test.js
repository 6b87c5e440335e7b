import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_SECONDS } from '../../support/durations.js';
import { setUpServer } from '../../support/setUpServer.js';
import { createTrackedLabel } from '../../support/tracking.js';

const server = await setUpServer();
const { usps } = server.context.gateways;
const { faults } = server.standIns;

function postWebhook({ body, signature }) {
  return server.anonymous.post('/v1/webhooks/usps', body, signature && { 'X-HMAC': signature });
}

/** Returns the body and signature of the webhook that `sendWebhook` causes. */
async function captureWebhook(testContext, sendWebhook) {
  const { mock } = testContext.mock.method(usps, 'parseTrackingWebhook');
  await sendWebhook();
  return mock.calls[0].arguments[0];
}

async function countSubscriptionJobs() {
  const { rowCount } = await server.pool.query(
    `select from graphile_worker.jobs where task_identifier = 'subscribeToTracking'`,
  );
  return rowCount;
}

for (const status of ['in_transit', 'out_for_delivery', 'delivered', 'exception']) {
  test(`a webhook moves a label to ${status}`, async () => {
    const { recordScan, fetchLabel } = await createTrackedLabel(server);
    await recordScan(status);
    assert.equal((await fetchLabel()).status, status);
  });
}

for (const detail of ['returned', 'held_for_pickup']) {
  test(`${detail} is the detail of an exception`, async () => {
    const { recordScan, fetchLabel } = await createTrackedLabel(server);
    await recordScan('exception', { detail });
    const label = await fetchLabel();
    assert.deepEqual([label.status, label.status_detail], ['exception', detail]);
  });
}

test('an event is stored at its true instant', async () => {
  const { recordScan, fetchLabel } = await createTrackedLabel(server);
  await recordScan('in_transit', { occurred_at: '2027-01-05T23:30:00-08:00' });
  const scan = (await fetchLabel()).events.find((event) => event.status === 'in_transit');
  assert.equal(scan.occurred_at, '2027-01-06T07:30:00.000Z');
});

test('a pre-shipment event leaves the label refundable', async () => {
  const { recordScan, requestRefund } = await createTrackedLabel(server);
  await recordScan('ready');
  assert.equal((await requestRefund()).label.status, 'refund_requested');
});

test('a repeated webhook changes nothing', async (testContext) => {
  const { recordScan, fetchLabel } = await createTrackedLabel(server);
  const webhook = await captureWebhook(testContext, () => recordScan('in_transit'));
  await recordScan('out_for_delivery');
  const expectedLabel = await fetchLabel();
  assert.equal((await postWebhook(webhook)).status, 200);
  assert.deepEqual(await fetchLabel(), expectedLabel);
});

test('a late webhook is stored without moving the label backwards', async () => {
  const { recordScan, fetchLabel } = await createTrackedLabel(server);
  await recordScan('out_for_delivery');
  const labelBefore = await fetchLabel();
  await recordScan('in_transit', { occurred_at: '2020-01-01T00:00:00Z' });
  const label = await fetchLabel();
  assert.equal(label.events.length, labelBefore.events.length + 1);
  assert.equal(label.status, 'out_for_delivery');
  assert.equal(label.last_event_at, labelBefore.last_event_at);
});

test('concurrent webhooks end at delivered', async () => {
  const { recordScan, fetchLabel } = await createTrackedLabel(server);
  const statuses = ['in_transit', 'delivered', 'out_for_delivery', 'exception'];
  await Promise.all(statuses.map((status) => recordScan(status)));
  assert.equal((await fetchLabel()).status, 'delivered');
});

test('a webhook with a missing or wrong signature is a 401', async (testContext) => {
  const { recordScan } = await createTrackedLabel(server);
  const { body, signature } = await captureWebhook(testContext, () => recordScan('in_transit'));
  const invalidWebhooks = [
    { body },
    { body, signature: 'd3Jvbmc=' },
    { body: { ...body, payload: `${body.payload} ` }, signature },
    { body: { payload: 1 }, signature },
    { signature },
  ];
  for (const webhook of invalidWebhooks) {
    assert.equal((await postWebhook(webhook)).status, 401);
  }
});

test('a webhook for a deleted label is accepted', async (testContext) => {
  const { label, recordScan } = await createTrackedLabel(server);
  const webhook = await captureWebhook(testContext, () => recordScan('in_transit'));
  await server.pool.query('delete from labels where id = $1', [label.id]);
  assert.equal((await postWebhook(webhook)).status, 200);
});

test('a new label is subscribed with our listener URL', async (testContext) => {
  await server.runJobs();
  const { mock } = testContext.mock.method(usps, 'subscribeToTracking');
  const { label } = await createTrackedLabel(server);
  await server.runJobs();
  assert.deepEqual(mock.calls[0].arguments, [
    { trackingNumber: label.tracking_number, listenerUrl: `${server.url}/v1/webhooks/usps` },
  ]);
});

for (const [mode, expectedJobCount, title] of [
  ['reject', 0, 'a refused subscription is not retried'],
  ['fail', 1, 'a failed subscription stays queued for a retry'],
]) {
  test(title, async () => {
    await server.runJobs();
    faults.add({ service: 'usps', operation: 'subscribe', mode });
    await createTrackedLabel(server);
    await server.runJobs();
    assert.equal(await countSubscriptionJobs(), expectedJobCount);
  });
}

test('a scan during a refund request denies the refund', async () => {
  const { recordScan, requestRefund, fetchLabel } = await createTrackedLabel(server);
  await requestRefund();
  await recordScan('in_transit');
  const label = await fetchLabel();
  assert.deepEqual(
    [label.status, label.status_detail, label.refund.status],
    ['in_transit', 'refund_denied', 'denied'],
  );
});

test('the user is told of the denial once, whatever their preferences', async () => {
  const { client, recordScan, requestRefund, collectMail } = await createTrackedLabel(server);
  await client.patch('/v1/account', { notify_delivery: false, notify_exception: false });
  await requestRefund();
  await recordScan('in_transit');
  await recordScan('delivered');
  const subjects = (await collectMail()).map((message) => message.subject);
  assert.deepEqual(subjects, ['Refund denied']);
});

test('a denied refund pays nothing after the hold', async () => {
  const { recordScan, requestRefund } = await createTrackedLabel(server);
  await requestRefund();
  await recordScan('in_transit');
  await server.advanceClock(15 * DAY_SECONDS);
  const { payments } = (await server.controls.get('/ledger')).body;
  assert.equal(payments.at(-1).amount_refunded, 0);
});

test('a scan leaves a refunded label refunded', async () => {
  const { recordScan, requestRefund, fetchLabel } = await createTrackedLabel(server);
  await requestRefund();
  await server.advanceClock(15 * DAY_SECONDS);
  await recordScan('in_transit');
  assert.equal((await fetchLabel()).status, 'refunded');
});
