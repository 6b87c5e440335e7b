import { enqueueNotification } from '../tracking/notifications.js';

// These texts name no buyer, so a buyer's erasure has nothing to remove from them.

export function notifyNewOrders(transaction, { store, newOrders }) {
  const [firstOrder] = newOrders;
  const content =
    newOrders.length === 1
      ? {
          title: 'New eBay order',
          body: firstOrder.items[0].title,
          path: `orders/${firstOrder.id}`,
        }
      : {
          title: `${newOrders.length} new eBay orders`,
          body: `Ready to ship from ${store.username}.`,
          path: 'orders',
        };
  return enqueueNotification(transaction, {
    ...content,
    userId: store.user_id,
    dedupeKey: `new-orders:${firstOrder.id}`,
    mailFallback: false,
  });
}

export function notifyStaleTrackingNumber(transaction, { order, labelId }) {
  return enqueueNotification(transaction, {
    userId: order.user_id,
    dedupeKey: `stale-tracking:${labelId}`,
    title: 'Correct the tracking number on eBay',
    body: `Order ${order.external_order_id} still shows the number of the label you refunded. Only you can remove it on eBay.`,
    path: `orders/${order.id}`,
    mailFallback: true,
  });
}
