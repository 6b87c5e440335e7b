import max from 'lodash/max.js';
import maxBy from 'lodash/maxBy.js';
import min from 'lodash/min.js';
import orderBy from 'lodash/orderBy.js';

/**
 * Pure functions from stored subscriptions to a plan.
 *
 * @typedef {object} Subscription A `subscriptions` row, and:
 * @property {object[]} periods Its `subscription_periods` rows.
 * @property {object | null} renewal Its `subscription_renewals` row.
 */

// The order in which the Plans screen prefers subscriptions when a user has several.
const STATES_BY_PRIORITY = [
  'active',
  'grace_period',
  'cancelled',
  'pending',
  'billing_retry',
  'paused',
  'expired',
  'refunded',
];

export function getLatestPeriod(subscription) {
  return maxBy(subscription.periods, 'starts_at');
}

/** Ignores renewal info about an earlier period: a later payment has superseded it. */
function getCurrentRenewal(subscription) {
  const { renewal } = subscription;
  return renewal && renewal.due_at >= getLatestPeriod(subscription).expires_at ? renewal : null;
}

/** An upgrade ends the previous period early, and its notification carries only the new one. */
function getPeriodEnd(period, latestPeriod) {
  if (period === latestPeriod) return period.expires_at;
  return min([period.expires_at, latestPeriod.starts_at]);
}

/** The time at which `subscription` stops granting Plus, or null when it grants nothing. */
function computeExpiry(subscription) {
  const latestPeriod = getLatestPeriod(subscription);
  if (!latestPeriod || subscription.is_replaced) return null;
  const expiries = subscription.periods
    .filter((period) => !period.is_void)
    .map((period) => getPeriodEnd(period, latestPeriod));
  const renewal = getCurrentRenewal(subscription);
  if (renewal?.status === 'billing_retry' && !latestPeriod.is_void) {
    expiries.push(renewal.grace_expires_at);
  }
  return max(expiries) ?? null;
}

/**
 * The plan columns of the user who owns `subscriptions`. The result does not depend on the clock:
 * readers compare the expiries with it, so a lost notification cannot leave Plus on.
 *
 * @param {Subscription[]} subscriptions
 */
export function derivePlan(subscriptions) {
  const paidSubscriptions = subscriptions.filter((subscription) => !subscription.is_test);
  const planExpiresAt = max(subscriptions.map(computeExpiry)) ?? null;
  return {
    plan: planExpiresAt ? 'plus' : 'free',
    plan_expires_at: planExpiresAt,
    discount_expires_at: max(paidSubscriptions.map(computeExpiry)) ?? null,
  };
}

/** @returns {string | null} One of STATES_BY_PRIORITY; null when replaced or abandoned unpaid. */
function deriveSubscriptionState(subscription, now) {
  if (subscription.is_replaced) return null;
  const latestPeriod = getLatestPeriod(subscription);
  if (!latestPeriod) return subscription.renewal?.status === 'pending' ? 'pending' : null;

  const status = getCurrentRenewal(subscription)?.status ?? 'renewing';
  const expiresAt = computeExpiry(subscription);
  if (expiresAt && expiresAt > now) {
    if (status === 'billing_retry') return 'grace_period';
    return status === 'renewing' ? 'active' : 'cancelled';
  }
  if (latestPeriod.is_void) return 'refunded';
  return status === 'billing_retry' || status === 'paused' ? status : 'expired';
}

/** Converts a Subscription to the API's `subscription`. */
function presentSubscription(subscription, now) {
  return {
    state: deriveSubscriptionState(subscription, now),
    store: subscription.store,
    product_id: getLatestPeriod(subscription)?.product_id ?? null,
    expires_at: computeExpiry(subscription),
    is_test: subscription.is_test,
  };
}

/** The one subscription that the Plans screen describes, or null. */
export function selectCurrentSubscription(subscriptions, now) {
  const candidates = subscriptions
    .map((subscription) => presentSubscription(subscription, now))
    .filter(({ state }) => state !== null);
  const getPriority = ({ state }) => STATES_BY_PRIORITY.indexOf(state);
  return (
    orderBy(candidates, [getPriority, 'is_test', 'expires_at'], ['asc', 'asc', 'desc'])[0] ?? null
  );
}
