import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import pick from 'lodash/pick.js';
import { requireSuccess } from '../../../dev/apiClient.js';
import { createPurchase, quoteShipment } from '../../../dev/purchaseFlow.js';
import { T_SHIRT_CUSTOMS } from '../../../dev/sampleShipments.js';
import { claimStore, syncAwaitingOrders } from '../../../dev/storeFlow.js';
import {
  addOrders,
  buildOrderShipment,
  createSeller,
  fetchOrder,
  shipOrder,
  SMALL_BOX,
} from '../../support/orders.js';
import { setUpServer } from '../../support/setUpServer.js';

const server = await setUpServer();
const { ebay, faults } = server.standIns;

function listEbayTrackingNumbers(order) {
  return ebay
    .listFulfillments(order.external_order_id)
    .map((entry) => entry.shipmentTrackingNumber);
}

async function createOrderPurchase(client, order) {
  const { rates } = await quoteShipment(client, buildOrderShipment(order));
  return createPurchase(client, [rates[0].id]);
}

async function createShippedOrder() {
  const seller = await createSeller(server);
  const [order] = seller.orders;
  return { ...seller, order, label: await shipOrder(seller.client, order) };
}

async function refundLabel(client, label) {
  requireSuccess(await client.post(`/v1/labels/${label.id}/refund`));
  await server.runJobs();
}

/** An order whose label was refunded after eBay had received its tracking number. */
async function createRefundedOrder() {
  const shippedOrder = await createShippedOrder();
  await server.runJobs();
  await refundLabel(shippedOrder.client, shippedOrder.label);
  await syncAwaitingOrders(shippedOrder.client);
  return shippedOrder;
}

