import { randomInt } from 'node:crypto';
import { addDays } from '@parcelwren/rules/time';

const GRACE_PERIOD_DAYS = 16;

/**
 * @typedef {object} StoreSubscription A subscription as either store's stand-in records it.
 * @property {string} id Apple's original transaction id, or Google's purchase token.
 * @property {'apple' | 'google'} store
 * @property {string} storeAccountId The store account that pays for it.
 * @property {string} [userId] The id that the app supplied at purchase.
 * @property {string} productId
 * @property {number} periodDays
 * @property {boolean} isTest
 * @property {'pending' | 'active' | 'cancelled' | 'grace' | 'hold' | 'expired'} status
 * @property {{id: string, startsAt: Date, expiresAt: Date, revokedAt?: Date}[]} periods
 * @property {Date} [graceExpiresAt]
 * @property {string} [replacedId] Google's linkedPurchaseToken.
 * @property {boolean} [isAcknowledged]
 */

function createPeriod(startsAt, expiresAt) {
  return { id: `2000${randomInt(1e11, 1e12)}`, startsAt, expiresAt };
}

/** @returns {StoreSubscription} */
export function createSubscription(properties, now) {
  const period = createPeriod(now, addDays(now, properties.periodDays));
  return { id: period.id, status: 'active', isTest: false, periods: [period], ...properties };
}

export function getCurrentPeriod(subscription) {
  return subscription.periods.at(-1);
}

export function getAccessExpiry(subscription) {
  if (subscription.status === 'grace') return subscription.graceExpiresAt;
  const { revokedAt, expiresAt } = getCurrentPeriod(subscription);
  return revokedAt ?? expiresAt;
}

export function isEntitled(subscription, now) {
  return subscription.status !== 'pending' && getAccessExpiry(subscription) > now;
}

/** Ends the paid period early, so that an event takes effect without moving the clock. */
function endCurrentPeriod(subscription, status, now) {
  const period = getCurrentPeriod(subscription);
  if (period.expiresAt > now) period.expiresAt = now;
  subscription.status = status;
}

/** What can happen to a subscription at the store. Each function mutates `subscription`. */
export const EVENTS = {
  renew(subscription, now) {
    const { expiresAt } = getCurrentPeriod(subscription);
    const paidFrom = expiresAt > now ? expiresAt : now;
    endCurrentPeriod(subscription, 'active', now);
    subscription.periods.push(createPeriod(now, addDays(paidFrom, subscription.periodDays)));
  },
  cancel(subscription) {
    subscription.status = 'cancelled';
  },
  refund(subscription, now) {
    getCurrentPeriod(subscription).revokedAt = now;
    subscription.status = 'expired';
  },
  refund_first_period(subscription, now) {
    subscription.periods[0].revokedAt = now;
  },
  grace(subscription, now) {
    endCurrentPeriod(subscription, 'grace', now);
    subscription.graceExpiresAt = addDays(now, GRACE_PERIOD_DAYS);
  },
  hold: (subscription, now) => endCurrentPeriod(subscription, 'hold', now),
  lapse: (subscription, now) => endCurrentPeriod(subscription, 'expired', now),
  approve(subscription) {
    subscription.status = 'active';
  },
};
