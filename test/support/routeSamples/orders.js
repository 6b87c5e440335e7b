import { answerConsent, connectStore, fetchClaimCode } from '../../../dev/storeFlow.js';
import { SMALL_BOX } from '../orders.js';
import { fetchAwaitingOrderId } from './sampleAccount.js';

export const orderSamples = {
  'GET /v1/stores': () => ({}),
  'POST /v1/stores/ebay/connect': () => ({}),
  'GET /v1/stores/ebay/callback': async ({ client, store }) => {
    const callbackUrl = await answerConsent(client, { username: store.username });
    return { query: Object.fromEntries(new URL(callbackUrl).searchParams) };
  },
  'POST /v1/stores/ebay/claim': async ({ client, store }) => ({
    body: { code: await fetchClaimCode(client, { username: store.username }) },
  }),
  'DELETE /v1/stores/:id': ({ client, store }) => ({
    params: { id: store.id },
    undo: () => connectStore(client, { username: store.username }),
  }),
  'GET /v1/orders': () => ({ query: { status: 'awaiting' } }),
  'POST /v1/orders/sync': () => ({}),
  'POST /v1/orders/quotes': async ({ client }) => {
    const orderId = await fetchAwaitingOrderId(client);
    const row = { order_id: orderId, package: SMALL_BOX, service: 'ground_advantage' };
    return { body: { rows: [row] } };
  },
  'GET /v1/orders/:id': async ({ client }) => ({
    params: { id: await fetchAwaitingOrderId(client) },
  }),
};
