import minBy from 'lodash/minBy';
import { i18n } from '../locales';
import { formatCalendarDate } from './format';

/** The cheapest of the quickest rates, or null when no rate is quicker than another. */
export function findFastestRate(ratesByPrice) {
  const fastestRate = minBy(ratesByPrice, 'est_days');
  const hasSlowerRate = ratesByPrice.some((rate) => rate.est_days > fastestRate?.est_days);
  return hasSlowerRate ? fastestRate : null;
}

export function getCounterSavingCents(rate) {
  return Math.max(0, (rate.retail_amount_cents ?? 0) - rate.amount_cents);
}

/** Always worded as an estimate, never as a promise. */
export function formatDeliveryEstimate({ service, est_days, est_delivery_date }) {
  const date = est_delivery_date && formatCalendarDate(est_delivery_date);
  if (est_days && date) return i18n.t('ship:estimate.daysAndDate', { count: est_days, date });
  if (est_days) return i18n.t('ship:estimate.days', { count: est_days });
  if (date) return i18n.t('ship:estimate.date', { date });
  // USPS quotes no dates abroad, so these are the ranges that it advertises.
  return i18n.t('ship:estimate.none', { context: service });
}
