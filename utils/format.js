import { OUNCES_PER_POUND, roundMeasurement } from '@parcelwren/rules/numbers';
import { isFlatRate } from '@parcelwren/rules/packages';
import { SERVICES } from '@parcelwren/rules/services';
import { i18n } from '../locales';

function createDateFormat(options) {
  return new Intl.DateTimeFormat('en-US', { month: 'short', day: 'numeric', ...options });
}

const CALENDAR_DATE_FORMAT = createDateFormat({ weekday: 'short', timeZone: 'UTC' });
const DATE_FORMAT = createDateFormat({ year: 'numeric' });
const DATE_TIME_FORMAT = createDateFormat({ hour: 'numeric', minute: '2-digit' });

/** "Fri, Jan 15" for "2027-01-15", in every time zone. */
export function formatCalendarDate(isoDate) {
  return CALENDAR_DATE_FORMAT.format(new Date(`${isoDate}T00:00:00Z`));
}

/** "Jan 15, 2027" for an instant, in the device's time zone. */
export function formatDate(instant) {
  return DATE_FORMAT.format(new Date(instant));
}

/** "Jan 15, 3:04 PM" for an instant, in the device's time zone. */
export function formatDateTime(instant) {
  return DATE_TIME_FORMAT.format(new Date(instant));
}

export function splitWeight(weightOz) {
  return {
    pounds: Math.floor(weightOz / OUNCES_PER_POUND),
    ounces: roundMeasurement(weightOz % OUNCES_PER_POUND),
  };
}

/** "1 lb 4 oz" */
export function formatWeight(weightOz) {
  const { pounds, ounces } = splitWeight(weightOz);
  const parts = [];
  if (pounds > 0) parts.push(i18n.t('units.pounds', { value: pounds }));
  if (ounces > 0 || pounds === 0) parts.push(i18n.t('units.ounces', { value: ounces }));
  return parts.join(' ');
}

export function formatDimensions([length, width, height]) {
  return i18n.t('units.dimensions', { length, width, height });
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** "Box · 10 × 8 × 4 in · 1 lb" */
export function formatPackage({ package_type, length_in, width_in, height_in, weight_oz }) {
  return joinDetails(
    i18n.t(`packageTypes.${package_type}`),
    !isFlatRate(package_type) && formatDimensions([length_in, width_in, height_in]),
    formatWeight(weight_oz),
  );
}

/** Service names are USPS trademarks, which are not translated. */
export function formatService(service) {
  return SERVICES[service].name;
}
