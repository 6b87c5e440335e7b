import { usesZipCode } from '@parcelwren/rules/address';
import { findCountryCode } from '@parcelwren/rules/countries';
import { findUsRegion, normalizeZipCode } from '@parcelwren/rules/usRegions';
import uniqBy from 'lodash/uniqBy.js';
import { findPlace, searchPlaces } from './postalCodes.js';
import { searchRecipients } from './recipientSearch.js';
import { findUserPostalCodes } from './recipientSearchQueries.js';
import { buildProximity } from './searchAreas.js';
import { searchStreetIndex } from './streetSearch.js';
import { formatUnit, getUnitKey } from './units.js';
import { getCanonicalSpelling, splitWords } from './vocabulary.js';

const MIN_QUERY_LENGTH = 3;
const MAX_TERM_COUNT = 20;
const MAX_TERM_LENGTH = 50;
const MAX_SUGGESTION_COUNT = 8;

/** Equal for "24 Beacon Street #2" and "24 Beacon St, Apt 2" in one postal code. */
function getLocationKey({ street1, street2, city, postal_code, country }) {
  return [
    splitWords(street1).map(getCanonicalSpelling).join(' '),
    getUnitKey(formatUnit(street2)),
    country === 'US'
      ? postal_code.slice(0, 5)
      : splitWords(`${country} ${city} ${postal_code}`).join(''),
  ].join('|');
}

function getRecipientKey({ address }) {
  return `${splitWords(`${address.name} ${address.company}`).join(' ')}|${getLocationKey(address)}`;
}

function isSearchable(text) {
  const terms = splitWords(text);
  return (
    text.length >= MIN_QUERY_LENGTH &&
    terms.length > 0 &&
    terms.length <= MAX_TERM_COUNT &&
    terms.every((term) => term.length <= MAX_TERM_LENGTH)
  );
}

async function suggestStreets(pool, user, { q, field, country, near, ...typedFields }) {
  const countryCode = findCountryCode(country || 'US');
  if (field !== 'street1' || !usesZipCode(countryCode)) return [];
  const { sender, recipients } = await findUserPostalCodes(pool, user);
  return searchStreetIndex(pool, {
    text: q,
    // USPS addresses a territory, such as Puerto Rico, as a state.
    typedFields: countryCode === 'US' ? typedFields : { ...typedFields, region: countryCode },
    proximity: buildProximity({
      senderPostalCode: near || sender,
      recipientPostalCodes: recipients,
    }),
    limit: MAX_SUGGESTION_COUNT,
  });
}

/** Lists saved recipients, then past recipients, then addresses of the street index. */
export async function listSuggestions({ pool }, user, query) {
  if (!isSearchable(query.q)) return [];

  const [recipients, streets] = await Promise.all([
    searchRecipients(pool, { userId: user.id, text: query.q, typedFields: query }),
    suggestStreets(pool, user, query),
  ]);
  const recipientLocations = new Set(recipients.map(({ address }) => getLocationKey(address)));
  return [
    ...uniqBy(recipients, getRecipientKey),
    ...streets.filter(({ address }) => !recipientLocations.has(getLocationKey(address))),
  ].slice(0, MAX_SUGGESTION_COUNT);
}

async function findPlaces(pool, user, { postal_code, city, region, near }) {
  if (postal_code) {
    const place = findPlace(normalizeZipCode(postal_code) ?? '');
    return place ? [place] : [];
  }
  const sender = findPlace(near || (await findUserPostalCodes(pool, user)).sender);
  return searchPlaces({ city, region: findUsRegion(region), origin: sender?.center });
}

/** Lists the city and state of `query.postal_code`, or else the ZIP Codes of `query.city`. */
export async function listPlaces({ pool }, user, query) {
  const places = await findPlaces(pool, user, query);
  return places.map(({ postal_code, city, region }) => ({ postal_code, city, region }));
}