describe('buying an order’s label', () => {
  test('marks the order shipped, which a sync does not undo', async () => {
    const { client, order, label } = await createShippedOrder();
    await syncAwaitingOrders(client);
    const { status, label_id } = await fetchOrder(client, order);
    assert.deepEqual([status, label_id], ['shipped', label.id]);
  });

  test('two shipments bought at once for one order give one label', async () => {
    const { client, orders } = await createSeller(server);
    const results = await Promise.allSettled([
      shipOrder(client, orders[0]),
      shipOrder(client, orders[0]),
    ]);
    assert.equal(results.filter((result) => result.value?.status === 'ready').length, 1);
  });

  test('a second label for a shipped order is refused with the first one’s id', async () => {
    const { client, order, label } = await createShippedOrder();
    const { body } = await createOrderPurchase(client, order);
    assert.deepEqual([body.error.code, body.label_id], ['already_purchased', label.id]);
  });

  test('a label that USPS refused leaves the order free to ship', async () => {
    const { client, orders } = await createSeller(server);
    faults.add({ service: 'usps', operation: 'label', mode: 'reject', times: 1 });
    await shipOrder(client, orders[0]);
    assert.equal((await shipOrder(client, orders[0])).status, 'ready');
  });

  for (const change of ['cancelOrder', 'shipOrderElsewhere']) {
    test(`is refused after ${change} on eBay since the last sync`, async () => {
      const { client, orders } = await createSeller(server);
      ebay[change](orders[0].external_order_id);
      assert.equal(
        (await createOrderPurchase(client, orders[0])).body.error.code,
        'order_not_shippable',
      );
    });
  }

  test('a hub order gets a domestic label with the reference', async () => {
    const seller = await createSeller(server);
    const [order] = await addOrders(server, seller, { kind: 'hub' });
    const { service, shipment } = await shipOrder(seller.client, order);
    assert.equal(service, 'ground_advantage');
    assert.match(shipment.to.company, /^Reference #/);
  });

  test('succeeds while eBay is unavailable', async () => {
    const { client, orders } = await createSeller(server);
    faults.add({ service: 'ebay', mode: 'fail' });
    assert.equal((await shipOrder(client, orders[0])).status, 'ready');
  });
});

describe('the tracking upload', () => {
  // A job left by an earlier test would consume this test's fault.
  beforeEach(() => server.runJobs());

  for (const mode of ['fail', 'lose-reply']) {
    test(`reaches eBay once after a ${mode} fault`, async () => {
      const { client, order, label } = await createShippedOrder();
      faults.add({ service: 'ebay', operation: 'tracking', mode, times: 1 });
      await server.runJobs();
      await server.runJobs();
      assert.deepEqual(listEbayTrackingNumbers(order), [label.tracking_number]);
      assert.equal((await fetchOrder(client, order)).tracking_upload_status, 'sent');
    });
  }

  test('is reported as failed when eBay refuses it', async () => {
    const { client, order } = await createShippedOrder();
    faults.add({ service: 'ebay', operation: 'tracking', mode: 'reject' });
    await server.runJobs();
    assert.equal((await fetchOrder(client, order)).tracking_upload_status, 'failed');
  });

  test('waits for an expired store to be connected again', async () => {
    const { client, store, order, label } = await createShippedOrder();
    ebay.expireConnection(store.external_store_id);
    await server.runJobs();
    await claimStore(client, { username: store.username });
    await server.runJobs();
    assert.deepEqual(listEbayTrackingNumbers(order), [label.tracking_number]);
  });
});

describe('after a refund', () => {
  test('the order awaits shipment although eBay lists it as fulfilled', async () => {
    const { client, order } = await createRefundedOrder();
    assert.equal((await fetchOrder(client, order)).status, 'awaiting');
  });

  test('the seller is told which number to correct on eBay', async () => {
    const { client, order, label } = await createRefundedOrder();
    const { rows } = await server.pool.query('select title from notifications where path = $1', [
      `orders/${order.id}`,
    ]);
    assert.deepEqual(rows, [{ title: 'Correct the tracking number on eBay' }]);
    assert.deepEqual((await fetchOrder(client, order)).stale_tracking_numbers, [
      label.tracking_number,
    ]);
  });

  test('the new label’s number is sent to eBay', async () => {
    const { client, order } = await createRefundedOrder();
    const newLabel = await shipOrder(client, order);
    await server.runJobs();
    assert.equal(listEbayTrackingNumbers(order).at(-1), newLabel.tracking_number);
  });

  test('the order becomes shipped when the seller ships it elsewhere', async () => {
    const { client, order } = await createRefundedOrder();
    ebay.shipOrderElsewhere(order.external_order_id);
    await syncAwaitingOrders(client);
    assert.equal((await fetchOrder(client, order)).status, 'shipped');
  });
});

// The stand-in alternates between two listings, so every second order is for the same item.
describe('the next order', () => {
  test('for the same item and quantity is offered the same package and packed weight', async () => {
    const [nextOrder] = await addOrders(server, await createShippedOrder());
    assert.deepEqual(pick(nextOrder.remembered_package, Object.keys(SMALL_BOX)), SMALL_BOX);
  });

  test('is offered the package used most recently', async () => {
    const seller = await createShippedOrder();
    const [secondOrder, , thirdOrder] = await addOrders(server, seller, { count: 3 });
    await shipOrder(seller.client, secondOrder, { weight_oz: 21 });
    assert.equal((await fetchOrder(seller.client, thirdOrder)).remembered_package.weight_oz, 21);
  });

  test('for another quantity is offered the box without a weight', async () => {
    const [nextOrder] = await addOrders(server, await createShippedOrder(), { quantity: 3 });
    const { length_in, weight_oz } = nextOrder.remembered_package;
    assert.deepEqual([length_in, weight_oz], [SMALL_BOX.length_in, null]);
  });

  test('for another item is offered no package', async () => {
    const { client, orders } = await createShippedOrder();
    assert.equal((await fetchOrder(client, orders[1])).remembered_package, null);
  });

  test('is offered the HS code of the item’s last customs form', async () => {
    const seller = await createSeller(server);
    const [, shirtOrder] = await addOrders(server, seller, { kind: 'international', count: 2 });
    await shipOrder(seller.client, shirtOrder, { customs: T_SHIRT_CUSTOMS });
    assert.equal(
      (await fetchOrder(seller.client, seller.orders[1])).customs_items[0].hs_code,
      '610910',
    );
  });
});
