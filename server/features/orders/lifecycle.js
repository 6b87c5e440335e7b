import { ApiError } from '../../http/errors.js';
import { attachLabel, detachLabel } from './orderLabelQueries.js';
import { notifyStaleTrackingNumber } from './orderNotifications.js';
import { findOrderRows } from './orderQueries.js';
import { rememberPackage } from './rememberedPackages.js';
import { refreshOrders } from './sync.js';
import { enqueueTrackingUpload } from './trackingUploads.js';

/**
 * Refuses orders that were cancelled or shipped elsewhere. It calls eBay, so it runs outside a
 * transaction. An order that has one of our labels is left to the purchase's unique index.
 */
export async function assertOrdersShippable(context, user, orderIds) {
  if (orderIds.length === 0) return;
  const findOrders = () => findOrderRows(context.pool, { userId: user.id, orderIds });
  await refreshOrders(context, user, await findOrders());
  const order = (await findOrders()).find(
    ({ status, label_id }) => status !== 'awaiting' && !label_id,
  );
  if (!order) return;
  context.live.publishChange(user.id, 'orders');
  const reason = order.status === 'shipped' ? 'has already shipped' : 'was canceled or put on hold';
  throw new ApiError(
    409,
    'order_not_shippable',
    `eBay order ${order.external_order_id} ${reason}. You haven’t been charged.`,
  );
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
