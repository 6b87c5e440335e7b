import { randomUUID } from 'node:crypto';
import { requireSuccess } from '../../../dev/apiClient.js';
import { buyLabel, quoteShipment } from '../../../dev/purchaseFlow.js';
import { startCheckout, startPaidCheckout } from '../purchases.js';

export const purchaseSamples = {
  'POST /v1/purchases': async ({ client }) => {
    const { rates } = await quoteShipment(client);
    return {
      headers: { 'Idempotency-Key': randomUUID() },
      body: { rate_ids: [rates[0].id], label_format: 'pdf' },
    };
  },
  'GET /v1/purchases': ({ idempotencyKey }) => ({ query: { idempotency_key: idempotencyKey } }),
  'GET /v1/purchases/:id': ({ purchase }) => ({ params: { id: purchase.id } }),
  'POST /v1/purchases/:id/complete': async ({ server, client }) => {
    const { purchase } = await startPaidCheckout(server, { client });
    return { params: { id: purchase.id } };
  },
  'POST /v1/purchases/:id/cancel': async ({ server, client }) => {
    const { purchase } = await startCheckout(server, { client });
    return { params: { id: purchase.id } };
  },
  'POST /v1/labels/:id/refund': async ({ client }) => {
    const label = await buyLabel(client);
    return { params: { id: label.id } };
  },
  'GET /v1/payment-methods': () => ({}),
  'DELETE /v1/payment-methods/:id': async ({ client }) => {
    await buyLabel(client, {}, { saveCard: true });
    const reply = requireSuccess(await client.get('/v1/payment-methods'));
    return { params: { id: reply.payment_methods[0].id } };
  },
};
