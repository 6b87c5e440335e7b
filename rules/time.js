const MINUTE_MS = 60_000;
const DAY_MINUTES = 24 * 60;

/** @param {Date | string} instant */
export function addMinutes(instant, minutes) {
  return new Date(new Date(instant).getTime() + minutes * MINUTE_MS);
}

/** Adds periods of 24 hours, not calendar days. */
export function addDays(instant, days) {
  return addMinutes(instant, days * DAY_MINUTES);
}
