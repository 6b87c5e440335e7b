import { computeBatchDiscount, SAVINGS_WINDOW_DAYS } from '@parcelwren/rules/plans';
import { addDays } from '@parcelwren/rules/time';
import rangeRight from 'lodash/rangeRight.js';
import sumBy from 'lodash/sumBy.js';
import { DateTime } from 'luxon';
import { countPaidLabels, listMonthlyDiscounts, listPaidRates } from './savingsQueries.js';

const CHART_MONTH_COUNT = 6;
const RATE_PAGE_SIZE = 500;

/**
 * What Plus takes off the labels bought since `since`. The window spans two calendar months, but
 * it is compared with one month's price, so it gets one month's cap. Reading stops at that cap.
 */
async function estimateSavingCents({ pool, settings }, { userId, since }) {
  const capCents = settings.PLUS_MONTHLY_CAP_CENTS;
  let savingCents = 0;
  for (let offset = 0; savingCents < capCents; offset += RATE_PAGE_SIZE) {
    const rates = await listPaidRates(pool, { userId, since, offset, limit: RATE_PAGE_SIZE });
    savingCents += computeBatchDiscount(rates, {
      basisPoints: settings.PLUS_DISCOUNT_BASIS_POINTS,
      remainingCapCents: capCents - savingCents,
    });
    if (rates.length < RATE_PAGE_SIZE) break;
  }
  return savingCents;
}

function listChartMonths(monthlyDiscounts, now) {
  const today = DateTime.fromJSDate(now, { zone: 'utc' });
  return rangeRight(CHART_MONTH_COUNT).map((monthsAgo) => {
    const month = today.minus({ months: monthsAgo }).toFormat('yyyy-MM');
    const discount = monthlyDiscounts.find((row) => row.month === month);
    return { month, saved_cents: discount?.saved_cents ?? 0 };
  });
}

/** The API's `savings`. `recent` covers the last SAVINGS_WINDOW_DAYS days. */
export async function getSavings(context, { userId, now }) {
  const range = { userId, since: addDays(now, -SAVINGS_WINDOW_DAYS) };
  const [labelCount, estimatedCents, monthlyDiscounts] = await Promise.all([
    countPaidLabels(context.pool, range),
    estimateSavingCents(context, range),
    listMonthlyDiscounts(context.pool, range),
  ]);
  return {
    recent: {
      label_count: labelCount,
      estimated_cents: estimatedCents,
      saved_cents: sumBy(monthlyDiscounts, 'recent_saved_cents'),
    },
    total_cents: sumBy(monthlyDiscounts, 'saved_cents'),
    months: listChartMonths(monthlyDiscounts, now),
  };
}
