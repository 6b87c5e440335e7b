import { randomUUID } from 'node:crypto';
import { requireSuccess } from '../../../dev/apiClient.js';
import { buyRates, quoteShipment } from '../../../dev/purchaseFlow.js';
import { subscribeToPlus } from '../../../dev/subscriptionFlow.js';
import { buildOrderShipment, createSeller } from '../orders.js';

/** Creates a seller on Plus, with one order shipped by QR code and one awaiting shipment. */
export async function createSampleAccount(server) {
  const { client, store, orders } = await createSeller(server);
  const subscription = await subscribeToPlus(client, server.controls);
  const { rates } = await quoteShipment(client, buildOrderShipment(orders[0]));
  const idempotencyKey = randomUUID();
  const purchase = await buyRates(client, [rates[0].id], { idempotencyKey, labelFormat: 'qr' });
  const [label] = purchase.labels;
  return { server, client, store, subscription, idempotencyKey, purchase, label };
}

export async function fetchAwaitingOrderId(client) {
  const { orders } = requireSuccess(await client.get('/v1/orders?status=awaiting'));
  return orders[0].id;
}
