import { isFinalStatus } from '@parcelwren/rules/labelStatus';
import { addDays, addMinutes } from '@parcelwren/rules/time';

const HOUR_MINUTES = 60;
const OUT_FOR_DELIVERY_INTERVAL_MINUTES = 15;

/** Polling stops for a label of this age, whatever its status. */
export const MAX_TRACKING_DAYS = 120;

/** The polling interval by the time since the label's purchase or latest event. */
const POLL_INTERVALS = [
  { maxIdleDays: 2, intervalMinutes: HOUR_MINUTES },
  { maxIdleDays: 7, intervalMinutes: 4 * HOUR_MINUTES },
  { maxIdleDays: 45, intervalMinutes: 12 * HOUR_MINUTES },
  { maxIdleDays: MAX_TRACKING_DAYS, intervalMinutes: 72 * HOUR_MINUTES },
];

export function getFirstPollTime(now) {
  return addMinutes(now, POLL_INTERVALS[0].intervalMinutes);
}

/** Returns when to poll `label` again, or null once it is final or MAX_TRACKING_DAYS old. */
export function getNextPollTime(label, now) {
  if (isFinalStatus(label.status)) return null;
  if (now >= addDays(label.created_at, MAX_TRACKING_DAYS)) return null;
  const lastActivityAt = new Date(Math.max(label.created_at, label.last_event_at ?? 0));
  if (label.status === 'out_for_delivery' && now < addDays(lastActivityAt, 1)) {
    return addMinutes(now, OUT_FOR_DELIVERY_INTERVAL_MINUTES);
  }
  const { intervalMinutes } = POLL_INTERVALS.find(
    ({ maxIdleDays }) => now < addDays(lastActivityAt, maxIdleDays),
  );
  return addMinutes(now, intervalMinutes);
}
