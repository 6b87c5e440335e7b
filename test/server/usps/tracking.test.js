import assert from 'node:assert/strict';
import { test } from 'node:test';
import uniqueId from 'lodash/uniqueId.js';
import { parseTracking } from '../../../server/gateways/usps/tracking.js';
import { setUpUsps } from '../../support/uspsHarness.js';

const { standIn, gateway, createGateway, exchanges } = await setUpUsps();
const SCAN_TIME = '2027-01-12T14:30:00.000Z';

function generateTrackingNumber() {
  return uniqueId().padStart(22, '92000000000000000000');
}

async function recordScan(scan) {
  const trackingNumber = generateTrackingNumber();
  await standIn.recordScan({ tracking_number: trackingNumber, ...scan });
  const { body, headers } = exchanges.at(-1).request;
  return { trackingNumber, webhook: { body, signature: headers['x-hmac'] } };
}

function parseEvents(events, statusCategory) {
  const trackingEvents = events.map((event) => ({ GMTTimestamp: SCAN_TIME, ...event }));
  return parseTracking([{ trackingNumber: '9200', statusCategory, trackingEvents }])[0].events;
}

const SCANS = [
  { status: 'in_transit' },
  { status: 'out_for_delivery' },
  { status: 'delivered' },
  { status: 'exception' },
  { status: 'exception', detail: 'returned' },
  { status: 'exception', detail: 'held_for_pickup' },
];

for (const scan of SCANS) {
  test(`a scan of type ${scan.detail ?? scan.status} is read back`, async () => {
    const { trackingNumber } = await recordScan(scan);
    const [{ events }] = await gateway.fetchTracking([trackingNumber]);
    assert.deepEqual(
      [events[0].status, events[0].statusDetail],
      [scan.status, scan.detail ?? null],
    );
  });
}

test('a pre-shipment event has no status', () => {
  const [event] = parseEvents([{ eventCode: 'GX' }], 'Pre-Shipment');
  assert.deepEqual([event.isPreShipment, event.status], [true, null]);
});

test('a number without a status has no events and does not fail the batch', async () => {
  const { trackingNumber } = await recordScan({ status: 'in_transit' });
  const results = await gateway.fetchTracking([generateTrackingNumber(), trackingNumber]);
  assert.deepEqual(
    results.map(({ events }) => events.length),
    [0, 1],
  );
});

test('a number with any other error is omitted', () => {
  const item = { trackingNumber: '9200', error: { errors: [{ code: '150010' }] } };
  assert.deepEqual(parseTracking([item]), []);
});

test('the status category classifies only the newest event', () => {
  const events = parseEvents(
    [{ eventCode: 'ZZ' }, { eventCode: 'OF' }, { eventCode: 'ZZ' }],
    'Delivered',
  );
  assert.deepEqual(
    events.map((event) => event.status),
    ['delivered', 'out_for_delivery', null],
  );
});

test('GMTTimestamp takes precedence over the local timestamp', () => {
  const [event] = parseEvents([{ eventTimestamp: '2027-01-12T09:30:00Z' }]);
  assert.equal(event.occurredAt.toISOString(), SCAN_TIME);
});

test('a local timestamp that ends in Z is corrected by GMTOffset', () => {
  const [event] = parseEvents([
    { GMTTimestamp: null, eventTimestamp: '2027-01-12T09:30:00Z', GMTOffset: '-5:00' },
  ]);
  assert.equal(event.occurredAt.toISOString(), SCAN_TIME);
});

test('an event without a readable time is omitted', () => {
  assert.deepEqual(parseEvents([{ GMTTimestamp: null }]), []);
});

test('HTML is removed from event text', () => {
  const [event] = parseEvents([
    { eventType: 'USPS<SUP>&reg;</SUP> picked up<br/>item &amp; left' },
  ]);
  assert.equal(event.description, 'USPS picked up item & left');
});

test('a subscription request is accepted', async () => {
  const subscription = {
    trackingNumber: generateTrackingNumber(),
    listenerUrl: 'http://127.0.0.1/v1/webhooks/usps',
  };
  await assert.doesNotReject(gateway.subscribeToTracking(subscription));
});

test('a signed webhook gives the same result as polling', async () => {
  const { trackingNumber, webhook } = await recordScan({ status: 'delivered' });
  const [expected] = await gateway.fetchTracking([trackingNumber]);
  assert.deepEqual(gateway.parseTrackingWebhook(webhook), expected);
});

for (const field of ['payload', 'timestamp']) {
  test(`a webhook with an altered ${field} is refused`, async () => {
    const { webhook } = await recordScan({ status: 'delivered' });
    webhook.body[field] += ' ';
    assert.equal(gateway.parseTrackingWebhook(webhook), null);
  });
}

test('a malformed webhook is refused without an exception', async () => {
  const { webhook } = await recordScan({ status: 'delivered' });
  for (const overrides of [
    { signature: undefined },
    { signature: 'short' },
    { body: null },
    { body: { payload: {} } },
  ]) {
    assert.equal(gateway.parseTrackingWebhook({ ...webhook, ...overrides }), null);
  }
});

test('every webhook is refused when no secret is configured', async () => {
  const { webhook } = await recordScan({ status: 'delivered' });
  assert.equal(
    createGateway({ USPS_WEBHOOK_SECRET: undefined }).parseTrackingWebhook(webhook),
    null,
  );
});
