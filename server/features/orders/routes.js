import { batchQuoteSchema, ORDER_STATUSES } from '@parcelwren/rules/orders';
import { z } from 'zod';
import { cursorSchema } from '../../http/cursors.js';
import { idParamsSchema } from '../../http/validation.js';
import { quoteBatch } from './batchQuotes.js';
import { listStores } from './connectionQueries.js';
import { getOrders, listOrders } from './orders.js';
import { syncUserStores } from './sync.js';

export const orderRoutes = [
  {
    method: 'get',
    path: '/v1/orders',
    summary: 'List orders: those awaiting shipment by ship-by date, otherwise newest first',
    query: z.object({ status: z.enum(ORDER_STATUSES).optional(), cursor: cursorSchema.optional() }),
    handle: (context, { user, query }) => listOrders(context, user, query),
  },
  {
    method: 'post',
    path: '/v1/orders/sync',
    summary: 'Sync every connected store, then list orders and stores',
    rateLimit: 'orderSync',
    async handle(context, { user }) {
      await syncUserStores(context, user);
      return {
        ...(await listOrders(context, user)),
        stores: await listStores(context.pool, user.id),
      };
    },
  },
  {
    method: 'post',
    path: '/v1/orders/quotes',
    summary: 'Quote a batch of orders',
    body: batchQuoteSchema,
    handle: (context, { user, body }) => quoteBatch(context, user, body.rows),
  },
  {
    method: 'get',
    path: '/v1/orders/:id',
    summary: 'Get an order; its status is `closed` once it is canceled or on hold',
    params: idParamsSchema,
    async handle(context, { user, params }) {
      const [order] = await getOrders(context, user, [params.id]);
      return { order };
    },
  },
];
