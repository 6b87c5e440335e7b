import { AppError } from './errors';

/**
 * @typedef {object} Billing The device's app store. `accountId` is the signed-in user's id.
 * @property {'apple' | 'google' | null} store Null when this build has no store billing.
 * @property {(productIds: string[]) => Promise<Product[]>} getProducts
 * @property {(request: {productId: string, accountId: string}) => Promise<BuyResult>} buy
 * @property {(request: {accountId: string}) => Promise<StorePurchase | null>} restore May ask the
 *   user to sign in to the store.
 * @property {(request: {accountId: string}) => Promise<StorePurchase | null>} getCurrentPlan The
 *   subscription in force at the store. It runs at launch, so it must never prompt.
 *
 * @typedef {object} Product
 * @property {string} id
 * @property {'month' | 'year'} period
 * @property {string} displayPrice Formatted by the store.
 * @property {number} priceCents Hundredths of `currency`.
 * @property {string} currency An ISO 4217 code.
 *
 * @typedef {object} BuyResult
 * @property {'purchased' | 'pending' | 'cancelled'} outcome
 * @property {StorePurchase} [purchase]
 *
 * @typedef {object} StorePurchase The body of POST /v1/subscription.
 * @property {'apple' | 'google'} store
 * @property {string} receipt Apple's signed transaction or Google's purchase token.
 */

export const MANAGE_SUBSCRIPTION_URLS = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

async function rejectAsUnavailable() {
  throw new AppError('plans:billing_unavailable');
}

/**
 * The billing of a build without a native store module. A store build hands AppShell its own; see
 * docs/subscriptions.md.
 *
 * @returns {Billing}
 */
export function createBilling() {
  return {
    store: null,
    getProducts: async () => [],
    buy: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    getCurrentPlan: async () => null,
  };
}
