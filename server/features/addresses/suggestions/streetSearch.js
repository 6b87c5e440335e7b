import { BLANK_ADDRESS } from '@parcelwren/rules/address';
import { getNumberKey } from './houseNumbers.js';
import { TYPO_COST } from './matchCost.js';
import { parseStreetQuery } from './parseStreetQuery.js';
import { listLocalPostalCodes, listSearchAreas } from './searchAreas.js';
import { buildSearchPatterns, listNameKeys } from './searchKeys.js';
import { listBuildingUnits, listCandidates } from './streetQueries.js';
import { getLowestCost, matchCandidate, rankMatches } from './streetRanking.js';
import { isDirection } from './vocabulary.js';

// Enough for the most common house number on every Main St among 100 million addresses.
const FULL_SCAN_LIMIT = 20_000;
// "100 m" matches too much of the country for any but local addresses to be worth listing.
const SHORT_SCAN_LIMIT = 1000;
const MIN_SELECTIVE_LETTER_COUNT = 3;
// With this many matches free of typos, a search for typos would add nothing that is seen.
const SUFFICIENT_MATCH_COUNT = 5;
// Every typed word is in the address, in sequence, and at most the last is unfinished.
const MAX_LITERAL_MATCH_COST = 0.5;

const unitCollator = new Intl.Collator('en-US', { numeric: true });

/** Chooses the index ranges to scan. With a `scanLimit` of 0, only `postalCodes` are searched. */
function planScan({ query: { terms }, area, proximity, onlyPostalCodes }, { allowTypos }) {
  const postalCodes = onlyPostalCodes ?? listLocalPostalCodes({ terms, area, proximity });
  if (onlyPostalCodes || area.postalCode.length === 5) {
    return { nameKeys: { prefixes: [], words: [] }, scanLimit: 0, postalCodes };
  }
  const nameKeys = listNameKeys(terms, { allowTypos });
  if (terms.every(isDirection)) {
    // Any name may follow "112" or "112 North".
    const prefixes = [...nameKeys.prefixes, ''];
    return { nameKeys: { ...nameKeys, prefixes }, scanLimit: SHORT_SCAN_LIMIT, postalCodes };
  }
  const nameTerms = isDirection(terms[0]) ? terms.slice(1) : terms;
  const isSelective = nameTerms.join('').length >= MIN_SELECTIVE_LETTER_COUNT;
  return { nameKeys, scanLimit: isSelective ? FULL_SCAN_LIMIT : SHORT_SCAN_LIMIT, postalCodes };
}

async function fetchMatches(database, search, options) {
  const { query, area, proximity, numberKey } = search;
  const candidates = await listCandidates(database, {
    ...planScan(search, options),
    numberKey,
    area,
    origins: proximity.origins,
    patterns: buildSearchPatterns([...query.terms, ...area.cityTerms], options),
  });
  return candidates
    .map((street) => matchCandidate(street, search))
    .filter(({ cost }) => Number.isFinite(cost));
}

async function fetchExactThenTypoMatches(database, search) {
  const matches = await fetchMatches(database, search, { allowTypos: false });
  const exactMatchCount = matches.filter(({ cost }) => cost < TYPO_COST).length;
  if (exactMatchCount >= SUFFICIENT_MATCH_COUNT) return matches;
  return [...matches, ...(await fetchMatches(database, search, { allowTypos: true }))];
}

/** Finds known addresses, then known streets on which to keep the typed number. */
async function findQueryMatches(database, search) {
  const { houseNumber } = search.query;
  const streetSearch = { ...search, numberKey: null };
  if (!houseNumber) return fetchExactThenTypoMatches(database, streetSearch);

  const addressSearch = { ...search, numberKey: getNumberKey(houseNumber) };
  const matches = await fetchExactThenTypoMatches(database, addressSearch);
  const lowestCost = getLowestCost(matches);
  if (lowestCost <= MAX_LITERAL_MATCH_COST || search.query.terms.length === 0) return matches;
  if (matches.length === 0) {
    return fetchExactThenTypoMatches(database, streetSearch);
  }
  // "14 Elm St" found 14 Elmwood St, but the same town may have an Elm St without a number 14.
  const onlyPostalCodes =
    lowestCost < TYPO_COST ? matches.map(({ street }) => street.postal_code) : undefined;
  const localSearch = { ...streetSearch, onlyPostalCodes };
  return [...matches, ...(await fetchMatches(database, localSearch, { allowTypos: false }))];
}

async function findAreaMatches(database, { queries, area, proximity }) {
  const matches = [];
  for (const query of queries) {
    matches.push(...(await findQueryMatches(database, { query, area, proximity })));
    if (getLowestCost(matches) <= MAX_LITERAL_MATCH_COST) break;
  }
  return rankMatches(matches);
}

function buildSuggestion({ street, houseNumber, unit }, units) {
  const { name, city, region, postal_code } = street;
  const street1 = `${houseNumber} ${name}`.trim();
  return {
    address: { ...BLANK_ADDRESS, street1, street2: unit, city, region, postal_code },
    source: 'index',
    ...(units.length > 0 && { units: units.toSorted(unitCollator.compare) }),
  };
}

/**
 * Suggests addresses from the street index, best first.
 *
 * @param {object} search
 * @param {string} search.text The content of the street field.
 * @param {{city?: string, region?: string, postal_code?: string}} search.typedFields
 * @param {import('./searchAreas.js').Proximity} search.proximity
 * @param {number} search.limit
 */
export async function searchStreetIndex(database, { text, typedFields, proximity, limit }) {
  const queries = parseStreetQuery(text);
  for (const area of listSearchAreas(typedFields)) {
    const rankedMatches = await findAreaMatches(database, { queries, area, proximity });
    if (rankedMatches.length === 0) continue;
    const matches = rankedMatches.slice(0, limit);
    const buildings = matches.map(({ street, houseNumber }) => ({
      streetId: street.id,
      houseNumber,
    }));
    const unitLists = await listBuildingUnits(database, buildings);
    return matches.map((match, index) => buildSuggestion(match, unitLists[index]));
  }
  return [];
}
