import express from 'express';
import { isEntitled } from './subscriptions.js';

const PRODUCTS = [
  { id: 'plus_monthly', period: 'month', displayPrice: '$9.99', priceCents: 999, currency: 'USD' },
  { id: 'plus_yearly', period: 'year', displayPrice: '$99.99', priceCents: 9999, currency: 'USD' },
];
const PERIOD_DAYS = { month: 30, year: 365 };

function sendFault(response) {
  response.status(503).json({ error: 'Injected fault.' });
}

/**
 * What StoreKit does on a phone, for the dev app's local billing. Each of our users is treated as
 * signed in to a store account with the same id.
 */
export function createDeviceRouter({ clock, faults, state, addSubscription, presentPurchase }) {
  const interceptFaults = (operation) => faults.intercept('store-billing', operation, sendFault);

  function findEntitlement(storeAccountId) {
    return state.subscriptions.findLast(
      (subscription) =>
        subscription.storeAccountId === storeAccountId && isEntitled(subscription, clock.now()),
    );
  }

  async function sendEntitlement(request, response) {
    const subscription = findEntitlement(request.params.accountId);
    response.json(subscription ? await presentPurchase(subscription) : null);
  }

  async function buyProduct(request, response) {
    const { accountId } = request.params;
    const product = PRODUCTS.find(({ id }) => id === request.body?.productId);
    if (!product) {
      response.status(404).json({ error: 'Unknown productId.' });
      return;
    }
    const outcome = state.nextOutcomes.get(accountId) ?? 'purchased';
    state.nextOutcomes.delete(accountId);
    const properties = {
      store: 'apple',
      storeAccountId: accountId,
      userId: accountId,
      productId: product.id,
      periodDays: PERIOD_DAYS[product.period],
    };
    if (outcome === 'purchased') {
      // A store account that already subscribes gets its existing purchase back.
      const subscription = findEntitlement(accountId) ?? addSubscription(properties);
      response.json({ outcome, purchase: await presentPurchase(subscription) });
      return;
    }
    if (outcome === 'pending') addSubscription({ ...properties, status: 'pending' });
    response.json({ outcome });
  }

  return express
    .Router()
    .get('/products', interceptFaults('products'), (request, response) => response.json(PRODUCTS))
    .get('/accounts/:accountId/entitlement', interceptFaults('entitlement'), sendEntitlement)
    .post('/accounts/:accountId/restore', interceptFaults('restore'), sendEntitlement)
    .post('/accounts/:accountId/purchases', interceptFaults('buy'), express.json(), buyProduct);
}
