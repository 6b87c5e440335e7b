const DAY_MINUTES = 24 * 60;

/** @param {Date | string | number} instant */
export function addSeconds(instant, seconds) {
  return new Date(new Date(instant).getTime() + seconds * 1000);
}

export function addMinutes(instant, minutes) {
  return addSeconds(instant, minutes * 60);
}

/** Adds periods of 24 hours, not calendar days. */
export function addDays(instant, days) {
  return addMinutes(instant, days * DAY_MINUTES);
}
