import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { decodeJwt } from 'jose';
import { signPayload } from '../../../dev/stand-ins/store-billing/appStore.js';
import { getAccessExpiry } from '../../../dev/stand-ins/store-billing/subscriptions.js';
import { applySubscriptionEvent, subscribeToPlus } from '../../../dev/subscriptionFlow.js';
import { deleteUser } from '../../../server/features/accounts/userQueries.js';
import { DAY_SECONDS } from '../../support/durations.js';
import { assertProperty } from '../../support/properties.js';
import { setUpServer } from '../../support/setUpServer.js';
import { fetchPlanStatus, signUpSubscriber } from '../../support/subscriptions.js';

const server = await setUpServer();
const { controls } = server;
const { appleChain, findSubscription } = server.standIns.storeBilling;

async function buyAtStore(client) {
  return (await controls.post('/subscriptions', { user_id: client.user.id, days: 30 })).body;
}

/** Applies `event` at the store and returns the notification without sending it. */
async function withholdNotification(client, event) {
  const body = { user_id: client.user.id, event, notification: 'withhold' };
  return (await controls.post('/subscription-events', body)).body;
}

function sendNotification(notification) {
  return server.anonymous.post('/v1/webhooks/apple', notification);
}

async function reviseReceipt({ receipt }, changes) {
  const transaction = { ...decodeJwt(receipt), ...changes };
  return { store: 'apple', receipt: await signPayload(transaction, appleChain) };
}

test('a receipt grants Plus until the expiry that the store signed', async () => {
  const client = await server.signUp();
  const purchase = await buyAtStore(client);
  const response = await client.post('/v1/subscription', {
    ...purchase,
    plan_expires_at: '2099-01-01',
  });
  assert.equal(response.body.user.plan, 'plus');
  assert.equal(
    Date.parse(response.body.user.plan_expires_at),
    decodeJwt(purchase.receipt).expiresDate,
  );
});

test('an unsigned receipt is a 422', async () => {
  const client = await server.signUp();
  const { status, body } = await client.post('/v1/subscription', {
    store: 'apple',
    receipt: 'a.b.c',
  });
  assert.deepEqual([status, body.error.code], [422, 'invalid_receipt']);
});

test('an unsigned notification is a 401', async () => {
  assert.equal((await sendNotification({ signedPayload: 'a.b.c' })).status, 401);
});

for (const [events, expected] of [
  [['renew'], { plan: 'plus', state: 'active' }],
  [['cancel'], { plan: 'plus', state: 'cancelled' }],
  [['grace'], { plan: 'plus', state: 'grace_period' }],
  [['grace', 'hold'], { plan: 'free', state: 'billing_retry' }],
  [['hold', 'renew'], { plan: 'plus', state: 'active' }],
  [['lapse'], { plan: 'free', state: 'expired' }],
  [['refund'], { plan: 'free', state: 'refunded' }],
  [['renew', 'refund'], { plan: 'free', state: 'refunded' }],
  [['renew', 'refund_first_period'], { plan: 'plus', state: 'active' }],
  [['grace', 'refund_first_period'], { plan: 'free', state: 'refunded' }],
]) {
  test(`${events.join(' then ')} gives plan=${expected.plan}, state=${expected.state}`, async () => {
    const client = await signUpSubscriber(server);
    for (const event of events) {
      await applySubscriptionEvent(client, controls, event);
    }
    assert.deepEqual(await fetchPlanStatus(client), expected);
  });
}

test('a notification grants Plus when the app never reported the purchase', async () => {
  const client = await server.signUp();
  await buyAtStore(client);
  await applySubscriptionEvent(client, controls, 'approve');
  assert.equal((await fetchPlanStatus(client)).plan, 'plus');
});

test('a receipt saved before its refund grants nothing', async () => {
  const client = await signUpSubscriber(server);
  await applySubscriptionEvent(client, controls, 'refund');
  assert.equal((await client.post('/v1/subscription', client.purchase)).body.user.plan, 'free');
});

test('a newer receipt supersedes a billing failure whose recovery notification was lost', async () => {
  const client = await signUpSubscriber(server);
  await applySubscriptionEvent(client, controls, 'hold');
  const { signedPayload } = await withholdNotification(client, 'renew');
  const receipt = decodeJwt(signedPayload).data.signedTransactionInfo;
  await client.post('/v1/subscription', { store: 'apple', receipt });
  assert.deepEqual(await fetchPlanStatus(client), { plan: 'plus', state: 'active' });
});

