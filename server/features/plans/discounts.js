import { computeSubscriberPrice, getPlan } from '@parcelwren/rules/plans';
import { DateTime } from 'luxon';
import { sumDiscountCents } from '../purchases/spendingQueries.js';

/** The `terms` of `computeSubscriberPrice` for this user now. The cap is per UTC calendar month. */
export async function getDiscountTerms(database, { settings, user, now }) {
  if (!user.discount_expires_at || user.discount_expires_at <= now) {
    return { basisPoints: 0, remainingCapCents: 0 };
  }
  const since = DateTime.fromJSDate(now, { zone: 'utc' }).startOf('month').toJSDate();
  const usedCents = await sumDiscountCents(database, { userId: user.id, since });
  return {
    basisPoints: settings.PLUS_DISCOUNT_BASIS_POINTS,
    remainingCapCents: Math.max(0, settings.PLUS_MONTHLY_CAP_CENTS - usedCents),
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
