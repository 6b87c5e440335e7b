import assert from 'node:assert/strict';
import { afterEach, describe, test } from 'node:test';
import {
  answerConsent,
  claimStore,
  connectStore,
  fetchClaimCode,
  syncAwaitingOrders,
} from '../../../dev/storeFlow.js';
import { getShippingStep } from '../../../dev/stand-ins/ebay/sampleOrders.js';
import { encryptJson } from '../../../server/features/orders/encryption.js';
import { createEbayGateway } from '../../../server/gateways/ebay/index.js';
import { MINUTE_SECONDS } from '../../support/durations.js';
import { addOrders, createSeller, fetchOrder, fetchStores } from '../../support/orders.js';
import { setUpServer } from '../../support/setUpServer.js';

const server = await setUpServer();
const { ebay, faults } = server.standIns;
const SYNC_INTERVAL_SECONDS = 15 * MINUTE_SECONDS;

const openUrl = (url) => fetch(url, { redirect: 'manual' });
const claimCode = (client, code) => client.post('/v1/stores/ebay/claim', { code });

async function listNotifications({ user }) {
  const { rows } = await server.pool.query(
    'select title, path, mail_fallback from notifications where user_id = $1',
    [user.id],
  );
  return rows;
}

// The scheduled sync would otherwise visit the stores of every earlier test.
afterEach(() => server.pool.query('delete from store_connections'));

describe('connecting a store', () => {
  test('consent redirects to the app with a claim code', async () => {
    const response = await openUrl(await answerConsent(await server.signUp()));
    assert.equal(response.status, 302);
    assert.match(
      response.headers.get('Location'),
      /^parcelwren:\/\/stores\/connected\?code=[\w-]+$/,
    );
  });

  test('declining redirects to the app without a code', async () => {
    const response = await openUrl(
      await answerConsent(await server.signUp(), { consent: 'decline' }),
    );
    assert.equal(response.headers.get('Location'), 'parcelwren://stores/connected?error=declined');
  });

  test('the state is single use', async () => {
    const callbackUrl = await answerConsent(await server.signUp());
    await openUrl(callbackUrl);
    assert.equal((await openUrl(callbackUrl)).status, 400);
  });

  test('the state expires after 10 minutes', async () => {
    const callbackUrl = await answerConsent(await server.signUp());
    server.clock.advance(10 * MINUTE_SECONDS);
    assert.equal((await openUrl(callbackUrl)).status, 400);
  });

  test('a claim code is single use', async () => {
    const client = await server.signUp();
    const code = await fetchClaimCode(client);
    assert.equal((await claimCode(client, code)).status, 200);
    assert.equal((await claimCode(client, code)).status, 404);
  });

  test('a consent link sent to someone else connects nothing', async () => {
    const [sender, recipient] = await Promise.all([server.signUp(), server.signUp()]);
    const response = await claimCode(recipient, await fetchClaimCode(sender));
    assert.equal(response.status, 404);
    assert.deepEqual([await fetchStores(sender), await fetchStores(recipient)], [[], []]);
  });

  test('tokens are encrypted at rest', async () => {
    await createSeller(server);
    const { rows } = await server.pool.query('select tokens from store_connections');
    const decodedParts = rows[0].tokens.split('.').map((part) => Buffer.from(part, 'base64url'));
    assert.doesNotMatch([rows[0].tokens, ...decodedParts].join(), /v\^1\.1/);
  });

  test('a disconnected store and its orders are no longer listed', async () => {
    const { client, store } = await createSeller(server);
    await client.delete(`/v1/stores/${store.id}`);
    assert.deepEqual(await fetchStores(client), []);
    assert.deepEqual(await syncAwaitingOrders(client), []);
  });

  test('connecting a disconnected store again brings its open orders back', async () => {
    const { client, store } = await createSeller(server);
    server.clock.advance(SYNC_INTERVAL_SECONDS);
    await syncAwaitingOrders(client);
    await client.delete(`/v1/stores/${store.id}`);
    assert.equal((await connectStore(client, { username: store.username })).orders.length, 2);
  });

  test('a job deletes the unshipped orders of a disconnected store', async () => {
    const { client, store } = await createSeller(server);
    await client.delete(`/v1/stores/${store.id}`);
    await server.runJobs();
    const sql = 'select from orders where connection_id = $1';
    assert.equal((await server.pool.query(sql, [store.id])).rowCount, 0);
  });

  test('a store that is connected again before that job runs keeps its orders', async () => {
    const { client, store } = await createSeller(server);
    await client.delete(`/v1/stores/${store.id}`);
    await connectStore(client, { username: store.username });
    await server.runJobs();
    assert.equal((await client.get('/v1/orders')).body.orders.length, 2);
  });

  test('another user’s store and order are 404', async () => {
    const { store, orders } = await createSeller(server);
    const otherClient = await server.signUp();
    assert.equal((await otherClient.delete(`/v1/stores/${store.id}`)).status, 404);
    assert.equal((await otherClient.get(`/v1/orders/${orders[0].id}`)).status, 404);
  });

  test('without eBay settings the API says that eBay is not set up', async (testContext) => {
    const { gateways } = server.context;
    const configuredGateway = gateways.ebay;
    testContext.after(() => Object.assign(gateways, { ebay: configuredGateway }));
    gateways.ebay = createEbayGateway({ settings: {} });
    const client = await server.signUp();
    assert.equal((await client.get('/v1/stores')).body.ebay_configured, false);
    assert.equal(
      (await client.post('/v1/stores/ebay/connect')).body.error.code,
      'marketplace_not_configured',
    );
    assert.deepEqual(await syncAwaitingOrders(client), []);
  });
});