test('a receipt that names another user is refused', async () => {
  const [buyer, claimant] = [await server.signUp(), await server.signUp()];
  const { status, body } = await claimant.post('/v1/subscription', await buyAtStore(buyer));
  assert.deepEqual([status, body.error.code], [409, 'owned_by_another_account']);
  assert.equal((await fetchPlanStatus(claimant)).plan, 'free');
});

test('appAccountToken is compared without regard to case', async () => {
  const [buyer, claimant] = [await server.signUp(), await server.signUp()];
  const appAccountToken = buyer.user.id.toUpperCase();
  const purchase = await reviseReceipt(await buyAtStore(buyer), { appAccountToken });
  assert.equal((await claimant.post('/v1/subscription', purchase)).status, 409);
});

test('a receipt that names nobody goes to one of two concurrent claimants', async () => {
  const clients = [await server.signUp(), await server.signUp()];
  const purchase = await reviseReceipt(await buyAtStore(clients[0]), {
    appAccountToken: undefined,
  });
  const responses = await Promise.all(
    clients.map((client) => client.post('/v1/subscription', purchase)),
  );
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});

test('a subscription moves to the user who paid for its latest period', async () => {
  const [previousOwner, buyer] = [await signUpSubscriber(server), await server.signUp()];
  findSubscription(previousOwner.user.id).userId = buyer.user.id;
  await applySubscriptionEvent(buyer, controls, 'renew');
  assert.equal((await fetchPlanStatus(buyer)).plan, 'plus');
  assert.equal((await fetchPlanStatus(previousOwner)).plan, 'free');
});

test('a new account restores the subscription of a deleted account', async () => {
  const [deleted, client] = [await signUpSubscriber(server), await server.signUp()];
  await deleteUser(server.pool, deleted.user.id);
  assert.equal((await client.post('/v1/subscription', deleted.purchase)).body.user.plan, 'plus');
});

test('an active subscription is described in preference to an expired one', async () => {
  const client = await signUpSubscriber(server);
  await applySubscriptionEvent(client, controls, 'lapse');
  await subscribeToPlus(client, controls, { product_id: 'plus_yearly', days: 365 });
  assert.equal((await client.get('/v1/plan')).body.subscription.product_id, 'plus_yearly');
});

test('every order of the same notifications, with repeats, gives the plan at the store', async () => {
  const statesByLastEvent = {
    renew: 'active',
    grace: 'grace_period',
    hold: 'billing_retry',
    lapse: 'expired',
  };
  const earlierEvents = fc.array(
    fc.constantFrom('renew', 'cancel', 'grace', 'hold', 'lapse', 'refund'),
    { maxLength: 3 },
  );
  const lastEvents = fc.constantFrom(...Object.keys(statesByLastEvent));

  await assertProperty(
    fc.asyncProperty(
      earlierEvents,
      lastEvents,
      fc.gen(),
      async (events, lastEvent, generateValue) => {
        const client = await server.signUp();
        await buyAtStore(client);
        const notifications = [];
        for (const event of [...events, 'renew', lastEvent]) {
          notifications.push(await withholdNotification(client, event));
        }
        const deliveries = [...notifications, ...generateValue(fc.subarray, notifications)];
        const shuffled = generateValue(fc.shuffledSubarray, deliveries, {
          minLength: deliveries.length,
        });
        for (const notification of shuffled) {
          await sendNotification(notification);
        }

        const { subscription } = (await client.get('/v1/plan')).body;
        assert.equal(subscription.state, statesByLastEvent[lastEvent]);
        assert.deepEqual(
          new Date(subscription.expires_at),
          getAccessExpiry(findSubscription(client.user.id)),
        );
      },
    ),
    { numRuns: 20 },
  );
});

test('Plus ends at its expiry when no notification arrives', async () => {
  const client = await signUpSubscriber(server, { days: 1 });
  server.clock.advance(DAY_SECONDS);
  assert.deepEqual(await fetchPlanStatus(client), { plan: 'free', state: 'expired' });
});
