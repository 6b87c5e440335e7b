import { MAX_SHIP_DAYS_AHEAD } from '@parcelwren/rules/shipment';
import findTimeZone from '@photostructure/tz-lookup';
import range from 'lodash/range.js';
import { DateTime } from 'luxon';
import zipcodes from 'zipcodes';

// The ZIP Code data has no usable coordinates for these regions.
const REGION_TIME_ZONES = {
  AA: 'America/New_York',
  AE: 'Europe/Berlin',
  AP: 'Asia/Tokyo',
  AS: 'Pacific/Pago_Pago',
  FM: 'Pacific/Pohnpei',
  GU: 'Pacific/Guam',
  MH: 'Pacific/Majuro',
  MP: 'Pacific/Saipan',
  PW: 'Pacific/Palau',
};

function getTimeZone({ region, postal_code }) {
  if (region in REGION_TIME_ZONES) return REGION_TIME_ZONES[region];
  const exactEntry = zipcodes.lookup(postal_code.slice(0, 5));
  const { latitude, longitude } = exactEntry?.latitude
    ? exactEntry
    : zipcodes.lookupByState(region).find((entry) => entry.latitude);
  return findTimeZone(latitude, longitude);
}

/** The dates USPS accepts, as YYYY-MM-DD, starting with today at the sender's address. */
export function listShipDates(sender, now) {
  const today = DateTime.fromJSDate(now, { zone: getTimeZone(sender) });
  return range(MAX_SHIP_DAYS_AHEAD + 1).map((days) => today.plus({ days }).toISODate());
}

/** The shipment's ship date, moved to today if midnight has passed since it was quoted. */
export function resolveShipDate({ from, ship_date }, now) {
  const [today] = listShipDates(from, now);
  return ship_date && ship_date > today ? ship_date : today;
}
