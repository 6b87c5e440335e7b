import { computeBatchPrices, computeSubscriberPrice, getPlan } from '@parcelwren/rules/plans';
import { DateTime } from 'luxon';
import { sumDiscountCents } from '../purchases/spendingQueries.js';

/** False for a subscriber whose only purchase is a Sandbox or test purchase. */
function hasDiscount(user, now) {
  return user.discount_expires_at !== null && user.discount_expires_at > now;
}

/** The cap is per UTC calendar month. */
function getCapMonthStart(now) {
  return DateTime.fromJSDate(now, { zone: 'utc' }).startOf('month');
}

function sumUsedCapCents(database, { user, now }) {
  return sumDiscountCents(database, { userId: user.id, since: getCapMonthStart(now).toJSDate() });
}

/** The `terms` of `computeSubscriberPrice` for this user now. */
export async function getDiscountTerms(database, { settings, user, now }) {
  if (!hasDiscount(user, now)) return { basisPoints: 0, remainingCapCents: 0 };
  const usedCents = await sumUsedCapCents(database, { user, now });
  return {
    basisPoints: settings.PLUS_DISCOUNT_BASIS_POINTS,
    remainingCapCents: Math.max(0, settings.PLUS_MONTHLY_CAP_CENTS - usedCents),
  };
}

/** The user's current prices for `rates` that are bought together. */
export async function computeUserPrices(database, { settings, clock }, { user, rates }) {
  const terms = await getDiscountTerms(database, { settings, user, now: clock.now() });
  return computeBatchPrices(rates, terms);
}

/** The API's `discount`: the terms on offer, and this user's use of the cap. */
export async function describeDiscount(database, { settings, user, now }) {
  const isActive = hasDiscount(user, now);
  return {
    is_active: isActive,
    basis_points: settings.PLUS_DISCOUNT_BASIS_POINTS,
    monthly_cap_cents: settings.PLUS_MONTHLY_CAP_CENTS,
    used_cap_cents: isActive ? await sumUsedCapCents(database, { user, now }) : 0,
    cap_resets_at: getCapMonthStart(now).plus({ months: 1 }).toJSDate(),
  };
}

/** What Plus would take off `rate` for a free user; 0 for a subscriber. */
export function estimatePlusSaving(rate, { settings, user, now }) {
  if (getPlan(user, now) === 'plus') return 0;
  const terms = {
    basisPoints: settings.PLUS_DISCOUNT_BASIS_POINTS,
    remainingCapCents: settings.PLUS_MONTHLY_CAP_CENTS,
  };
  return rate.list_amount_cents - computeSubscriberPrice(rate, terms);
}
