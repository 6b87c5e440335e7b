import { BLANK_ADDRESS } from '@parcelwren/rules/address';
import { TYPO_COST } from './matchCost.js';
import { parseStreetQuery } from './parseStreetQuery.js';
import { listSearchAreas } from './searchAreas.js';
import { fetchCandidates } from './streetCandidates.js';
import { listUnits } from './streetQueries.js';
import { getLowestCost, matchCandidate, rankMatches } from './streetRanking.js';

/**
 * @typedef {object} Search
 * @property {import('./parseStreetQuery.js').StreetQuery} query
 * @property {import('./searchAreas.js').Area} area
 * @property {import('./searchAreas.js').Proximity} proximity
 */

// Every typed word is in the address, in sequence, and at most the last is unfinished.
const MAX_LITERAL_MATCH_COST = 0.5;
// After this many matches without a typo, one with a typo would be too far down to be seen.
const SUFFICIENT_MATCH_COUNT = 5;
// Text this long hardly ever matches another address at the same number by accident.
const DISTINCTIVE_LETTER_COUNT = 8;

const unitCollator = new Intl.Collator('en-US', { numeric: true });

async function fetchMatches(database, search, options) {
  const candidates = await fetchCandidates(database, search, options);
  return candidates
    .map((street) => matchCandidate(street, search))
    .filter(({ cost }) => Number.isFinite(cost));
}

/** Finds known addresses or, when no house number is typed, known streets. */
async function findKnownMatches(database, search) {
  const { houseNumber, terms } = search.query;
  const matches = await fetchMatches(database, search, { houseNumber, allowTypos: false });
  const exactMatchCount = matches.filter(({ cost }) => cost < TYPO_COST).length;
  const isDistinctive = houseNumber && terms.join('').length >= DISTINCTIVE_LETTER_COUNT;
  if (exactMatchCount >= (isDistinctive ? 1 : SUFFICIENT_MATCH_COUNT)) return matches;
  return [...matches, ...(await fetchMatches(database, search, { houseNumber, allowTypos: true }))];
}

/** Finds streets on which to keep the typed number. The better `knownMatches` are, the fewer. */
async function findUnknownNumberMatches(database, search, knownMatches) {
  const { houseNumber, terms } = search.query;
  const lowestCost = getLowestCost(knownMatches);
  if (!houseNumber || terms.length === 0 || lowestCost <= MAX_LITERAL_MATCH_COST) return [];

  const options = { houseNumber: '', allowTypos: false };
  if (lowestCost < TYPO_COST) {
    // "14 Elm St" found 14 Elmwood St, but that town may also have an Elm St without a number 14.
    const postalCodes = knownMatches.map(({ street }) => street.postal_code).filter(Boolean);
    return fetchMatches(database, search, { ...options, postalCodes });
  }
  const matches = await fetchMatches(database, search, options);
  const hasMatches = matches.length > 0 || knownMatches.length > 0;
  return hasMatches ? matches : fetchMatches(database, search, { ...options, allowTypos: true });
}

async function findAreaMatches(database, { queries, area, proximity }) {
  const matches = [];
  for (const query of queries) {
    const search = { query, area, proximity };
    const knownMatches = await findKnownMatches(database, search);
    matches.push(
      ...knownMatches,
      ...(await findUnknownNumberMatches(database, search, knownMatches)),
    );
    if (getLowestCost(matches) <= MAX_LITERAL_MATCH_COST) break;
  }
  return rankMatches(matches);
}

async function buildSuggestion(database, { street, houseNumber, unit }) {
  const { id: streetId, name, city, region, postal_code } = street;
  const street1 = `${houseNumber} ${name}`.trim();
  const units = street.has_units ? await listUnits(database, { streetId, houseNumber }) : [];
  return {
    address: { ...BLANK_ADDRESS, street1, street2: unit, city, region, postal_code },
    source: 'index',
    ...(units.length > 0 && { units: units.toSorted(unitCollator.compare) }),
  };
}

/**
 * Suggests addresses from the street index, best first.
 *
 * @param {object} request
 * @param {string} request.text The content of the street field.
 * @param {{city?: string, region?: string, postal_code?: string}} request.typedFields
 * @param {import('./searchAreas.js').Proximity} request.proximity
 * @param {number} request.limit
 */
export async function searchStreetIndex(database, { text, typedFields, proximity, limit }) {
  const queries = parseStreetQuery(text);
  for (const area of listSearchAreas(typedFields)) {
    const matches = await findAreaMatches(database, { queries, area, proximity });
    if (matches.length > 0) {
      return Promise.all(matches.slice(0, limit).map((match) => buildSuggestion(database, match)));
    }
  }
  return [];
}
