import { crc32 } from 'node:zlib';
import groupBy from 'lodash/groupBy.js';
import once from 'lodash/once.js';
import zipcodes from 'zipcodes';
import { parseRequest, refuseIf } from './refusals.js';
import { addressQuerySchema } from './schemas.js';
import { isMilitary } from './zipCodes.js';

// The most common abbreviations of USPS Publication 28.
// prettier-ignore
const SUFFIXES = {
  ALLEY: 'ALY', AV: 'AVE', AVENUE: 'AVE', BOULEVARD: 'BLVD', CIRCLE: 'CIR', COURT: 'CT',
  DRIVE: 'DR', EXPRESSWAY: 'EXPY', HIGHWAY: 'HWY', LANE: 'LN', PARKWAY: 'PKWY', PLACE: 'PL',
  PLAZA: 'PLZ', ROAD: 'RD', SQUARE: 'SQ', STREET: 'ST', TERRACE: 'TER', TRAIL: 'TRL',
};
// prettier-ignore
const DIRECTIONS = {
  NORTH: 'N', SOUTH: 'S', EAST: 'E', WEST: 'W',
  NORTHEAST: 'NE', NORTHWEST: 'NW', SOUTHEAST: 'SE', SOUTHWEST: 'SW',
};
const UNITS = { APARTMENT: 'APT', BUILDING: 'BLDG', FLOOR: 'FL', ROOM: 'RM', SUITE: 'STE' };

// Triggers, listed in docs/usps.md.
const UNKNOWN_STREET = /\bNOWHERE\b/;
const AMBIGUOUS_STREET = /\bAMBIGUOUS\b/;
const MULTI_UNIT_STREET = /\bHIGHRISE\b/;
const UNKNOWN_UNIT = /\b9999$/;

// Within this distance of the ZIP Code, a different city is taken as the mistake.
const NEIGHBORING_CITY_MILES = 25;

function splitWords(text = '') {
  return text.toUpperCase().replace(/\./g, '').split(/[ ,]+/).filter(Boolean);
}

function isDirection(word) {
  return word in DIRECTIONS || Object.values(DIRECTIONS).includes(word);
}

/** Abbreviates by position, so "12 North Street" and "3 Court Street" keep their names. */
function standardizeStreet(text) {
  const words = splitWords(text);
  const suffixIndex = words.length - (isDirection(words.at(-1)) ? 2 : 1);
  return words
    .map((word, index) => {
      if (index === suffixIndex && index > 1) return SUFFIXES[word] ?? word;
      const isDirectional = index > suffixIndex || (index === 1 && suffixIndex > 2);
      return isDirectional ? (DIRECTIONS[word] ?? word) : word;
    })
    .join(' ');
}

function standardizeUnit(text) {
  return splitWords(text)
    .map((word) => UNITS[word] ?? word)
    .join(' ');
}

function buildCityKey({ city, state }) {
  return [...splitWords(city), state].join(' ').replace(/^ST /, 'SAINT ');
}

const getZipEntriesByCity = once(() => groupBy(Object.values(zipcodes.codes), buildCityKey));

/** Decides whether the ZIP Code or the city and state are right when they disagree. */
function resolveZipEntry(address) {
  const zipEntry = address.ZIPCode && zipcodes.lookup(address.ZIPCode);
  const cityKey = buildCityKey(address);
  if (zipEntry && buildCityKey(zipEntry) === cityKey) return zipEntry;

  const cityEntries = getZipEntriesByCity()[cityKey];
  refuseIf(!zipEntry && !cityEntries, '010004', 'Invalid City');
  if (!zipEntry) return cityEntries[0];
  if (!cityEntries || isMilitary(zipEntry)) return zipEntry;
  const isNeighboring = cityEntries.some(
    (entry) => zipcodes.distance(entry.zip, zipEntry.zip) <= NEIGHBORING_CITY_MILES,
  );
  return isNeighboring ? zipEntry : cityEntries[0];
}

/** Returns the address as USPS spells it, or refuses it. The ZIP+4 is a stable hash. */
export function standardizeAddress(address) {
  const zipEntry = resolveZipEntry(address);
  const streetAddress = standardizeStreet(address.streetAddress);
  const secondaryAddress = standardizeUnit(address.secondaryAddress);
  const hasDeliveryPoint = /\d|^GENERAL DELIVERY$/.test(streetAddress) || isMilitary(zipEntry);
  refuseIf(!hasDeliveryPoint || UNKNOWN_STREET.test(streetAddress), '010005', 'Address Not Found');
  refuseIf(AMBIGUOUS_STREET.test(streetAddress), '010006', 'Multiple addresses were found');
  return {
    streetAddress,
    secondaryAddress,
    city: zipEntry.city.toUpperCase(),
    state: zipEntry.state,
    ZIPCode: zipEntry.zip,
    ZIPPlus4: String(1000 + (crc32(`${streetAddress} ${zipEntry.zip}`) % 9000)),
  };
}

function getDpvConfirmation({ streetAddress, secondaryAddress }) {
  if (UNKNOWN_UNIT.test(secondaryAddress)) return 'S';
  return MULTI_UNIT_STREET.test(streetAddress) && !secondaryAddress ? 'D' : 'Y';
}

export function checkAddress(query) {
  const address = standardizeAddress(parseRequest(addressQuerySchema, query));
  const DPVConfirmation = getDpvConfirmation(address);
  const isExactMatch = DPVConfirmation === 'Y';
  return {
    firm: '',
    address,
    additionalInfo: { DPVConfirmation, carrierRoute: 'C001', DPVCMRA: 'N', vacant: 'N' },
    corrections: isExactMatch ? [] : [{ code: '32', text: 'More information is needed.' }],
    matches: isExactMatch ? [{ code: '31', text: 'Single Response - exact match' }] : [],
  };
}
