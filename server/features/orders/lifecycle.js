import { ApiError } from '../../http/errors.js';
import { attachLabel, detachLabel } from './orderLabelQueries.js';
import { notifyStaleTrackingNumber } from './orderNotifications.js';
import { findOrderRows, findReaddressedOrder } from './orderQueries.js';
import { rememberPackage } from './rememberedPackages.js';
import { refreshOrders } from './sync.js';
import { enqueueTrackingUpload } from './trackingUploads.js';

/** The orders that are stored as canceled, on hold or shipped without one of our labels. */
export async function listUnshippableOrders(database, { userId, orderIds }) {
  const orders = await findOrderRows(database, { userId, orderIds });
  return orders.filter(({ status, label_id }) => status !== 'awaiting' && !label_id);
}

async function findOrderRefusal(database, { userId, orderIds, shipmentIds }) {
  const [order] = await listUnshippableOrders(database, { userId, orderIds });
  if (order?.status === 'shipped') return { order, reason: 'has already shipped' };
  if (order) return { order, reason: 'was canceled or put on hold' };
  const readdressedOrder = await findReaddressedOrder(database, shipmentIds);
  return (
    readdressedOrder && {
      order: readdressedOrder,
      reason: 'has a new address, so start it again from Orders',
    }
  );
}

/**
 * Refuses orders that were canceled, readdressed or shipped elsewhere. It calls eBay, so it runs
 * outside a transaction. An order that has one of our labels is left to the purchase's unique index.
 */
export async function assertOrdersShippable(context, user, { orderIds, shipmentIds }) {
  if (orderIds.length === 0) return;
  const ids = { userId: user.id, orderIds, shipmentIds };
  await refreshOrders(context, user, await findOrderRows(context.pool, ids));
  const refusal = await findOrderRefusal(context.pool, ids);
  if (!refusal) return;
  context.live.publishChange(user.id, 'orders');
  const message = `eBay order ${refusal.order.external_order_id} ${refusal.reason}. You haven’t been charged.`;
  throw new ApiError(409, 'order_not_shippable', message);
}

/** Runs in the transaction that releases the label. */
export async function markOrderShipped(transaction, { orderId, labelId, now }) {
  const order = await attachLabel(transaction, { orderId, labelId });
  if (!order) return;
  await rememberPackage(transaction, { items: order.items, labelId, now });
  await enqueueTrackingUpload(transaction, orderId);
}

/** Lets the order be shipped again. Runs in the transaction that records the cancellation. */
export async function releaseOrder(transaction, { orderId, labelId }) {
  const order = await detachLabel(transaction, { orderId, labelId });
  if (order?.was_tracking_sent) await notifyStaleTrackingNumber(transaction, { order, labelId });
}
