import assert from 'node:assert/strict';
import { test } from 'node:test';
import sumBy from 'lodash/sumBy.js';
import { requireSuccess } from '../../../dev/apiClient.js';
import { buyRates } from '../../../dev/purchaseFlow.js';
import { connectStore } from '../../../dev/storeFlow.js';
import { subscribeToPlus } from '../../../dev/subscriptionFlow.js';
import { addOrders, createSeller, quoteBatch, shipOrder, SMALL_BOX } from '../../support/orders.js';
import { setUpServer } from '../../support/setUpServer.js';

const MAX_QUOTE_COUNT = 10;
const MONTHLY_CAP_CENTS = 100;
const server = await setUpServer({
  environment: { PLUS_MONTHLY_CAP_CENTS: String(MONTHLY_CAP_CENTS) },
  rateLimits: { quotes: { maxRequests: MAX_QUOTE_COUNT, windowSeconds: 3600 } },
});
const { faults, getLedger } = server.standIns;

async function quoteRows(client, orders, choice = { package: SMALL_BOX }) {
  return requireSuccess(await quoteBatch(client, orders, choice)).rows;
}

function buyRows(client, rows) {
  return buyRates(
    client,
    rows.map((row) => row.rate.id),
  );
}

async function createSellerWithOrders(orderCount) {
  const seller = await createSeller(server);
  const addedOrders = await addOrders(server, seller, { count: orderCount - seller.orders.length });
  return { ...seller, orders: [...seller.orders, ...addedOrders] };
}

test('a batch is one charge of the quoted total, with labels in the list’s order', async () => {
  const { client, orders } = await createSellerWithOrders(4);
  const { body } = await quoteBatch(client, orders.toReversed(), { package: SMALL_BOX });
  const { labels } = await buyRows(client, body.rows);
  assert.deepEqual(
    labels.map((label) => label.shipment.order_id),
    orders.toReversed().map((order) => order.id),
  );
  assert.equal(getLedger().payments.at(-1).amount_received, body.total_cents);
});

test('a batch with one refused label charges exactly for the rest', async () => {
  const { client, orders } = await createSellerWithOrders(4);
  const rows = await quoteRows(client, orders);
  faults.add({ service: 'usps', operation: 'label', mode: 'reject', times: 1 });
  const { items } = await buyRows(client, rows);
  const boughtRows = rows.filter((row, index) => items[index].status === 'succeeded');
  assert.equal(boughtRows.length, 3);
  assert.equal(getLedger().payments.at(-1).amount_received, sumBy(boughtRows, 'rate.amount_cents'));
});

test('a refused row can be tried again', async () => {
  const { client, orders } = await createSeller(server);
  faults.add({ service: 'usps', operation: 'label', mode: 'reject', times: 1 });
  const { items } = await buyRows(client, await quoteRows(client, orders));
  const failedOrders = orders.filter((order, index) => items[index].status === 'failed');
  assert.equal((await buyRows(client, await quoteRows(client, failedOrders))).status, 'succeeded');
});

test('a refunded order can be bought in a batch again at once', async () => {
  const { client, orders } = await createSeller(server);
  const { labels } = await buyRows(client, await quoteRows(client, [orders[0]]));
  await client.post(`/v1/labels/${labels[0].id}/refund`);
  assert.equal((await buyRows(client, await quoteRows(client, [orders[0]]))).status, 'succeeded');
});

test('a batch that crosses the monthly discount cap is bought at the first attempt', async () => {
  const { client, orders } = await createSellerWithOrders(5);
  await subscribeToPlus(client, server.controls);
  const { labels } = await buyRows(client, await quoteRows(client, orders));
  assert.equal(sumBy(labels, 'discount_cents'), MONTHLY_CAP_CENTS);
});

test('each row without a rate says what it needs', async () => {
  const seller = await createSeller(server);
  await shipOrder(seller.client, seller.orders[0]);
  const [rememberedOrder] = await addOrders(server, seller);
  const [foreignOrder] = await addOrders(server, seller, { kind: 'international' });
  const [unprintableOrder] = await addOrders(server, seller, { kind: 'unprintable' });
  const rows = await quoteRows(
    seller.client,
    [...seller.orders, rememberedOrder, foreignOrder, unprintableOrder],
    {},
  );
  assert.deepEqual(
    rows.map((row) => row.problem?.code),
    ['order', 'package', undefined, 'customs', 'address'],
  );
});

test('the remembered weight of one unit is not used for three', async () => {
  const seller = await createSeller(server);
  await shipOrder(seller.client, seller.orders[0]);
  const [row] = await quoteRows(
    seller.client,
    await addOrders(server, seller, { quantity: 3 }),
    {},
  );
  assert.match(row.problem.message, /weight for this quantity/);
});

test('a chosen package keeps the item’s remembered hazmat category', async () => {
  const seller = await createSeller(server);
  await shipOrder(seller.client, seller.orders[0], { hazmat_category: 'aerosol' });
  const [row] = await quoteRows(seller.client, await addOrders(server, seller));
  assert.deepEqual(
    row.rates.map((rate) => rate.service),
    ['ground_advantage'],
  );
});

test('a row gets the service that the buyer chose unless the seller chooses another', async () => {
  const seller = await createSeller(server);
  const orders = await addOrders(server, seller, { kind: 'priority' });
  const [defaultRow] = await quoteRows(seller.client, orders);
  const [changedRow] = await quoteRows(seller.client, orders, {
    package: SMALL_BOX,
    service: 'priority_express',
  });
  assert.deepEqual(
    [defaultRow.rate.service, changedRow.rate.service],
    ['priority', 'priority_express'],
  );
});

test('a USPS outage affects only the rows that are not quoted yet', async () => {
  const { client, orders } = await createSeller(server);
  // No other test quotes this weight, so no cached carrier reply hides the fault.
  const choice = { package: { ...SMALL_BOX, weight_oz: 333 } };
  await quoteRows(client, [orders[0]], choice);
  faults.add({ service: 'usps', operation: 'rates', mode: 'fail' });
  const rows = await quoteRows(client, orders, choice);
  assert.deepEqual(
    rows.map((row) => row.problem?.code),
    [undefined, 'quote'],
  );
});

test('the free plan refuses a batch of 21', async () => {
  const { client, orders } = await createSellerWithOrders(21);
  assert.equal((await quoteBatch(client, orders)).body.error.code, 'plan_limit');
});

test('the quote rate limit counts each row', async () => {
  const { client, orders } = await createSellerWithOrders(MAX_QUOTE_COUNT + 2);
  const rows = await quoteRows(client, orders);
  assert.equal(rows.filter((row) => row.rate).length, MAX_QUOTE_COUNT);
});

test('an unchanged row is not quoted again', async () => {
  const { client, orders } = await createSeller(server);
  const [firstRow] = await quoteRows(client, orders);
  const [secondRow] = await quoteRows(client, orders);
  assert.equal(secondRow.rate.id, firstRow.rate.id);
});

test('a batch needs a return address', async () => {
  const client = await server.signUp();
  const { orders } = await connectStore(client);
  assert.equal((await quoteBatch(client, orders)).body.error.code, 'return_address_required');
});

test('an order listed twice is invalid input', async () => {
  const { client, orders } = await createSeller(server);
  assert.equal((await quoteBatch(client, [orders[0], orders[0]])).status, 422);
});

test('another user’s order is a 404', async () => {
  const [seller, otherSeller] = await Promise.all([createSeller(server), createSeller(server)]);
  assert.equal((await quoteBatch(seller.client, otherSeller.orders)).status, 404);
});
