import { DateTime } from 'luxon';
import { MAIL_CLASSES } from './mailClasses.js';
import { computeZone, isMilitary, isPacific } from './zipCodes.js';

const SUNDAY = 7;

/** The service standard of a domestic parcel. Sundays are skipped; holidays are not. */
export function buildCommitment({ mailClass, origin, destination, mailingDate }) {
  if ([origin, destination].some(isMilitary)) return { name: 'MILITARY' };
  if ([origin, destination].some(isPacific)) return { name: 'NO STD' };
  const dayCount = MAIL_CLASSES[mailClass].daysByZone[computeZone(origin, destination) - 1];
  let date = DateTime.fromISO(mailingDate, { zone: 'UTC' });
  for (let day = 0; day < dayCount; day += 1) {
    date = date.plus({ days: 1 });
    if (date.weekday === SUNDAY) date = date.plus({ days: 1 });
  }
  return {
    name: dayCount === 1 ? '1 Day' : `${dayCount} Days`,
    expectedDeliveryDate: date.toISODate(),
  };
}
