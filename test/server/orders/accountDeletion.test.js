import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { requireSuccess } from '../../../dev/apiClient.js';
import {
  completePurchase,
  confirmPayment,
  createPurchase,
  quoteShipment,
} from '../../../dev/purchaseFlow.js';
import { getShippingStep } from '../../../dev/stand-ins/ebay/sampleOrders.js';
import { syncAwaitingOrders } from '../../../dev/storeFlow.js';
import {
  buildOrderShipment,
  createSeller,
  fetchOrder,
  fetchStores,
  shipOrder,
} from '../../support/orders.js';
import { setUpServer } from '../../support/setUpServer.js';
import { listTablesContaining } from '../../support/tableSearch.js';

const server = await setUpServer();
const { ebay, faults } = server.standIns;
const NOTICE_PATH = '/v1/webhooks/ebay';

/** An order whose buyer has `surname` in both name and street. */
async function createOrderForBuyer(surname) {
  const seller = await createSeller(server);
  ebay.updateOrder(seller.orders[0].external_order_id, (order) => {
    const { shipTo } = getShippingStep(order);
    shipTo.fullName = `Ada ${surname}`;
    shipTo.contactAddress.addressLine1 = `12 ${surname} St`;
  });
  const [order] = await syncAwaitingOrders(seller.client);
  return { ...seller, order };
}

async function deleteBuyer(order) {
  await ebay.sendDeletionNotice({ username: order.buyer_username });
  await server.runJobs();
}

test('the challenge is answered with the hash of code, token and endpoint', async () => {
  const { EBAY_VERIFICATION_TOKEN, PUBLIC_URL } = server.environment;
  const expectedHash = createHash('sha256')
    .update(`abc123${EBAY_VERIFICATION_TOKEN}${PUBLIC_URL}${NOTICE_PATH}`)
    .digest('hex');
  const { body } = await server.anonymous.get(`${NOTICE_PATH}?challenge_code=abc123`);
  assert.deepEqual(body, { challengeResponse: expectedHash });
});

test('a notice is answered with 503 while its key cannot be fetched', async () => {
  await server.pool.query('delete from reply_cache');
  faults.add({ service: 'ebay', operation: 'public-key', mode: 'fail' });
  assert.equal((await ebay.sendDeletionNotice({ username: 'unknown' })).status, 503);
});

test('a notice for an unknown account is acknowledged', async () => {
  assert.equal((await ebay.sendDeletionNotice({ username: 'unknown' })).status, 200);
});

test('a notice whose body was changed is refused and erases nothing', async () => {
  const { client, store } = await createSeller(server);
  const { body, headers } = ebay.buildDeletionNotice({ username: 'unknown' });
  body.notification.data.userId = store.external_store_id;
  assert.equal((await server.anonymous.post(NOTICE_PATH, body, headers)).status, 412);
  assert.equal((await fetchStores(client)).length, 1);
});

test('a notice without a signature is refused', async () => {
  const { body } = ebay.buildDeletionNotice({ username: 'unknown' });
  assert.equal((await server.anonymous.post(NOTICE_PATH, body)).status, 412);
});

test('a seller’s notice erases the store and its orders', async () => {
  const { client, store, orders } = await createSeller(server);
  await shipOrder(client, orders[0]);
  await ebay.sendDeletionNotice({ username: store.username, userId: store.external_store_id });
  for (const text of [
    store.external_store_id,
    store.username,
    ...orders.map((order) => order.external_order_id),
  ]) {
    assert.deepEqual(await listTablesContaining(server.pool, text), []);
  }
});

test('a buyer’s notice erases every copy of the name and street, and a sync restores none', async () => {
  const { client, order } = await createOrderForBuyer('Quillfeather');
  await quoteShipment(client, buildOrderShipment(order));
  requireSuccess(await client.post('/v1/recipients', order.buyer_address));
  const label = await shipOrder(client, order);
  await server.controls.post('/tracking', {
    tracking_number: label.tracking_number,
    status: 'delivered',
  });
  await deleteBuyer(order);
  await syncAwaitingOrders(client);
  assert.deepEqual(await listTablesContaining(server.pool, 'Quillfeather'), []);
});

test('an erased buyer’s label keeps its cost and loses its PDF', async () => {
  const { client, orders } = await createSeller(server);
  const label = await shipOrder(client, orders[0]);
  await deleteBuyer(orders[0]);
  assert.equal(
    (await client.get(`/v1/labels/${label.id}`)).body.label.cost_cents,
    label.cost_cents,
  );
  assert.equal((await client.get(`/v1/labels/${label.id}/pdf`)).status, 409);
});

test('a buyer’s notice leaves other buyers’ orders unchanged', async () => {
  const { client, orders } = await createSeller(server);
  await deleteBuyer(orders[0]);
  assert.deepEqual(await fetchOrder(client, orders[1]), orders[1]);
});

test('erasure waits for a purchase in progress', async () => {
  const { client, order } = await createOrderForBuyer('Marrowgate');
  const { rates } = await quoteShipment(client, buildOrderShipment(order));
  const { purchase, payment } = requireSuccess(await createPurchase(client, [rates[0].id]));
  await deleteBuyer(order);
  await confirmPayment(payment);
  assert.equal((await completePurchase(client, purchase.id)).status, 'succeeded');
  await server.runJobs();
  assert.deepEqual(await listTablesContaining(server.pool, 'Marrowgate'), []);
});
