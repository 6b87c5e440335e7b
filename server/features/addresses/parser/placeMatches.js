import { hasEntry } from './lexicon.js';
import {
  findCountryCode,
  findRegionCode,
  formatZipCode,
  isPostalCodeValid,
  isZipCodeInState,
} from './places.js';
import { toPrefixKey } from './text.js';

const MAX_PLACE_TOKEN_COUNT = 5;
const LOOKAHEAD_TOKEN_COUNT = 6;
const PLACE_INNER_GAPS = new Set(['space', 'period', 'dash', 'open']);
const DISTINCT_POSTAL_FORMAT_COUNTRIES = ['CA', 'GB', 'NL', 'BR', 'JP'];

/** Lists the phrases that start at token `start` and could be a place name, shortest first. */
function listPhrases(tokens, start) {
  const phrases = [];
  let key = '';
  for (const token of tokens.slice(start, start + MAX_PLACE_TOKEN_COUNT)) {
    if (token.digitCount > 0 || (key && !PLACE_INNER_GAPS.has(token.gap))) break;
    key += token.placeKey;
    phrases.push({
      key,
      end: start + phrases.length + 1,
      stateCode: findRegionCode('US', key),
      countryCode: findCountryCode(key),
    });
  }
  return phrases;
}

function findNextZipCode(tokens, index) {
  const token = tokens
    .slice(index, index + LOOKAHEAD_TOKEN_COUNT)
    .find(({ digitCount }) => digitCount > 0);
  return token ? formatZipCode(token.text).slice(0, 5) : '';
}

function isStateBeforeItsZipCode(tokens, phrase) {
  return (
    phrase.stateCode !== undefined &&
    isZipCodeInState(findNextZipCode(tokens, phrase.end), phrase.stateCode)
  );
}

/** Infers the country before labeling, since the order of fields depends on it. Returns '' without evidence. */
function inferCountry(tokens, phrases) {
  if (phrases.some((phrase) => isStateBeforeItsZipCode(tokens, phrase))) return 'US';
  // Codes such as "it" and "can" are also words, so they count only at the end of the text.
  const mention = phrases.findLast(
    ({ key, end, countryCode }) => countryCode && (key.length > 3 || end === tokens.length),
  );
  if (!mention) return '';
  // In "Erie PA", the code is Pennsylvania and not Panama.
  const isState = phrases.some(
    ({ key, end }) =>
      end === mention.end - 1 && hasEntry('stateCity', `${mention.stateCode}:${key}`),
  );
  return isState ? 'US' : mention.countryCode;
}

function matchCity({ tokens, phrasesByStart, country }, { key, end }) {
  const zipCode = findNextZipCode(tokens, end);
  const stateCode = phrasesByStart[end]?.findLast((phrase) => phrase.stateCode)?.stateCode;
  if (!hasEntry('city', key)) {
    return stateCode && hasEntry('zipCityPrefix', `${zipCode}:${toPrefixKey(key)}`)
      ? 'similarToCityOfZip'
      : '';
  }
  if (hasEntry('zipCity', `${zipCode}:${key}`)) return 'cityOfZip';
  if (stateCode && hasEntry('stateCity', `${stateCode}:${key}`)) return 'cityOfState';
  return hasEntry('countryCity', `${country}:${key}`) ? 'cityOfCountry' : 'city';
}

function matchRegion({ tokens, country }, phrase) {
  if (isStateBeforeItsZipCode(tokens, phrase)) return 'stateOfZip';
  if (country !== 'US' && hasEntry('countryRegion', `${country}:${phrase.key}`))
    return 'regionOfCountry';
  const regionCountry = ['US', 'CA', 'AU', 'BR'].find((candidate) =>
    findRegionCode(candidate, phrase.key),
  );
  return regionCountry ? `region${regionCountry}` : '';
}

function matchCountry({ country }, { key, countryCode }) {
  if (!countryCode) return '';
  return `${countryCode === country ? 'guessed' : 'other'}Country${key.length > 3 ? 'Name' : 'Code'}`;
}

function matchPostalCode({ tokens, country }, start, end) {
  if (end > tokens.length || tokens[start].digitCount === 0) return '';
  const postalCode = tokens
    .slice(start, end)
    .map((token) => token.text)
    .join(' ');
  if (isPostalCodeValid(postalCode, country)) return 'postalOfCountry';
  const formatCountry = DISTINCT_POSTAL_FORMAT_COUNTRIES.find((candidate) =>
    isPostalCodeValid(postalCode, candidate),
  );
  return formatCountry ? `postal${formatCountry}` : '';
}

function listMatches(context, start) {
  const matches = [start + 1, start + 2].map((end) => ({
    end,
    type: matchPostalCode(context, start, end),
  }));
  for (const phrase of context.phrasesByStart[start]) {
    for (const matchPhrase of [matchCity, matchRegion, matchCountry]) {
      matches.push({ end: phrase.end, type: matchPhrase(context, phrase) });
    }
  }
  return matches.filter(({ type }) => type);
}

/**
 * Looks up every short phrase as a city, region, country and postal code.
 * @returns {{ country: string, matchesByStart: { end: number, type: string }[][] }}
 */
export function findPlaceMatches(tokens) {
  const phrasesByStart = tokens.map((_, start) => listPhrases(tokens, start));
  const country = inferCountry(tokens, phrasesByStart.flat());
  const context = { tokens, phrasesByStart, country };
  return { country, matchesByStart: tokens.map((_, start) => listMatches(context, start)) };
}
