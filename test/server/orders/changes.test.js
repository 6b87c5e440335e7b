import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  completePurchase,
  confirmPayment,
  createPurchase,
  quoteShipment,
  buyRates,
} from '../../../dev/purchaseFlow.js';
import { syncAwaitingOrders } from '../../../dev/storeFlow.js';
import { DAY_SECONDS } from '../../support/durations.js';
import {
  addOrders,
  buildOrderShipment,
  createSeller,
  quoteBatch,
  shipOrder,
  SMALL_BOX,
} from '../../support/orders.js';
import { setUpServer } from '../../support/setUpServer.js';

const server = await setUpServer();
const { ebay, getLedger } = server.standIns;

async function quoteFirstOrder() {
  const {
    client,
    orders: [order],
  } = await createSeller(server);
  const { rates } = await quoteShipment(client, buildOrderShipment(order));
  return { client, order, rateIds: [rates[0].id] };
}

test('an order whose address changed after the quote is not sold a label', async () => {
  const { client, order, rateIds } = await quoteFirstOrder();
  ebay.updateOrder(order.external_order_id, ({ fulfillmentStartInstructions: [instruction] }) => {
    instruction.shippingStep.shipTo.contactAddress.addressLine1 = '9 New St';
  });
  assert.match((await createPurchase(client, rateIds)).body.error.message, /has a new address/);
});

test('an order canceled during payment is not charged', async () => {
  const { client, order, rateIds } = await quoteFirstOrder();
  const { purchase, payment } = (await createPurchase(client, rateIds)).body;
  ebay.cancelOrder(order.external_order_id);
  await syncAwaitingOrders(client);
  await confirmPayment(payment);
  assert.equal((await completePurchase(client, purchase.id)).failure.code, 'order_not_shippable');
  assert.equal(getLedger().payments.at(-1).status, 'cancelled');
});

test('a hazardous listing in a new combination keeps its order out of a batch', async () => {
  const seller = await createSeller(server);
  const [hazardousOrder, otherOrder] = seller.orders;
  await shipOrder(seller.client, hazardousOrder, { hazmat_category: 'flammable_liquid' });
  const [mixedOrder] = await addOrders(server, seller);
  ebay.updateOrder(mixedOrder.external_order_id, ({ lineItems }) => {
    lineItems.push(...ebay.findOrder(otherOrder.external_order_id).lineItems);
  });
  await syncAwaitingOrders(seller.client);
  const { rows } = (await quoteBatch(seller.client, [mixedOrder], { package: SMALL_BOX })).body;
  assert.equal(rows[0].problem.code, 'hazmat');
});

test('an order quoted yesterday gets today’s ship date', async () => {
  const { client, rateIds } = await quoteFirstOrder();
  server.clock.advance(DAY_SECONDS);
  const { rates } = (await createPurchase(client, rateIds)).body;
  const { labels } = await buyRates(client, [rates[0].id]);
  assert.equal(labels[0].shipment.ship_date, (await quoteShipment(client)).ship_dates[0]);
});
