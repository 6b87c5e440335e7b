import { addDays, addMinutes } from '@parcelwren/rules/time';
import min from 'lodash/min.js';

const OVERDUE_RENEWAL_INTERVAL_MINUTES = 5;
const AWAITING_PAYMENT_INTERVAL_MINUTES = 60;

/** When to read a Google subscription again: daily and at expiry. Null once it has ended. */
export function computeNextRefresh({ renewal, is_replaced }, now) {
  if (is_replaced) return null;
  if (renewal.due_at && renewal.due_at > now) return min([renewal.due_at, addDays(now, 1)]);
  if (renewal.status === 'cancelled') return null;
  if (renewal.status === 'renewing') return addMinutes(now, OVERDUE_RENEWAL_INTERVAL_MINUTES);
  return addMinutes(now, AWAITING_PAYMENT_INTERVAL_MINUTES);
}
