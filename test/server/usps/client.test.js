import assert from 'node:assert/strict';
import { test } from 'node:test';
import times from 'lodash/times.js';
import { BOSTON_RECIPIENT } from '../../../dev/sampleShipments.js';
import { parseErrorResponse } from '../../../server/gateways/usps/errors.js';
import { setUpUsps } from '../../support/uspsHarness.js';

const usps = await setUpUsps();
const { clock, faults, standIn, createGateway } = usps;

function addFault(operation, mode, options) {
  faults.add({ service: 'usps', operation, mode, ...options });
}

/** Runs `action` and returns the last path segment of each request that it sent. */
async function listEndpoints(action) {
  const startIndex = usps.exchanges.length;
  await action();
  return usps.exchanges.slice(startIndex).map(({ request }) => request.path.split('/').at(-1));
}

async function createBusyGateway() {
  const gateway = createGateway();
  addFault('address', 'busy', { ms: 600_000, times: 1 });
  await assert.rejects(gateway.checkAddress(BOSTON_RECIPIENT), {
    kind: 'busy',
    retryAfterSeconds: 600,
  });
  return gateway;
}

test('concurrent calls share one access token and need no payment token', async () => {
  const gateway = createGateway();
  const endpoints = await listEndpoints(() =>
    Promise.all(times(2, () => gateway.checkAddress(BOSTON_RECIPIENT))),
  );
  assert.deepEqual(endpoints, ['token', 'address', 'address']);
});

test('a second purchase reuses both tokens', async () => {
  await usps.buyLabel();
  assert.deepEqual(await listEndpoints(usps.buyLabel), ['search', 'label']);
});

test('tokens are renewed before they expire', async () => {
  const gateway = createGateway();
  const purchase = await usps.preparePurchase();
  await gateway.purchaseLabel(purchase);
  clock.advance(8 * 3600 - 60);
  const endpoints = await listEndpoints(() => gateway.purchaseLabel(purchase));
  assert.deepEqual(endpoints, ['token', 'payment-authorization', 'label']);
});

test('a 401 renews both tokens and repeats the call', async () => {
  await usps.buyLabel();
  const purchase = await usps.preparePurchase();
  standIn.revokeTokens();
  const endpoints = await listEndpoints(() => usps.gateway.purchaseLabel(purchase));
  assert.deepEqual(endpoints, ['label', 'token', 'payment-authorization', 'label']);
});

test('wrong credentials are a rejection', async () => {
  const gateway = createGateway({ USPS_CLIENT_SECRET: 'wrong' });
  await assert.rejects(gateway.checkAddress(BOSTON_RECIPIENT), {
    kind: 'rejected',
    code: 'unauthorized',
  });
});

test('a failed token call is not cached', async () => {
  const gateway = createGateway();
  addFault('token', 'fail', { times: 1 });
  await assert.rejects(gateway.checkAddress(BOSTON_RECIPIENT), { kind: 'unknown' });
  assert.equal((await gateway.checkAddress(BOSTON_RECIPIENT)).outcome, 'deliverable');
});

test('calls are refused without being sent until Retry-After has passed', async () => {
  const gateway = await createBusyGateway();
  const endpoints = await listEndpoints(() =>
    assert.rejects(gateway.checkAddress(BOSTON_RECIPIENT), { kind: 'busy' }),
  );
  assert.deepEqual(endpoints, []);
});

test('calls resume after Retry-After', async () => {
  const gateway = await createBusyGateway();
  clock.advance(600);
  assert.equal((await gateway.checkAddress(BOSTON_RECIPIENT)).outcome, 'deliverable');
});

test('an exhausted address quota does not block purchases', async () => {
  const gateway = await createBusyGateway();
  await assert.doesNotReject(gateway.purchaseLabel(await usps.preparePurchase()));
});

test('a burst sends 12 calls at most, and a 429 stops those still queued', async () => {
  const gateway = createGateway();
  await gateway.checkAddress(BOSTON_RECIPIENT);
  addFault('address', 'busy', { ms: 600_000 });
  const endpoints = await listEndpoints(() =>
    Promise.allSettled(times(30, () => gateway.checkAddress(BOSTON_RECIPIENT))),
  );
  assert.equal(endpoints.length, 12);
});

test('an error message holds USPS codes but no USPS text', () => {
  const data = {
    error: { message: '24 Beacon St', errors: [{ code: '160138', detail: '24 Beacon St' }] },
  };
  const { message } = parseErrorResponse({ status: 400, data });
  assert.equal(message, 'usps responded with HTTP 400, error codes: 160138');
});

test('the fault format of the USPS API gateway is read', () => {
  const data = {
    fault: { faultstring: 'Invalid token', detail: { errorcode: 'oauth.v2.Invalid' } },
  };
  assert.match(parseErrorResponse({ status: 401, data }).message, /oauth\.v2\.Invalid/);
});

test('a 409 leaves the outcome unknown', () => {
  assert.equal(parseErrorResponse({ status: 409, data: '' }).kind, 'unknown');
});
