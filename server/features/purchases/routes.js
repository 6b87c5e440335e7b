import { purchaseSchema } from '@parcelwren/rules/purchases';
import { z } from 'zod';
import { NotFoundError } from '../../http/errors.js';
import { idParamsSchema } from '../../http/validation.js';
import { startPurchase } from './checkout.js';
import { cancelPurchase, completePurchase } from './completion.js';
import { deletePaymentMethod, listPaymentMethods } from './paymentMethods.js';
import { findPurchase, findPurchaseByKey } from './purchaseQueries.js';
import { presentPayment, presentPurchase } from './purchaseViews.js';
import { requestRefund } from './refundRequests.js';

const KEY_MESSAGE = 'Send an idempotency key of 1 to 255 characters.';
const idempotencyKeySchema = z.string(KEY_MESSAGE).min(1, KEY_MESSAGE).max(255, KEY_MESSAGE);

async function getOwnPurchase({ pool }, { user, params }) {
  const purchase = await findPurchase(pool, params.id);
  if (purchase?.user_id !== user.id) throw new NotFoundError('We couldn’t find that purchase.');
  return purchase;
}

async function buildReply(context, purchase) {
  return { purchase: await presentPurchase(context, purchase) };
}

export const purchaseRoutes = [
  {
    method: 'post',
    path: '/v1/purchases',
    summary: 'Start a purchase of one or more rates and get the payment to confirm',
    headers: z.object({ 'idempotency-key': idempotencyKeySchema }),
    body: purchaseSchema,
    async handle(context, { user, headers, body, appUrl }) {
      const purchase = await startPurchase(context, user, {
        idempotencyKey: headers['idempotency-key'],
        rateIds: body.rate_ids,
        labelFormat: body.label_format,
        appUrl,
      });
      return {
        purchase: await presentPurchase(context, purchase),
        payment: await presentPayment(context, purchase),
      };
    },
  },
  {
    method: 'get',
    path: '/v1/purchases',
    summary: 'Find the purchase that an idempotency key started',
    query: z.object({ idempotency_key: idempotencyKeySchema }),
    async handle(context, { user, query }) {
      const purchase = await findPurchaseByKey(context.pool, {
        userId: user.id,
        idempotencyKey: query.idempotency_key,
      });
      return { purchases: purchase ? [await presentPurchase(context, purchase)] : [] };
    },
  },
  {
    method: 'get',
    path: '/v1/purchases/:id',
    summary: 'Read a purchase',
    params: idParamsSchema,
    handle: async (context, input) => buildReply(context, await getOwnPurchase(context, input)),
  },
  {
    method: 'post',
    path: '/v1/purchases/:id/complete',
    summary: 'Buy the labels once the payment is confirmed, waiting up to 15 seconds',
    params: idParamsSchema,
    async handle(context, input) {
      const { id } = await getOwnPurchase(context, input);
      return buildReply(context, await completePurchase(context, id));
    },
  },
  {
    method: 'post',
    path: '/v1/purchases/:id/cancel',
    summary: 'Cancel a purchase, unless buying has begun',
    params: idParamsSchema,
    async handle(context, input) {
      const { id } = await getOwnPurchase(context, input);
      return buildReply(context, await cancelPurchase(context, id));
    },
  },
  {
    method: 'post',
    path: '/v1/labels/:id/refund',
    summary: 'Request a refund of an unused label',
    params: idParamsSchema,
    handle: async (context, { user, params }) => ({
      label: await requestRefund(context, user, params.id),
    }),
  },
  {
    method: 'get',
    path: '/v1/payment-methods',
    summary: 'List saved cards, each with a token for one payment',
    handle: async (context, { user }) => ({
      payment_methods: await listPaymentMethods(context, user),
    }),
  },
  {
    method: 'delete',
    path: '/v1/payment-methods/:id',
    summary: 'Remove a saved card',
    params: z.object({ id: z.string() }),
    handle: (context, { user, params }) => deletePaymentMethod(context, user, params.id),
  },
];
