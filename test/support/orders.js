import { requireSuccess } from '../../dev/apiClient.js';
import { buyLabel } from '../../dev/purchaseFlow.js';
import { SENDER } from '../../dev/sampleShipments.js';
import { connectStore, syncAwaitingOrders } from '../../dev/storeFlow.js';

export const SMALL_BOX = {
  package_type: 'box',
  length_in: 8,
  width_in: 6,
  height_in: 4,
  weight_oz: 18,
};

/** Signs up a seller who has a return address and a synced store with two orders. */
export async function createSeller(server) {
  const client = await server.signUp();
  requireSuccess(await client.put('/v1/account/return-address', SENDER));
  return { client, ...(await connectStore(client)) };
}

/** Adds orders at the eBay stand-in, syncs, and returns those of them that await shipment. */
export async function addOrders(server, { client, store }, options) {
  const ebayOrders = server.standIns.ebay.addOrders({
    storeId: store.external_store_id,
    ...options,
  });
  const externalOrderIds = ebayOrders.map((order) => order.orderId);
  const orders = await syncAwaitingOrders(client);
  return orders.filter((order) => externalOrderIds.includes(order.external_order_id));
}

export async function fetchOrder(client, order) {
  return requireSuccess(await client.get(`/v1/orders/${order.id}`)).order;
}

export async function fetchStores(client) {
  return requireSuccess(await client.get('/v1/stores')).stores;
}

export function buildOrderShipment(order, overrides) {
  return { to: order.buyer_address, order_id: order.id, ...SMALL_BOX, ...overrides };
}

export function shipOrder(client, order, overrides) {
  return buyLabel(client, buildOrderShipment(order, overrides));
}

/** Resolves with the raw response. `choice` applies to every row. */
export function quoteBatch(client, orders, choice) {
  const rows = orders.map((order) => ({ order_id: order.id, ...choice }));
  return client.post('/v1/orders/quotes', { rows });
}
