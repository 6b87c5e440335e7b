import { listLocalPostalCodes } from './searchAreas.js';
import { buildSearchPatterns, listNameKeys, mayStartDirection } from './searchKeys.js';
import { listLocalCandidates, scanCandidates } from './streetQueries.js';
import { isDirection } from './vocabulary.js';

// About the number of addresses that match "1 main" among 100 million.
const FULL_SCAN_LIMIT = 20_000;
// "100 m" and "main" match so much of the country that only local rows are worth listing.
export const SHORT_SCAN_LIMIT = 1000;
const MIN_SELECTIVE_LETTER_COUNT = 3;

function planScan({ houseNumber, terms }, area, options) {
  const nameKeys = listNameKeys(terms, options);
  if (terms.length <= 1 && terms.every(mayStartDirection)) {
    // Any name may follow "112" or "112 Nor".
    const prefixes = [...nameKeys.prefixes, ''];
    return { nameKeys: { ...nameKeys, prefixes }, scanLimit: SHORT_SCAN_LIMIT };
  }
  const nameTerms = isDirection(terms[0]) ? terms.slice(1) : terms;
  const hasSelectiveText = houseNumber
    ? nameTerms.join('').length >= MIN_SELECTIVE_LETTER_COUNT
    : nameTerms.length > 1;
  const isSelective = hasSelectiveText || area.region !== '' || area.cityTerms.length > 0;
  return { nameKeys, scanLimit: isSelective ? FULL_SCAN_LIMIT : SHORT_SCAN_LIMIT };
}

/**
 * Fetches the rows of the street index that may match `search.query`.
 *
 * @param {import('./streetSearch.js').Search} search
 * @param {object} options
 * @param {boolean} options.allowTypos
 * @param {string} options.houseNumber Empty to find streets whatever their numbers.
 * @param {string[]} [options.postalCodes] Restricts the search to these ZIP Codes.
 */
export async function fetchCandidates(database, { query, area, proximity }, options) {
  const filter = {
    houseNumber: options.houseNumber,
    patterns: buildSearchPatterns([...query.terms, ...area.cityTerms], options),
    area,
    origins: proximity.origins,
  };
  if (options.postalCodes) return listLocalCandidates(database, filter, options.postalCodes);
  if (area.postalCode.length === 5) return listLocalCandidates(database, filter, [area.postalCode]);

  const scan = planScan(query, area, options);
  const { candidates, scanned_count } = await scanCandidates(database, filter, scan);
  if (scanned_count < scan.scanLimit) return candidates;
  // The scan reached `scanLimit`, so it may have missed rows in the local ZIP Codes.
  const postalCodes = listLocalPostalCodes({ terms: query.terms, area, proximity });
  return [...candidates, ...(await listLocalCandidates(database, filter, postalCodes))];
}
