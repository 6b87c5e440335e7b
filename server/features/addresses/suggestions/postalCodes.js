import groupBy from 'lodash/groupBy.js';
import once from 'lodash/once.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import sortedIndexBy from 'lodash/sortedIndexBy.js';
import uniq from 'lodash/uniq.js';
import zipcodes from 'zipcodes';
import { toDisplayCase } from './displayCase.js';
import { isPrefixTypo } from './typos.js';
import { listSpellings, splitWords } from './vocabulary.js';

export const KILOMETERS_PER_DEGREE = 111;
// Washington, DC has the most ZIP Codes of any city, just under this number.
const MAX_PLACE_COUNT = 300;

/**
 * @typedef {object} Place
 * @property {string} postal_code
 * @property {string} city The postal city.
 * @property {string} region
 * @property {{latitude: number, longitude: number} | null} center
 */

function getCenter({ latitude, longitude }) {
  return latitude ? { latitude, longitude } : null;
}

function toPlace(entry) {
  const city = toDisplayCase(entry.city);
  return { postal_code: entry.zip, city, region: entry.state, center: getCenter(entry) };
}

/** @returns {Place | null} The place of a ZIP Code, given with or without its +4. */
export function findPlace(postalCode) {
  const entry = /^\d{5}/.test(postalCode) && zipcodes.lookup(postalCode.slice(0, 5));
  return entry ? toPlace(entry) : null;
}

/** An equirectangular approximation, which is enough for ranking. Infinity if either is null. */
export function computeDistanceKm(origin, destination) {
  if (!origin || !destination) return Infinity;
  const longitudeScale = Math.cos((origin.latitude * Math.PI) / 180);
  const degrees = Math.hypot(
    destination.latitude - origin.latitude,
    (destination.longitude - origin.longitude) * longitudeScale,
  );
  return degrees * KILOMETERS_PER_DEGREE;
}

/** The ZIP Codes that share the first three digits of `place`, nearest first. */
export function listNearbyPostalCodes({ postal_code, center }) {
  const entries = range(100)
    .map((number) => zipcodes.lookup(postal_code.slice(0, 3) + String(number).padStart(2, '0')))
    .filter(Boolean);
  return sortBy(entries, (entry) => computeDistanceKm(center, getCenter(entry))).map(
    ({ zip }) => zip,
  );
}

function expandCityWord(word) {
  return word === 'st' || word === 'saint' ? 'saint' : (listSpellings(word)[1] ?? word);
}

/** Equal for "St. Mary's" and "Saint Marys", and for "McLean" and "Mc Lean". */
export function getCityKey(words) {
  return words.map(expandCityWord).join('');
}

/** One element per city name, sorted by key. Built on first use, to keep start-up fast. */
const getCityIndex = once(() => {
  const usEntries = Object.values(zipcodes.codes).filter(({ country }) => country === 'US');
  const cities = Object.entries(groupBy(usEntries, 'city')).map(([name, entries]) => ({
    key: getCityKey(splitWords(name)),
    entries,
  }));
  return sortBy(cities, 'key');
});

function listCitiesByKeyPrefix(prefix) {
  const cityIndex = getCityIndex();
  const findIndex = (key) => sortedIndexBy(cityIndex, { key }, 'key');
  return cityIndex.slice(findIndex(prefix), findIndex(`${prefix}~`));
}

function listEntries(cities, region) {
  return cities
    .flatMap(({ entries }) => entries)
    .filter(({ state }) => !region || state === region);
}

function listExactEntries(words, region) {
  const key = getCityKey(words);
  return listEntries(
    listCitiesByKeyPrefix(key).filter((city) => city.key === key),
    region,
  );
}

function listPrefixEntries(words, region) {
  // The last word may be an abbreviation ("Ft") or unfinished ("St" for Stowe).
  const prefixes = uniq([getCityKey(words), getCityKey(words.slice(0, -1)) + words.at(-1)]);
  return listEntries(uniq(prefixes.flatMap(listCitiesByKeyPrefix)), region);
}

function listTypoEntries(words, region) {
  const key = getCityKey(words);
  return listEntries(
    getCityIndex().filter((city) => isPrefixTypo(key, city.key)),
    region,
  );
}

/** @returns {Place[]} The places whose city is exactly `words`. `region` is optional. */
export function listCityPlaces(words, region) {
  return words.length === 0 ? [] : listExactEntries(words, region).map(toPlace);
}

/**
 * Finds the places of a city that may be unfinished or misspelled. Exact names come first, then
 * the cities nearest to `origin`, then those with the most ZIP Codes.
 *
 * @returns {Place[]}
 */
export function searchPlaces({ city, region, origin }) {
  const words = splitWords(city);
  if (words.length === 0) return [];
  const exactEntries = new Set(listExactEntries(words, region));
  const prefixEntries = listPrefixEntries(words, region);
  const entries = prefixEntries.length > 0 ? prefixEntries : listTypoEntries(words, region);
  const entriesByCity = groupBy(entries, (entry) => `${entry.city}|${entry.state}`);
  const rankedCities = sortBy(Object.values(entriesByCity), [
    ([firstEntry]) => !exactEntries.has(firstEntry),
    ([firstEntry]) => computeDistanceKm(origin, getCenter(firstEntry)),
    (cityEntries) => -cityEntries.length,
  ]);
  return rankedCities.flat().slice(0, MAX_PLACE_COUNT).map(toPlace);
}