describe('access tokens', () => {
  test('an access token is refreshed once when it is two hours old', async () => {
    const { client } = await createSeller(server);
    server.clock.advance(120 * MINUTE_SECONDS);
    const callCount = faults.getCallCount('ebay', 'token');
    await syncAwaitingOrders(client);
    await syncAwaitingOrders(client);
    assert.equal(faults.getCallCount('ebay', 'token'), callCount + 1);
  });

  test('a refused access token is refreshed and the call repeated', async () => {
    const seller = await createSeller(server);
    ebay.revokeAccessTokens(seller.store.external_store_id);
    assert.equal((await addOrders(server, seller)).length, 1);
  });

  test('a revoked refresh token expires the connection until it is connected again', async () => {
    const { client, store } = await createSeller(server);
    await server.controls.post('/ebay-expire');
    assert.equal((await client.post('/v1/orders/sync')).body.stores[0].status, 'expired');
    const reconnectedStore = await claimStore(client, { username: store.username });
    assert.deepEqual([reconnectedStore.id, reconnectedStore.status], [store.id, 'active']);
  });

  test('a failing token endpoint does not expire the connection', async () => {
    const { client, store } = await createSeller(server);
    ebay.revokeAccessTokens(store.external_store_id);
    faults.add({ service: 'ebay', operation: 'token', mode: 'fail' });
    const [syncedStore] = (await client.post('/v1/orders/sync')).body.stores;
    assert.deepEqual([syncedStore.status, syncedStore.has_sync_failed], ['active', true]);
  });

  test('tokens encrypted with an earlier SECRET_KEY expire the connection', async () => {
    const { client } = await createSeller(server);
    const tokens = await encryptJson({ SECRET_KEY: 'an earlier secret key' }, {});
    await server.pool.query('update store_connections set tokens = $1', [tokens]);
    assert.equal((await client.post('/v1/orders/sync')).body.stores[0].status, 'expired');
  });
});

