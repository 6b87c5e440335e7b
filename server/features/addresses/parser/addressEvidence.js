// Cheap checks on either side of the model: where to run it, and whether its result is an address at all.
import sum from 'lodash/sum.js';
import { hasEntry } from './lexicon.js';
import { findPlaceMatches } from './placeMatches.js';

const MAX_WINDOW_TOKEN_COUNT = 240;
const NEIGHBORHOOD_TOKEN_COUNT = 12;
const STREET_CATEGORIES = new Set([
  'streetType',
  'st',
  'dr',
  'streetPrefix',
  'streetSuffix',
  'compoundStreet',
  'route',
  'box',
  'regionstreetType',
]);
const WEAK_STREET_CATEGORIES = new Set(['direction', 'placeType']);
const SCORE_BY_MATCH_TYPE = {
  cityOfZip: 3,
  stateOfZip: 3,
  cityOfState: 2,
  postalCA: 3,
  postalGB: 3,
  postalBR: 3,
  postalOfCountry: 2,
  guessedCountryName: 1,
};

function scoreToken(token, matches) {
  const scores = matches.map(({ type }) => SCORE_BY_MATCH_TYPE[type] ?? 0);
  return Math.max(STREET_CATEGORIES.has(token.category) ? 1 : 0, ...scores);
}

/** Returns the tokens around the densest address evidence, which bounds the model's time and memory on long text. */
export function selectAddressWindow(tokens) {
  if (tokens.length <= MAX_WINDOW_TOKEN_COUNT) return tokens;
  const { matchesByStart } = findPlaceMatches(tokens);
  const scores = tokens.map((token, index) => scoreToken(token, matchesByStart[index]));
  const densities = scores.map((_, index) =>
    sum(scores.slice(index, index + NEIGHBORHOOD_TOKEN_COUNT)),
  );
  const start = Math.max(densities.indexOf(Math.max(...densities)) - MAX_WINDOW_TOKEN_COUNT / 2, 0);
  return tokens.slice(start, start + MAX_WINDOW_TOKEN_COUNT);
}

/** True when the fields hold a postal code, a known city or a street word; "2 large eggs" has none of them. */
export function hasAddressEvidence(tokens, spansByField) {
  const getTokens = (field) =>
    spansByField[field].flatMap(({ start, end }) => tokens.slice(start, end));
  const cityKey = getTokens('city')
    .map((token) => token.placeKey)
    .join('');
  return (
    spansByField.postal_code.length > 0 ||
    hasEntry('city', cityKey) ||
    getTokens('street1').some(
      ({ category }) => STREET_CATEGORIES.has(category) || WEAK_STREET_CATEGORIES.has(category),
    )
  );
}
