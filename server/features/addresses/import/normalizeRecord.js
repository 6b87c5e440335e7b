import { MAX_LINE_LENGTH } from '@parcelwren/rules/address';
import { findPrintError, normalizeWhitespace } from '@parcelwren/rules/text';
import { findUsRegion, normalizeZipCode } from '@parcelwren/rules/usRegions';
import uniqBy from 'lodash/uniqBy.js';
import { analyzeStreetName, buildSearchText } from '../suggestions/addressTokens.js';
import { formatStreetName, toDisplayCase } from '../suggestions/displayCase.js';
import {
  getNumberKey,
  MAX_HOUSE_NUMBER_LENGTH,
  normalizeHouseNumber,
} from '../suggestions/houseNumbers.js';
import {
  computeDistanceKm,
  findPlace,
  getCityKey,
  listCityPlaces,
} from '../suggestions/postalCodes.js';
import { formatUnit, getUnitKey } from '../suggestions/units.js';
import { getCanonicalSpelling, splitWords } from '../suggestions/vocabulary.js';

const MAX_ZIP_CODE_RADIUS_KM = 1000;
// "12.5" is in use as a house number; "1.568" and "1 568" are ambiguous.
const HOUSE_NUMBER = /^(?!\d+ \d+$)[A-Z\d][A-Z\d /-]*(\.\d)?$/;
const PLACEHOLDER = /^(unincorporated|not stated|unknown|none|<?null>?|#?n\/a|nan?|-+)$/i;

function cleanText(text = '') {
  const cleanedText = normalizeWhitespace(text.normalize());
  return PLACEHOLDER.test(cleanedText) ? '' : cleanedText;
}

/** Undoes a spreadsheet's number format: "1,204.0" becomes "1204". */
function removeNumberFormat(text) {
  return /^\d+(,\d{3})*(\.0+)?$/.test(text) ? text.replace(/,|\.0+$/g, '') : text;
}

/** Returns five digits, or '' when `text` is not a ZIP Code. */
function parseZipCode(text, region) {
  const digits = removeNumberFormat(cleanText(text));
  if (/^\d{3,4}$/.test(digits)) {
    // A spreadsheet drops leading zeros. The state confirms that this is what happened.
    const place = findPlace(digits.padStart(5, '0'));
    return place?.region === region ? place.postal_code : '';
  }
  const zipCode = normalizeZipCode(digits)?.slice(0, 5) ?? '';
  return zipCode === '00000' ? '' : zipCode;
}

/** Other countries have five-digit postal codes too, so without a state the coordinates decide. */
function isOutsideUs(record, region, place) {
  if (region) return false;
  if (cleanText(record.region)) return true;
  const position = { latitude: Number(record.latitude), longitude: Number(record.longitude) };
  if (!position.latitude || !place?.center) return false;
  return computeDistanceKm(place.center, position) > MAX_ZIP_CODE_RADIUS_KM;
}

/** The place of a row whose ZIP Code is missing, or newer than the ZIP Code table. */
function inferPlace({ zipCode, city, region }) {
  if (!city || !region) return null;
  const cityPlaces = listCityPlaces(splitWords(city), region);
  return { postal_code: zipCode, city, region, center: cityPlaces[0]?.center ?? null };
}

function buildStreet(name, { center, ...place }, sourceCities) {
  const toCityKey = (city) => getCityKey(splitWords(city));
  const cities = uniqBy([place.city, ...sourceCities], toCityKey);
  const street = {
    ...place,
    name: formatStreetName(name, place.region),
    other_cities: cities.slice(1),
  };
  const canonicalName = splitWords(name).map(getCanonicalSpelling).join(' ');
  return {
    ...street,
    ...center,
    street_key: [canonicalName, place.region, ...cities.map(toCityKey)].join('|'),
    name_key: analyzeStreetName(name, place.region).nameKey,
    search_text: buildSearchText(street),
  };
}

/**
 * @param {import('./layouts.js').AddressRecord} record
 * @returns {{street: object} | {skipReason: string}} `street` is a row of the `streets` table.
 */
export function normalizeStreet(record) {
  const name = cleanText(record.street);
  if (name.includes('\ufffd')) return { skipReason: 'street is not UTF-8 text' };
  if (findPrintError(name, MAX_LINE_LENGTH))
    return { skipReason: 'street too long or not printable' };
  if (splitWords(name).length === 0) return { skipReason: 'no street' };

  const region = findUsRegion(cleanText(record.region));
  const zipCode = parseZipCode(record.postalCode, region);
  const cities = record.cities
    .map((city) => toDisplayCase(cleanText(city)))
    .filter((city) => city && !findPrintError(city, MAX_LINE_LENGTH));
  const place = findPlace(zipCode) ?? inferPlace({ zipCode, city: cities[0], region });
  if (isOutsideUs(record, region, place)) return { skipReason: 'outside the US' };
  if (!place) return { skipReason: 'no known ZIP Code, and no city with state' };
  return { street: buildStreet(name, place, cities) };
}

/**
 * @param {import('./layouts.js').AddressRecord} record
 * @returns {{address: object} | {skipReason: string}} The house number and unit, with their keys.
 */
export function normalizeNumberAndUnit(record) {
  const houseNumber = normalizeHouseNumber(removeNumberFormat(record.number));
  const numberKey = getNumberKey(houseNumber);
  if (numberKey === 0) return { skipReason: 'no house number' };
  if (houseNumber.length > MAX_HOUSE_NUMBER_LENGTH || !HOUSE_NUMBER.test(houseNumber)) {
    return { skipReason: 'invalid house number' };
  }
  const hasUnit = record.unit && !findPrintError(record.unit, MAX_LINE_LENGTH);
  const unit = hasUnit ? formatUnit(cleanText(record.unit)) : '';
  return { address: { houseNumber, numberKey, unit, unitKey: unit && getUnitKey(unit) } };
}
