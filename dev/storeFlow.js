import { requireSuccess } from './apiClient.js';

async function fetchRedirectUrl(url) {
  const response = await fetch(url, { redirect: 'manual' });
  return response.headers.get('Location');
}

/**
 * Starts a connection and answers the consent page. Returns our callback URL, not yet opened.
 *
 * @param {{consent?: 'accept' | 'decline', username?: string}} [answer] `username` signs in to an
 *   existing store instead of opening a new one.
 */
export async function answerConsent(client, answer) {
  const { url } = requireSuccess(await client.post('/v1/stores/ebay/connect'));
  return fetchRedirectUrl(`${url}&${new URLSearchParams({ consent: 'accept', ...answer })}`);
}

export async function fetchClaimCode(client, answer) {
  const appLink = await fetchRedirectUrl(await answerConsent(client, answer));
  return new URL(appLink).searchParams.get('code');
}

/** Syncs, and returns the first page of orders that await shipment. */
export async function syncAwaitingOrders(client) {
  requireSuccess(await client.post('/v1/orders/sync'));
  return requireSuccess(await client.get('/v1/orders?status=awaiting')).orders;
}

export async function claimStore(client, answer) {
  const code = await fetchClaimCode(client, answer);
  return requireSuccess(await client.post('/v1/stores/ebay/claim', { code })).store;
}

/** Connects a store and syncs it. A new store has two orders. */
export async function connectStore(client, answer) {
  const store = await claimStore(client, answer);
  return { store, orders: await syncAwaitingOrders(client) };
}