describe('syncing orders', () => {
  test('a new store has two orders awaiting shipment', async () => {
    const client = await server.signUp();
    await claimStore(client);
    const { orders } = (await client.post('/v1/orders/sync')).body;
    assert.deepEqual(
      orders.map((order) => order.status),
      ['awaiting', 'awaiting'],
    );
  });

  test('concurrent syncs store each order once', async () => {
    const client = await server.signUp();
    await claimStore(client);
    await Promise.all([1, 2, 3].map(() => client.post('/v1/orders/sync')));
    assert.equal((await client.get('/v1/orders')).body.orders.length, 2);
  });

  test('every page is synced, and listed by ship-by date', async () => {
    const seller = await createSeller(server);
    await addOrders(server, seller, { count: 203 });
    const listedIds = [];
    let query = 'status=awaiting';
    while (query) {
      const { orders, next_cursor } = (await seller.client.get(`/v1/orders?${query}`)).body;
      listedIds.push(...orders.map((order) => order.external_order_id));
      query = next_cursor && `status=awaiting&cursor=${next_cursor}`;
    }
    assert.deepEqual(
      listedIds,
      ebay.findSeller().orders.map((order) => order.orderId),
    );
  });

  test('a malformed cursor is invalid input', async () => {
    const client = await server.signUp();
    assert.equal((await client.get('/v1/orders?cursor=12_x')).status, 422);
  });

  test('a cancelled order is no longer listed', async () => {
    const { client, orders } = await createSeller(server);
    await server.controls.post('/ebay-cancel', { order_id: orders[0].external_order_id });
    const { body } = await client.post('/v1/orders/sync');
    assert.deepEqual(
      body.orders.map((order) => order.id),
      [orders[1].id],
    );
  });

  test('an order shipped elsewhere becomes shipped', async () => {
    const { client, orders } = await createSeller(server);
    await server.controls.post('/ebay-ship-elsewhere', { order_id: orders[0].external_order_id });
    await syncAwaitingOrders(client);
    const { body } = await client.get('/v1/orders?status=shipped');
    assert.deepEqual(
      body.orders.map((order) => order.id),
      [orders[0].id],
    );
  });

  test('an unpaid order appears once it is paid', async () => {
    const { client } = await createSeller(server);
    const [{ orderId }] = ebay.addOrders({ kind: 'unpaid' });
    assert.equal((await syncAwaitingOrders(client)).length, 2);
    ebay.updateOrder(orderId, (order) => Object.assign(order, { orderPaymentStatus: 'PAID' }));
    assert.equal((await syncAwaitingOrders(client)).length, 3);
  });

  for (const kind of ['malformed', 'pickup']) {
    test(`a ${kind} order is skipped and the next one is synced`, async () => {
      const { client } = await createSeller(server);
      await server.controls.post('/ebay-orders', { kind });
      await server.controls.post('/ebay-orders');
      assert.equal((await syncAwaitingOrders(client)).length, 3);
    });
  }

  test('an order that the database refuses is skipped and the next one is synced', async () => {
    const { client } = await createSeller(server);
    const [invalidOrder] = ebay.addOrders({ count: 2 });
    getShippingStep(invalidOrder).shipTo.contactAddress.countryCode = 'CustomCode';
    assert.equal((await syncAwaitingOrders(client)).length, 3);
  });

  test('a failing store does not stop another', async () => {
    const client = await server.signUp();
    await claimStore(client);
    await claimStore(client);
    faults.add({ service: 'ebay', operation: 'orders', mode: 'fail', times: 1 });
    const { orders, stores } = (await client.post('/v1/orders/sync')).body;
    assert.equal(orders.length, 2);
    assert.deepEqual(stores.map((store) => store.has_sync_failed).sort(), [false, true]);
  });

  test('orders placed during an outage arrive with the next successful sync', async () => {
    const { client } = await createSeller(server);
    ebay.addOrders({});
    faults.add({ service: 'ebay', operation: 'orders', mode: 'fail', times: 1 });
    await server.advanceClock(SYNC_INTERVAL_SECONDS);
    assert.equal((await syncAwaitingOrders(client)).length, 3);
  });

  test('fields that eBay later withholds keep their stored values', async () => {
    const { client, orders } = await createSeller(server);
    ebay.updateOrder(
      orders[0].external_order_id,
      (order) => delete getShippingStep(order).shipTo.email,
    );
    ebay.updateOrder(
      orders[1].external_order_id,
      (order) => delete getShippingStep(order).shipTo.contactAddress.addressLine1,
    );
    assert.deepEqual(await syncAwaitingOrders(client), orders);
  });

  test('a hub order has the domestic address, its routing code and the reference', async () => {
    const [order] = await addOrders(server, await createSeller(server), { kind: 'hub' });
    const { country, street2, company } = order.buyer_address;
    assert.deepEqual([country, street2], ['US', 'evtn:h7k2m9p']);
    assert.match(company, /^Reference #A\d+$/);
  });

  test('a customs item has the value of one unit and a description that USPS accepts', async () => {
    const seller = await createSeller(server);
    const [order] = await addOrders(server, seller, { kind: 'international', quantity: 3 });
    const [{ description, quantity, value_cents }] = (await fetchOrder(seller.client, order))
      .customs_items;
    assert.deepEqual([description, quantity, value_cents], ['Hand-thrown stoneware mug', 3, 2450]);
  });
});

describe('the scheduled sync', () => {
  const countAwaitingOrders = async (client) =>
    (await client.get('/v1/orders')).body.awaiting_count;

  test('runs every 15 minutes', async () => {
    const { client } = await createSeller(server);
    ebay.addOrders({});
    await server.advanceClock(14 * MINUTE_SECONDS);
    assert.equal(await countAwaitingOrders(client), 2);
    await server.advanceClock(MINUTE_SECONDS);
    assert.equal(await countAwaitingOrders(client), 3);
  });

  test('notifies of one new order with a link to it', async () => {
    const { client } = await createSeller(server);
    ebay.addOrders({});
    await server.advanceClock(SYNC_INTERVAL_SECONDS);
    const [order] = (await client.get('/v1/orders')).body.orders;
    assert.deepEqual(await listNotifications(client), [
      { title: 'New eBay order', path: `orders/${order.id}`, mail_fallback: false },
    ]);
  });

  test('notifies once of several new orders', async () => {
    const { client } = await createSeller(server);
    ebay.addOrders({ count: 3 });
    await server.advanceClock(SYNC_INTERVAL_SECONDS);
    await server.advanceClock(SYNC_INTERVAL_SECONDS);
    assert.deepEqual(await listNotifications(client), [
      { title: '3 new eBay orders', path: 'orders', mail_fallback: false },
    ]);
  });

  test('stops calling eBay once it reports that the quota is used up', async () => {
    const client = await server.signUp();
    const storeCount = 6;
    await Promise.all(Array.from({ length: storeCount }, () => claimStore(client)));
    faults.add({ service: 'ebay', operation: 'orders', mode: 'busy' });
    const callCount = faults.getCallCount('ebay', 'orders');
    await server.advanceClock(1);
    assert.ok(faults.getCallCount('ebay', 'orders') - callCount < storeCount);
  });
});
