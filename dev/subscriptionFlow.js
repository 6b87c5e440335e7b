import { requireSuccess } from './apiClient.js';

/**
 * Buys Plus at the store stand-in and reports it as the app does. Returns `{store, receipt}`.
 *
 * @param {object} client A signed-in client from `signUpUser`.
 * @param {object} controls A client whose base URL is the stand-ins' /control.
 * @param {object} [options] More fields of the `subscriptions` control.
 */
export async function subscribeToPlus(client, controls, options) {
  const body = { user_id: client.user.id, ...options };
  const purchase = requireSuccess(await controls.post('/subscriptions', body));
  requireSuccess(await client.post('/v1/subscription', purchase));
  return purchase;
}

/** @param {keyof import('./stand-ins/store-billing/subscriptions.js').EVENTS} event */
export async function applySubscriptionEvent(client, controls, event) {
  requireSuccess(await controls.post('/subscription-events', { user_id: client.user.id, event }));
}
