import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RATE_LIFETIME_MINUTES } from '@parcelwren/rules/shipment';
import times from 'lodash/times.js';
import { requireSuccess } from '../../../dev/apiClient.js';
import { quoteShipment } from '../../../dev/purchaseFlow.js';
import {
  BOSTON_RECIPIENT,
  buildShipment,
  TORONTO_RECIPIENT,
} from '../../../dev/sampleShipments.js';
import { setUpServer } from '../../support/setUpServer.js';
import { MILITARY_RECIPIENT } from '../../support/uspsSamples.js';

const server = await setUpServer();
const client = await server.signUp();
const { faults } = server.standIns;

async function countCalls(operation, action) {
  const initialCount = faults.getCallCount('usps', operation);
  await action();
  return faults.getCallCount('usps', operation) - initialCount;
}

async function checkAddress(overrides) {
  return requireSuccess(
    await client.post('/v1/addresses/check', { ...BOSTON_RECIPIENT, ...overrides }),
  );
}

/** Each test uses a weight of its own, so that it starts with a cache miss. */
function postShipment(weightOz) {
  return client.post('/v1/shipments', buildShipment({ weight_oz: weightOz }));
}

test('the same parcel to another recipient in the ZIP Code costs no carrier call', async () => {
  await postShipment(21);
  const to = { ...BOSTON_RECIPIENT, name: 'Ana Silva', street1: '1 Park St' };
  assert.equal(await countCalls('rates', () => quoteShipment(client, { to, weight_oz: 21 })), 0);
});

test('concurrent identical quotes share one carrier call', async () => {
  assert.equal(await countCalls('rates', () => Promise.all(times(5, () => postShipment(22)))), 1);
});

test('a quote is priced again once its rates have expired', async () => {
  await postShipment(23);
  server.clock.advance(RATE_LIFETIME_MINUTES * 60);
  assert.equal(await countCalls('rates', () => postShipment(23)), 1);
});

test('a busy carrier is reported with the time to wait', async (testContext) => {
  testContext.after(() => server.clock.advance(300));
  faults.add({ service: 'usps', operation: 'rates', mode: 'busy', ms: 300_000 });
  const { status, headers, body } = await postShipment(24);
  assert.deepEqual(
    [status, headers.get('Retry-After'), body.error.code],
    [503, '300', 'carrier_busy'],
  );
  assert.match(body.error.message, /5 minutes/);
});

test('a carrier failure is not cached', async () => {
  faults.add({ service: 'usps', operation: 'rates', mode: 'fail', times: 1 });
  assert.equal((await postShipment(25)).body.error.code, 'carrier_unavailable');
  assert.equal((await postShipment(25)).body.rates.length, 3);
});

const OUTCOME_CASES = [
  ['deliverable', { street1: '24 Beacon St' }],
  ['deliverable', { street1: '12 North St' }],
  ['deliverable', { street1: 'P.O. Box 7' }],
  ['deliverable', MILITARY_RECIPIENT],
  ['not_found', { street1: '1 Nowhere Rd' }],
  ['not_found', { street1: 'Beacon St' }],
  ['ambiguous', { street1: '1 Ambiguous Ave' }],
  ['unit_missing', { street1: '1 Highrise Ave' }],
  ['unit_unknown', { street1: '2 Highrise Ave', street2: 'Apt 9999' }],
  ['unchecked', TORONTO_RECIPIENT],
];

for (const [outcome, address] of OUTCOME_CASES) {
  test(`the address check of ${address.street1} is ${outcome}`, async () => {
    assert.deepEqual(await checkAddress(address), {
      outcome,
      corrected_address: null,
      changed_fields: [],
    });
  });
}

const CORRECTION_CASES = [
  { field: 'street1', typed: '9 West Cedar Street', expected: /^9 W CEDAR ST$/ },
  { field: 'street2', typed: 'Apartment 4', expected: /^APT 4$/ },
  { field: 'city', typed: 'Bostn', expected: /^BOSTON$/ },
  { field: 'postal_code', typed: '78701', expected: /^021\d\d-\d{4}$/ },
];

for (const { field, typed, expected } of CORRECTION_CASES) {
  test(`the address check corrects ${field} "${typed}"`, async () => {
    const { corrected_address, changed_fields } = await checkAddress({ [field]: typed });
    assert.deepEqual(changed_fields, [field]);
    assert.match(corrected_address[field], expected);
  });
}

test('checking an address again in another letter case costs no carrier call', async () => {
  await checkAddress({ street1: '30 Beacon St' });
  assert.equal(await countCalls('address', () => checkAddress({ street1: '30 BEACON ST.' })), 0);
});

test('checking an accepted correction costs no carrier call', async () => {
  const { corrected_address } = await checkAddress({ street1: '31 Beacon Street' });
  assert.equal(await countCalls('address', () => checkAddress(corrected_address)), 0);
});

test('a deliverable address is stored as verified', async () => {
  const to = { ...BOSTON_RECIPIENT, street1: '32 Beacon St' };
  await checkAddress(to);
  assert.equal((await quoteShipment(client, { to })).shipment.to.verified, true);
});

test('an address kept despite a correction is stored as unverified', async () => {
  const to = { ...BOSTON_RECIPIENT, city: 'Beacon Hill' };
  await checkAddress(to);
  assert.equal((await quoteShipment(client, { to })).shipment.to.verified, false);
});
