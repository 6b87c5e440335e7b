import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';

/** What each plan allows. The server enforces this table and the screens display it. */
export const PLANS = {
  free: { maxBatchSize: 20, maxSavedPackages: 3, hasDiscount: false, hasShippingNotice: false },
  plus: { maxBatchSize: 100, maxSavedPackages: 200, hasDiscount: true, hasShippingNotice: true },
};

export const STORES = ['apple', 'google'];

/** How far back the Plans screen looks to judge whether Plus pays. */
export const SAVINGS_WINDOW_DAYS = 30;

const BASIS_POINTS_PER_WHOLE = 10_000;

/** @returns {'free' | 'plus'} The plan in force at `now`. */
export function getPlan(user, now) {
  return user.plan === 'plus' && new Date(user.plan_expires_at) > now ? 'plus' : 'free';
}

/**
 * The subscriber price: the commercial price less basis points of base postage, rounded down to a
 * cent and limited to what is left of the monthly cap.
 *
 * @param {{list_amount_cents: number, base_cents: number}} rate
 * @param {{basisPoints: number, remainingCapCents: number}} terms
 */
export function computeSubscriberPrice(rate, { basisPoints, remainingCapCents }) {
  const uncappedCents = Math.floor((rate.base_cents * basisPoints) / BASIS_POINTS_PER_WHOLE);
  return rate.list_amount_cents - Math.max(0, Math.min(uncappedCents, remainingCapCents));
}

/** Prices rates that are bought together. They use up the cap in list order. */
export function computeBatchPrices(rates, { basisPoints, remainingCapCents }) {
  let usedCents = 0;
  return rates.map((rate) => {
    const terms = { basisPoints, remainingCapCents: remainingCapCents - usedCents };
    const amountCents = computeSubscriberPrice(rate, terms);
    usedCents += rate.list_amount_cents - amountCents;
    return amountCents;
  });
}

/** The total that `computeBatchPrices` takes off the commercial prices. */
export function computeBatchDiscount(rates, terms) {
  return sumBy(rates, 'list_amount_cents') - sum(computeBatchPrices(rates, terms));
}

/** The monthly base postage whose discount equals `costCents`; null when no amount does. */
export function computeBreakEvenCents(costCents, { basisPoints, monthlyCapCents }) {
  if (basisPoints === 0 || costCents > monthlyCapCents) return null;
  return Math.ceil((costCents * BASIS_POINTS_PER_WHOLE) / basisPoints);
}
