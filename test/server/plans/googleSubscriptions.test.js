import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applySubscriptionEvent } from '../../../dev/subscriptionFlow.js';
import { DAY_SECONDS, HOUR_SECONDS } from '../../support/durations.js';
import { setUpServer } from '../../support/setUpServer.js';
import { fetchPlanStatus, signUpSubscriber } from '../../support/subscriptions.js';

const server = await setUpServer();
const { controls } = server;
const { faults, storeBilling } = server.standIns;

function signUpGoogleSubscriber(options) {
  return signUpSubscriber(server, { store: 'google', ...options });
}

/** Buys at the store without telling our server. `changes` edits the store's record. */
async function buyAtStore(client, changes) {
  const { body } = await controls.post('/subscriptions', {
    user_id: client.user.id,
    store: 'google',
  });
  Object.assign(storeBilling.findSubscription(client.user.id), changes);
  return body;
}

function isAcknowledged(client) {
  return storeBilling.findSubscription(client.user.id).isAcknowledged === true;
}

test('a purchase token grants Plus', async () => {
  assert.deepEqual(await fetchPlanStatus(await signUpGoogleSubscriber()), {
    plan: 'plus',
    state: 'active',
  });
});

test('a token that Google does not know is a 422', async () => {
  const client = await server.signUp();
  const { status, body } = await client.post('/v1/subscription', {
    store: 'google',
    receipt: 'unknown',
  });
  assert.deepEqual([status, body.error.code], [422, 'invalid_receipt']);
});

test('a token with path characters is never sent to Google', async () => {
  const client = await signUpGoogleSubscriber();
  const receipt = `other/../${client.purchase.receipt}`;
  assert.equal((await client.post('/v1/subscription', { store: 'google', receipt })).status, 422);
});

test('a token of another product is a 422', async () => {
  const client = await server.signUp();
  const purchase = await buyAtStore(client, { productId: 'stickers' });
  assert.equal((await client.post('/v1/subscription', purchase)).status, 422);
});

test('an outage at Google is a 503, not an invalid receipt', async () => {
  const client = await server.signUp();
  faults.add({ service: 'store-billing', operation: 'read', mode: 'fail' });
  assert.equal((await client.post('/v1/subscription', await buyAtStore(client))).status, 503);
});

test('one token cannot serve two accounts', async () => {
  const [owner, claimant] = [await signUpGoogleSubscriber(), await server.signUp()];
  assert.equal((await claimant.post('/v1/subscription', owner.purchase)).status, 409);
});

test('a license tester gets Plus without the discount', async () => {
  const client = await signUpGoogleSubscriber({ environment: 'sandbox' });
  const { plan, discount } = (await client.get('/v1/plan')).body;
  assert.deepEqual([plan, discount.is_active], ['plus', false]);
});

test('a failed acknowledgement is retried', async () => {
  const client = await signUpGoogleSubscriber();
  faults.add({ service: 'store-billing', operation: 'acknowledge', mode: 'fail' });
  await server.runJobs();
  assert.equal(isAcknowledged(client), false);
  faults.clear();
  await server.runJobs();
  assert.equal(isAcknowledged(client), true);
});

test('an acknowledgement whose reply was lost is not repeated', async () => {
  await signUpGoogleSubscriber();
  faults.add({ service: 'store-billing', operation: 'acknowledge', mode: 'lose-reply' });
  await server.runJobs();
  const callCount = faults.getCallCount('store-billing', 'acknowledge');
  await server.runJobs();
  assert.equal(faults.getCallCount('store-billing', 'acknowledge'), callCount);
});

test('a pending purchase grants nothing', async () => {
  const client = await server.signUp();
  await client.post('/v1/subscription', await buyAtStore(client, { status: 'pending' }));
  assert.deepEqual(await fetchPlanStatus(client), { plan: 'free', state: 'pending' });
});

test('a pending purchase is acknowledged within an hour of its payment', async () => {
  const client = await server.signUp();
  await client.post('/v1/subscription', await buyAtStore(client, { status: 'pending' }));
  await applySubscriptionEvent(client, controls, 'approve');
  await server.advanceClock(HOUR_SECONDS);
  await server.runJobs();
  assert.equal(isAcknowledged(client), true);
});

for (const [event, expected] of [
  ['cancel', { plan: 'plus', state: 'cancelled' }],
  ['grace', { plan: 'plus', state: 'grace_period' }],
  ['hold', { plan: 'free', state: 'billing_retry' }],
  ['refund', { plan: 'free', state: 'expired' }],
]) {
  test(`the daily read after ${event} gives plan=${expected.plan}, state=${expected.state}`, async () => {
    const client = await signUpGoogleSubscriber();
    await applySubscriptionEvent(client, controls, event);
    await server.advanceClock(DAY_SECONDS);
    assert.deepEqual(await fetchPlanStatus(client), expected);
  });
}

test('a renewal is read when the paid period ends', async () => {
  const client = await signUpGoogleSubscriber({ days: 0.5 });
  await applySubscriptionEvent(client, controls, 'renew');
  await server.advanceClock(12 * HOUR_SECONDS);
  assert.equal((await fetchPlanStatus(client)).plan, 'plus');
});

test('a scheduled read that failed is repeated', async () => {
  const client = await signUpGoogleSubscriber({ days: 0.5 });
  await applySubscriptionEvent(client, controls, 'renew');
  faults.add({ service: 'store-billing', operation: 'read', mode: 'fail' });
  await server.advanceClock(12 * HOUR_SECONDS);
  faults.clear();
  await server.advanceClock(HOUR_SECONDS);
  assert.equal((await fetchPlanStatus(client)).plan, 'plus');
});

test('a replaced token grants nothing, even when it is sent again', async () => {
  const [previousOwner, buyer] = [await signUpGoogleSubscriber(), await server.signUp()];
  const replacedId = previousOwner.purchase.receipt;
  await buyer.post('/v1/subscription', await buyAtStore(buyer, { replacedId }));
  const { body } = await previousOwner.post('/v1/subscription', previousOwner.purchase);
  assert.equal(body.user.plan, 'free');
});

test('a pending replacement leaves the paid subscription in force', async () => {
  const client = await signUpGoogleSubscriber();
  const changes = { replacedId: client.purchase.receipt, status: 'pending' };
  await client.post('/v1/subscription', await buyAtStore(client, changes));
  assert.deepEqual(await fetchPlanStatus(client), { plan: 'plus', state: 'active' });
});

test('tokens that Google no longer keeps are not read again', async () => {
  await signUpGoogleSubscriber();
  await server.advanceClock(365 * DAY_SECONDS);
  const callCount = faults.getCallCount('store-billing', 'read');
  await server.advanceClock(DAY_SECONDS);
  assert.equal(faults.getCallCount('store-billing', 'read'), callCount);
});
