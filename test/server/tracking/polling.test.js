import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { addDays } from '@parcelwren/rules/time';
import { insertLabel, releaseLabel } from '../../../server/features/labels/labelQueries.js';
import { startTracking } from '../../../server/features/tracking/lifecycle.js';
import { pollTracking } from '../../../server/features/tracking/polling.js';
import { getNextPollTime } from '../../../server/features/tracking/pollSchedule.js';
import { HOUR_SECONDS, MINUTE_SECONDS } from '../../support/durations.js';
import { setUpServer } from '../../support/setUpServer.js';
import { createTrackedLabel } from '../../support/tracking.js';

const CALLS_PER_HOUR = 2;

const server = await setUpServer({
  environment: { USPS_WEBHOOK_SECRET: '', USPS_TRACKING_CALLS_PER_HOUR: String(CALLS_PER_HOUR) },
});
const { usps } = server.context.gateways;
const { faults } = server.standIns;
const WITHOUT_WEBHOOK = { send_webhook: false };

beforeEach(() => server.pool.query('delete from tracking_polls; delete from tracking_calls'));

/** Tracks `labelCount` labels: one purchased, and copies of it that USPS does not know. */
async function trackLabels(labelCount) {
  const { client, label } = await createTrackedLabel(server);
  const now = server.clock.now();
  for (let index = 1; index < labelCount; index += 1) {
    const labelId = await insertLabel(server.pool, {
      userId: client.user.id,
      shipmentId: label.shipment_id,
      rateId: label.rate_id,
      costCents: label.cost_cents,
      discountCents: 0,
      now,
    });
    const trackingNumber = `${label.tracking_number}-${index}`;
    await releaseLabel(server.pool, { labelId, trackingNumber, pdf: Buffer.alloc(0) });
    await startTracking(server.pool, { labelId, now });
  }
}

/** Makes USPS answer for no number. Returns an array that collects the size of each call. */
function recordBatchSizes(testContext) {
  const batchSizes = [];
  testContext.mock.method(usps, 'fetchTracking', async (trackingNumbers) => {
    batchSizes.push(trackingNumbers.length);
    return [];
  });
  return batchSizes;
}

function getIntervalMinutes({ status = 'in_transit', ageDays, idleDays = ageDays }) {
  const now = new Date('2027-06-01T12:00:00Z');
  const label = {
    status,
    created_at: addDays(now, -ageDays),
    last_event_at: addDays(now, -idleDays),
  };
  const dueAt = getNextPollTime(label, now);
  return dueAt && (dueAt - now) / 60_000;
}

test('polling slows as a label ages', () => {
  const intervals = [0, 3, 10, 60].map((ageDays) => getIntervalMinutes({ ageDays }));
  assert.deepEqual(intervals, [60, 240, 720, 4320]);
});

test('a new event speeds up the polling of an old label', () => {
  assert.equal(getIntervalMinutes({ ageDays: 60, idleDays: 0 }), 60);
});

test('a label that is out for delivery is polled most often', () => {
  assert.equal(getIntervalMinutes({ status: 'out_for_delivery', ageDays: 3, idleDays: 0 }), 15);
});

test('polling stops after 120 days', () => {
  assert.equal(getIntervalMinutes({ ageDays: 120, idleDays: 0 }), null);
});

test('nothing is subscribed without USPS_WEBHOOK_SECRET', async () => {
  await createTrackedLabel(server);
  await server.runJobs();
  assert.equal(faults.getCallCount('usps', 'subscribe'), 0);
});

test('a poll finds a scan that no webhook reported', async () => {
  const { recordScan, fetchLabel } = await createTrackedLabel(server);
  await recordScan('out_for_delivery', WITHOUT_WEBHOOK);
  await server.advanceClock(HOUR_SECONDS);
  assert.equal((await fetchLabel()).status, 'out_for_delivery');
});

test('a poll leaves an unscanned label ready', async () => {
  const { fetchLabel } = await createTrackedLabel(server);
  await server.advanceClock(HOUR_SECONDS);
  assert.equal((await fetchLabel()).status, 'ready');
});

test('a label is still polled during its refund request', async () => {
  const { recordScan, requestRefund, fetchLabel } = await createTrackedLabel(server);
  await requestRefund();
  await recordScan('in_transit', WITHOUT_WEBHOOK);
  await server.advanceClock(HOUR_SECONDS);
  assert.equal((await fetchLabel()).refund.status, 'denied');
});

test('a delivered label is not polled again', async (testContext) => {
  const { recordScan } = await createTrackedLabel(server);
  await recordScan('delivered', WITHOUT_WEBHOOK);
  await server.advanceClock(HOUR_SECONDS);
  const batchSizes = recordBatchSizes(testContext);
  await server.advanceClock(24 * HOUR_SECONDS);
  assert.deepEqual(batchSizes, []);
});

test('a number that USPS does not answer waits for its usual interval', async (testContext) => {
  const batchSizes = recordBatchSizes(testContext);
  await trackLabels(1);
  await server.advanceClock(HOUR_SECONDS);
  await server.advanceClock(30 * MINUTE_SECONDS);
  assert.deepEqual(batchSizes, [1]);
});

test('due labels are polled 35 to a call', async (testContext) => {
  const batchSizes = recordBatchSizes(testContext);
  await trackLabels(40);
  await server.advanceClock(HOUR_SECONDS);
  assert.deepEqual(batchSizes, [35, 5]);
});

test('concurrent sweeps share one hourly quota', async (testContext) => {
  const batchSizes = recordBatchSizes(testContext);
  await trackLabels(150);
  server.clock.advance(HOUR_SECONDS);
  await Promise.all([1, 2, 3, 4].map(() => pollTracking(server.context)));
  await server.advanceClock(50 * MINUTE_SECONDS);
  assert.equal(batchSizes.length, CALLS_PER_HOUR);
});

test('the quota is available again after an hour', async (testContext) => {
  const batchSizes = recordBatchSizes(testContext);
  await trackLabels(150);
  await server.advanceClock(HOUR_SECONDS);
  await server.advanceClock(HOUR_SECONDS);
  assert.equal(batchSizes.length, 2 * CALLS_PER_HOUR);
});

test('a failed poll is retried after 10 minutes', async () => {
  const { recordScan, fetchLabel } = await createTrackedLabel(server);
  await recordScan('in_transit', WITHOUT_WEBHOOK);
  faults.add({ service: 'usps', operation: 'tracking', mode: 'fail' });
  await server.advanceClock(HOUR_SECONDS);
  faults.clear();
  await server.advanceClock(10 * MINUTE_SECONDS);
  assert.equal((await fetchLabel()).status, 'in_transit');
});

test('no call is made until Retry-After has passed', async (testContext) => {
  await trackLabels(1);
  faults.add({ service: 'usps', operation: 'tracking', mode: 'busy', ms: 30 * 60_000 });
  await server.advanceClock(HOUR_SECONDS);
  const batchSizes = recordBatchSizes(testContext);
  await server.advanceClock(20 * MINUTE_SECONDS);
  assert.deepEqual(batchSizes, []);
  await server.advanceClock(11 * MINUTE_SECONDS);
  assert.deepEqual(batchSizes, [1]);
});
