import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import { analyzeStreetName, buildAreaTokens, buildTextTokens } from './addressTokens.js';
import { computeMatchCost } from './matchCost.js';
import { computeCityCost } from './searchAreas.js';

// On the scale of matchCost.js. "12" was typed and the index has 12A:
const LONGER_NUMBER_COST = 1.5;
// "12B" was typed and the index has only 12 or 12A:
const UNKNOWN_SUFFIX_COST = 2;
// Above a city's first letter: the "b" of "9 Elm St B" more likely starts Boston than Bldg.
const DROPPED_TERM_COST = 2.5;
// Above TYPO_COST: a known address with a typo is more likely than an address that no source has.
const UNKNOWN_NUMBER_COST = 4;
// Just below UNKNOWN_NUMBER_COST, so that beside a known address, an unknown number is offered
// only on a street that matches the text better.
const MAX_COST_ABOVE_BEST = 3.9;

// Below TYPO_COST, so that distance never ranks a typo above an exact match.
const MAX_DISTANCE_COST = 2;
const LOCAL_DISTANCE_KM = 10;
const MAX_DISTANCE_KM = 10_000;

/**
 * @typedef {object} StreetMatch
 * @property {object} street A row of `fetchCandidates`.
 * @property {string} houseNumber
 * @property {string} unit
 * @property {number} cost How far the typed text is from this address, whatever its distance.
 * @property {string} key Equal for one address that several sources or municipalities list.
 */

function matchHouseNumber(typedNumber, knownNumber) {
  if (!typedNumber || typedNumber === knownNumber) return { houseNumber: typedNumber, cost: 0 };
  if (knownNumber === null) return { houseNumber: typedNumber, cost: UNKNOWN_NUMBER_COST };
  return /^\d+$/.test(typedNumber)
    ? { houseNumber: knownNumber, cost: LONGER_NUMBER_COST }
    : { houseNumber: typedNumber, cost: UNKNOWN_SUFFIX_COST };
}

/** @returns {StreetMatch} Its cost is Infinity when `street` does not match. */
export function matchCandidate(street, { query, area }) {
  const { tokens: streetTokens } = analyzeStreetName(street.name, street.region);
  const areaTokens = buildAreaTokens(street);
  const textCosts = [street.city, ...street.other_cities].map((city) =>
    computeMatchCost(query.terms, [
      ...streetTokens,
      ...buildTextTokens(city, 'city'),
      ...areaTokens,
    ]),
  );
  const droppedTermCost = query.dropsTerm ? DROPPED_TERM_COST : 0;
  const { houseNumber, cost: numberCost } = matchHouseNumber(
    query.houseNumber,
    street.house_number,
  );
  const canonicalWords = streetTokens.map(({ spellings }) => spellings[0]);
  return {
    street,
    houseNumber,
    unit: query.unit,
    cost: numberCost + droppedTermCost + Math.min(...textCosts) + computeCityCost(area, street),
    key: [houseNumber, ...canonicalWords, street.city, street.region, street.postal_code].join(' '),
  };
}

/** Logarithmic: 10 km against 100 km matters more than 2,000 km against 2,100 km. */
function computeDistanceCost(distanceKm) {
  const scaleDistance = (kilometers) => Math.log1p(kilometers / LOCAL_DISTANCE_KM);
  const cappedDistanceKm = Math.min(distanceKm ?? Infinity, MAX_DISTANCE_KM);
  return (MAX_DISTANCE_COST * scaleDistance(cappedDistanceKm)) / scaleDistance(MAX_DISTANCE_KM);
}

/** Infinity when there are no matches. */
export function getLowestCost(matches) {
  return Math.min(...matches.map(({ cost }) => cost));
}

/** Sorts by cost and distance, without duplicates or matches far worse than the best. */
export function rankMatches(matches) {
  const maxCost = getLowestCost(matches) + MAX_COST_ABOVE_BEST;
  const sortedMatches = sortBy(
    matches.filter(({ cost }) => cost < maxCost),
    [({ cost, street }) => cost + computeDistanceCost(street.distance_km), 'key'],
  );
  return uniqBy(sortedMatches, 'key');
}
