// Where to look: the area typed in the form, and the places that the user ships from and to.
import { findUsRegion } from '@parcelwren/rules/usRegions';
import uniq from 'lodash/uniq.js';
import { buildTextTokens } from './addressTokens.js';
import { computeMatchCost } from './matchCost.js';
import { findPlace, listCityPlaces, listNearbyPostalCodes } from './postalCodes.js';
import { splitWords } from './vocabulary.js';

const NEARBY_POSTAL_CODE_COUNT = 12;
const MAX_LOCAL_POSTAL_CODE_COUNT = 300;
const CITY_WORD_COUNTS = [1, 2, 3];
// A past recipient's town ranks like a town this far from the sender.
const RECIPIENT_OFFSET_KM = 15;

/**
 * @typedef {{postalCode: string, cityTerms: string[], region: string}} Area A filter on streets.
 *   An empty property matches every street, and `postalCode` may be a prefix.
 * @typedef {object} Proximity
 * @property {{latitude: number, longitude: number, offsetKm: number}[]} origins
 * @property {string[]} postalCodes
 */

const UNRESTRICTED_AREA = { postalCode: '', cityTerms: [], region: '' };

/**
 * The areas to try, narrowest first. The last is unrestricted, because the form may still hold
 * the city of an address that is being replaced.
 *
 * @returns {Area[]}
 */
export function listSearchAreas({ city = '', region = '', postal_code = '' }) {
  const postalCode = postal_code.match(/^\d{1,5}/)?.[0];
  const cityArea = {
    postalCode: '',
    cityTerms: splitWords(city),
    region: findUsRegion(region) ?? '',
  };
  const areas = [];
  if (postalCode) {
    // A complete ZIP Code overrides the city, for which USPS accepts names that we do not know.
    areas.push({ ...(postalCode.length === 5 ? UNRESTRICTED_AREA : cityArea), postalCode });
  }
  if (cityArea.cityTerms.length > 0) areas.push(cityArea);
  if (cityArea.region) areas.push({ ...UNRESTRICTED_AREA, region: cityArea.region });
  return [...areas, UNRESTRICTED_AREA];
}

/** The match cost of the area's city. SQL has already applied its region and postal code. */
export function computeCityCost({ cityTerms }, street) {
  if (cityTerms.length === 0) return 0;
  const cities = [street.city, ...street.other_cities];
  return Math.min(
    ...cities.map((city) => computeMatchCost(cityTerms, buildTextTokens(city, 'city'))),
  );
}

/** @returns {Proximity} */
export function buildProximity({ senderPostalCode, recipientPostalCodes }) {
  const sender = findPlace(senderPostalCode);
  const recipients = uniq(recipientPostalCodes).map(findPlace).filter(Boolean);
  const toOrigins = (place, offsetKm) => (place?.center ? [{ ...place.center, offsetKm }] : []);
  return {
    origins: [
      ...toOrigins(sender, 0),
      ...recipients.flatMap((place) => toOrigins(place, RECIPIENT_OFFSET_KM)),
    ],
    postalCodes: [
      ...(sender ? listNearbyPostalCodes(sender).slice(0, NEARBY_POSTAL_CODE_COUNT) : []),
      ...recipients.map((place) => place.postal_code),
    ],
  };
}

/** The ZIP Codes that `terms` name after the street, directly or by their city. */
function listTypedPostalCodes([, ...terms], region) {
  const places = terms.flatMap((_, index) =>
    CITY_WORD_COUNTS.flatMap((count) => listCityPlaces(terms.slice(index, index + count), region)),
  );
  return [
    ...terms.filter((term) => /^\d{5}$/.test(term)),
    ...places.map((place) => place.postal_code),
  ];
}

/** The ZIP Codes to search in full when a query matches too much to scan the whole country. */
export function listLocalPostalCodes({ terms, area, proximity }) {
  return uniq([
    ...proximity.postalCodes,
    ...listCityPlaces(area.cityTerms, area.region).map((place) => place.postal_code),
    ...listTypedPostalCodes(terms, area.region),
  ]).slice(0, MAX_LOCAL_POSTAL_CODE_COUNT);
}
