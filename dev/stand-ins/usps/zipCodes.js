import findTimeZone from '@photostructure/tz-lookup';
import { DateTime } from 'luxon';
import zipcodes from 'zipcodes';
import { refuseIf } from './refusals.js';

// These lists repeat rules/ on purpose: a stand-in that imported them could not contradict them.
const MILITARY_STATES = ['AA', 'AE', 'AP'];
const FREELY_ASSOCIATED_STATES = ['FM', 'MH', 'PW'];
const PACIFIC_STATES = ['AS', 'GU', 'MP', ...FREELY_ASSOCIATED_STATES];

const ZONE_MAX_MILES = [50, 150, 300, 600, 1000, 1400, 1800, Infinity];
// Military mail is priced to the US gateway that serves it.
const MILITARY_GATEWAY_ZIP_CODES = { AA: '33101', AE: '10001', AP: '94102' };

/** Returns the `zipcodes` entry, or refuses with `errorCode`. */
export function requireZipEntry(zipCode, errorCode) {
  const entry = zipcodes.lookup(zipCode);
  refuseIf(!entry, errorCode, 'ZIP Code is not valid');
  return entry;
}

export function isMilitary(entry) {
  return MILITARY_STATES.includes(entry.state);
}

export function isFreelyAssociated(entry) {
  return FREELY_ASSOCIATED_STATES.includes(entry.state);
}

export function isPacific(entry) {
  return PACIFIC_STATES.includes(entry.state);
}

export function computeZone(origin, destination) {
  if (isFreelyAssociated(origin) !== isFreelyAssociated(destination)) return 9;
  const [originZipCode, destinationZipCode] = [origin, destination].map(
    (entry) => MILITARY_GATEWAY_ZIP_CODES[entry.state] ?? entry.zip,
  );
  // The library returns NaN for some pairs with equal coordinates.
  const miles = zipcodes.distance(originZipCode, destinationZipCode) || 0;
  return ZONE_MAX_MILES.findIndex((maxMiles) => miles <= maxMiles) + 1;
}

/** A military origin can be anywhere, so it gets the westernmost and easternmost time zones. */
function listTimeZones(origin) {
  if (isMilitary(origin)) return ['UTC-12', 'UTC+14'];
  // tz-lookup puts American Samoa on the wrong side of the date line.
  if (origin.state === 'AS') return ['Pacific/Pago_Pago'];
  return [findTimeZone(origin.latitude, origin.longitude)];
}

/** `mailingDate` is local to the origin. */
export function isMailingDateAllowed({ mailingDate, origin, now, maxDaysAhead }) {
  return listTimeZones(origin).some((zone) => {
    const today = DateTime.fromJSDate(now, { zone });
    const lastDate = today.plus({ days: maxDaysAhead });
    return mailingDate >= today.toISODate() && mailingDate <= lastDate.toISODate();
  });
}

export function getEndOfMailingDate(mailingDate, origin) {
  const [zone] = listTimeZones(origin);
  return DateTime.fromISO(mailingDate, { zone }).endOf('day').toJSDate();
}
