import { US_REGION_NAMES } from '@parcelwren/rules/usRegions';
import { parseNumberedRoute, ROUTE_DESIGNATORS, ROUTE_NAME_KEY } from './numberedRoutes.js';
import {
  getCanonicalSpelling,
  isCommonSuffix,
  isDirection,
  listSpellings,
  splitWords,
} from './vocabulary.js';

/**
 * @typedef {object} Token One word of a stored address, which a typed term can match.
 * @property {'direction' | 'key' | 'street' | 'route' | 'city' | 'area' | 'recipient'} role
 *   `direction` precedes the street's name, `key` starts it and `street` is any later word.
 *   `route` is a numbered route's network or designator, and `area` a state or postal code.
 * @property {string[]} spellings
 * @property {string} [compound] This word and the next without the space: "parkhill".
 */

function buildWordTokens(words, role) {
  return words.map((word, index) => {
    const nextWord = words[index + 1];
    const spellings = listSpellings(word);
    return {
      role,
      // A final "St" never means Saint.
      spellings: nextWord
        ? spellings
        : spellings.filter((text) => text !== 'saint' || text === word),
      compound: nextWord && !/\d/.test(word) ? word + nextWord : undefined,
    };
  });
}

/** @returns {Token[]} */
export function buildTextTokens(text, role) {
  return buildWordTokens(splitWords(text), role);
}

/** In "North St" and "West Rd Ext" the direction is the name; in "N St Paul St" it is not. */
function hasLeadingDirection([firstWord, ...otherWords]) {
  if (!isDirection(firstWord) || otherWords.length === 0) return false;
  const isModifier = (word) => isDirection(word) || getCanonicalSpelling(word) === 'ext';
  return !(isCommonSuffix(otherWords[0]) && otherWords.slice(1).every(isModifier));
}

/**
 * Tokenizes a street name that has at least one word.
 *
 * @returns {{nameKey: string, tokens: Token[]}}
 */
export function analyzeStreetName(name, region) {
  const words = splitWords(name);
  const nameIndex = hasLeadingDirection(words) ? 1 : 0;
  const tokens = buildWordTokens(words, 'street');
  const directionTokens = nameIndex === 1 ? [{ ...tokens[0], role: 'direction' }] : [];

  const route = parseNumberedRoute(words.slice(nameIndex), region);
  if (route) {
    return {
      nameKey: ROUTE_NAME_KEY,
      tokens: [
        ...directionTokens,
        { role: 'route', spellings: route.networkSpellings },
        { role: 'route', spellings: ROUTE_DESIGNATORS },
        ...tokens.slice(nameIndex + route.numberIndex),
      ],
    };
  }
  const [keyToken, ...laterTokens] = tokens.slice(nameIndex);
  return {
    nameKey: getCanonicalSpelling(words[nameIndex]),
    tokens: [...directionTokens, { ...keyToken, role: 'key' }, ...laterTokens],
  };
}

/** The tokens that follow the city: state code, state name and postal code. */
export function buildAreaTokens({ region, postal_code }) {
  const words = splitWords(`${region} ${US_REGION_NAMES[region] ?? ''} ${postal_code}`);
  return words.map((word) => ({ role: 'area', spellings: [word] }));
}

/** The `search_text` of a street, which SQL filters by before `computeMatchCost` ranks. */
export function buildSearchText(street) {
  const tokens = [
    ...analyzeStreetName(street.name, street.region).tokens,
    ...[street.city, ...street.other_cities].flatMap((city) => buildTextTokens(city, 'city')),
    ...buildAreaTokens(street),
  ];
  const words = tokens.flatMap(({ spellings, compound }) => [...spellings, compound]);
  return ` ${words.filter(Boolean).join(' ')} `;
}
