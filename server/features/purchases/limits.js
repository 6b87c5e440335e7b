import { formatCents } from '@parcelwren/rules/money';
import { getPlan, PLANS } from '@parcelwren/rules/plans';
import { addDays } from '@parcelwren/rules/time';
import { ApiError } from '../../http/errors.js';
import { sumSpendingCents } from './spendingQueries.js';

export function assertBatchSize({ clock }, { user, labelCount }) {
  const { maxBatchSize } = PLANS[getPlan(user, clock.now())];
  if (labelCount > maxBatchSize) {
    const message = `Your plan buys up to ${maxBatchSize} labels at once. Choose fewer.`;
    throw new ApiError(403, 'plan_limit', message);
  }
}

/** The caller holds the user's lock, so concurrent purchases cannot pass the limit together. */
export async function assertSpendingLimit({ clock, settings }, transaction, { user, amountCents }) {
  const limitCents = settings.DAILY_SPENDING_LIMIT_CENTS;
  const since = addDays(clock.now(), -1);
  const spentCents = await sumSpendingCents(transaction, { userId: user.id, since });
  if (spentCents + amountCents > limitCents) {
    const remainingCents = Math.max(limitCents - spentCents, 0);
    const message =
      `You can buy ${formatCents(limitCents)} of postage in 24 hours, and ` +
      `${formatCents(remainingCents)} of that is left. Buy less now, or try again tomorrow.`;
    throw new ApiError(403, 'spending_limit', message);
  }
}
