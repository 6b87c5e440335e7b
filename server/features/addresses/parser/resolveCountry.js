import { TERRITORY_REGIONS } from '@parcelwren/rules/usRegions';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { hasEntry } from './lexicon.js';
import {
  ALL_COUNTRIES,
  findCountryCode,
  findRegionCode,
  formatZipCode,
  isPostalCodeValid,
  isZipCodeInState,
} from './places.js';
import { toPlaceKey } from './text.js';

const COMMON_DESTINATIONS = new Set(['CA', 'GB', 'AU', 'DE', 'FR', 'JP', 'MX', 'NL', 'IT', 'BR']);
const EVIDENCE_SCORES = {
  domestic: 2,
  commonDestination: 1,
  postalFormat: 3,
  city: 2,
  region: 2,
  phone: 2,
};
const MIN_CERTAIN_MARGIN = 1;

function matchesPostalFormat({ postal_code: postalCode, city, region }, country) {
  if (country !== 'US') return isPostalCodeValid(postalCode, country);
  const zipCode = formatZipCode(postalCode);
  if (!zipCode) return false;
  if (findRegionCode('US', toPlaceKey(region)) || !city) return postalCode.length >= 5;
  // Many countries use five digits, so without a state the city has to agree with the ZIP code.
  return hasEntry('zipCity', `${zipCode.slice(0, 5)}:${toPlaceKey(city)}`);
}

function hasItalianFormat({ street1, postal_code: postalCode }) {
  return (
    /^(?:via|viale|corso|piazza|vicolo|largo) /i.test(street1) &&
    isPostalCodeValid(postalCode, 'IT')
  );
}

function rankCountries(fields) {
  const [cityKey, regionKey] = [toPlaceKey(fields.city), toPlaceKey(fields.region)];
  const phoneCountry = parsePhoneNumberFromString(fields.phone)?.country;
  const scoreCountry = (country) => {
    const evidence = {
      domestic: country === 'US',
      commonDestination: COMMON_DESTINATIONS.has(country),
      postalFormat: fields.postal_code !== '' && matchesPostalFormat(fields, country),
      city: hasEntry('countryCity', `${country}:${cityKey}`),
      region: hasEntry('countryRegion', `${country}:${regionKey}`),
      phone: country === phoneCountry,
    };
    return Object.entries(EVIDENCE_SCORES).reduce(
      (sum, [name, score]) => sum + (evidence[name] ? score : 0),
      0,
    );
  };
  return ALL_COUNTRIES.map((country) => ({ country, score: scoreCountry(country) })).sort(
    (a, b) => b.score - a.score,
  );
}

function isCountryItalianProvince(fields) {
  return hasItalianFormat(fields) && hasEntry('countryRegion', `IT:${toPlaceKey(fields.country)}`);
}

function isCountryStateOfCity({ city, postal_code: postalCode, country }) {
  const zipCode = formatZipCode(postalCode).slice(0, 5);
  return (
    hasEntry('zipCity', `${zipCode}:${toPlaceKey(city)}`) &&
    isZipCodeInState(zipCode, findRegionCode('US', toPlaceKey(country)))
  );
}

/** Moves the code in "50131 Firenze FI" or "Dover 19901 DE" from `country` to `region`. */
export function reassignRegionCode(fields) {
  const isRegion =
    !fields.region && (isCountryItalianProvince(fields) || isCountryStateOfCity(fields));
  return isRegion ? { ...fields, region: fields.country, country: '' } : fields;
}

/** Returns the code of a US territory that is written as the country, or ''. */
export function findTerritoryCode(countryText) {
  const code = findCountryCode(toPlaceKey(countryText));
  return TERRITORY_REGIONS.includes(code) ? code : '';
}

/** Returns `{ country, isCertain }`: the country as written, or else the one that the other fields fit best. */
export function resolveCountry(fields) {
  const writtenCode = findCountryCode(toPlaceKey(fields.country));
  const stateCode = findRegionCode('US', toPlaceKey(fields.region));
  if (writtenCode)
    return {
      country: TERRITORY_REGIONS.includes(writtenCode) ? 'US' : writtenCode,
      isCertain: true,
    };
  if (isZipCodeInState(formatZipCode(fields.postal_code), stateCode))
    return { country: 'US', isCertain: true };
  // Many Italian province codes are also US state codes, so ranking would favor the US.
  if (hasItalianFormat(fields)) return { country: 'IT', isCertain: !fields.country };
  const [best, secondBest] = rankCountries(fields);
  return {
    country: best.country,
    isCertain: !fields.country && best.score - secondBest.score >= MIN_CERTAIN_MARGIN,
  };
}
