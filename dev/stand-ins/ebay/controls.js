import { z } from 'zod';
import { ORDER_KINDS } from './sampleOrders.js';

const MAX_ORDER_COUNT = 1000;

/** A control without `store_id` acts on the newest store. */
export function listEbayControls({ marketplace, oauth, deletionNotices }) {
  const storeSchema = z
    .object({ store_id: z.string().optional() })
    .refine(
      ({ store_id }) => marketplace.findSeller(store_id),
      'No such store. Connect one first.',
    );
  const orderSchema = z.object({
    order_id: z.string().refine(marketplace.findOrder, 'No order has this eBay order number.'),
  });
  return [
    {
      name: 'ebay-orders',
      title: 'eBay: add orders',
      schema: storeSchema.safeExtend({
        count: z.coerce.number().int().min(1).max(MAX_ORDER_COUNT).default(1),
        kind: z.enum(ORDER_KINDS).default('domestic'),
        quantity: z.coerce.number().int().min(1).default(1),
      }),
      run({ store_id, ...options }) {
        const orders = marketplace.addOrders({ storeId: store_id, ...options });
        return { order_ids: orders.map((order) => order.orderId) };
      },
    },
    {
      name: 'ebay-cancel',
      title: 'eBay: cancel an order',
      schema: orderSchema,
      run: ({ order_id }) => marketplace.cancelOrder(order_id),
    },
    {
      name: 'ebay-ship-elsewhere',
      title: 'eBay: ship an order elsewhere',
      schema: orderSchema,
      run: ({ order_id }) => marketplace.shipOrderElsewhere(order_id),
    },
    {
      name: 'ebay-expire',
      title: 'eBay: expire a connection',
      schema: storeSchema,
      run: ({ store_id }) => oauth.expireConnection(store_id),
    },
    {
      name: 'ebay-delete-account',
      title: 'eBay: send an account-deletion notice',
      schema: z.object({ username: z.string(), user_id: z.string().optional() }),
      run: ({ username, user_id }) =>
        deletionNotices.sendDeletionNotice({ username, userId: user_id }),
    },
  ];
}
