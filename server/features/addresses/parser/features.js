// A feature is a string that is hashed to a row of the weight table. Retrain after any change here.
import { findPlaceMatches } from './placeMatches.js';
import { hashString } from './text.js';
import { isLineStart } from './tokenize.js';

const MAX_SPAN_LENGTH = 10;
export const FEATURE_ROW_COUNT = 262_139;

const LAST_LINE_MATCH_TYPES = new Set(['cityOfZip', 'cityOfState', 'stateOfZip']);
const LAST_LINE_LOOKAHEAD_TOKEN_COUNT = 12;
const CONTEXT_TOKEN_COUNT = 5;
const STREET_TYPE_CATEGORIES = new Set(['streetType', 'st', 'dr', 'regionstreetType', 'route']);

const EDGE_TOKEN = {
  key: '',
  gap: 'edge',
  category: 'edge',
  shape: '',
  lexicalType: '',
  caption: '',
};

function hashFeatures(features) {
  // A 30-bit hash is a small integer in V8, so the remainder avoids floating-point division.
  return features.map((feature) => (hashString(feature) >>> 2) % FEATURE_ROW_COUNT);
}

/** Features of a token, wherever it lies in its span. */
function listTokenFeatures(token) {
  const { key, category, shape, lexicalType, caption, line } = token;
  return [
    `word ${token.digitCount > 1 ? shape : key}`,
    `prefix ${key.slice(0, token.digitCount > 0 ? 1 : 4)}`,
    `suffix ${token.digitCount > 0 ? '' : key.slice(-3)}`,
    `category ${category}`,
    `categoryShape ${category} ${shape}`,
    `lexical ${lexicalType}`,
    `lexicalShape ${lexicalType} ${shape}`,
    `caption ${caption}`,
    `link ${token.linkMatch}`,
    `line ${line.type}`,
    `lineBefore ${line.previousType} ${line.type}`,
    `lineAfter ${line.type} ${line.nextType}`,
  ];
}

function getCategorySymbol(token) {
  return token.digitCount === token.key.length ? '9' : token.category;
}

function isDeliveryWord({ category }) {
  return STREET_TYPE_CATEGORIES.has(category) || category === 'box';
}

/** Tells whether `tokens` hold a number, and a street type or box. */
function describeContext(tokens) {
  return `${tokens.some((token) => token.digitCount > 0)} ${tokens.some(isDeliveryWord)}`;
}

/** Features of the surroundings of token `index`, which locate it before, in or after the delivery line. */
function listContextFeatures(tokens, index, { country }) {
  const [previous, symbol, next] = [-1, 0, 1].map((offset) =>
    getCategorySymbol(tokens[index + offset] ?? EDGE_TOKEN),
  );
  const before = describeContext(tokens.slice(Math.max(index - CONTEXT_TOKEN_COUNT, 0), index));
  const after = describeContext(tokens.slice(index + 1, index + 1 + CONTEXT_TOKEN_COUNT));
  const isDomestic = country === 'US';
  return [
    `bigram ${isDomestic} ${previous} ${tokens[index].gap} ${symbol}`,
    `trigram ${isDomestic} ${previous} ${symbol} ${next}`,
    `context ${isDomestic} ${before} ${after} ${symbol === '9'}`,
  ];
}

/** Features of the boundary before token `index`. They score both the span that ends and the one that starts there. */
function listBoundaryFeatures(tokens, index, { country, matchesByStart }) {
  const [farLeft, left, right, farRight] = [-2, -1, 0, 1].map(
    (offset) => tokens[index + offset] ?? EDGE_TOKEN,
  );
  const [farLeftWord, leftWord, rightWord, farRightWord] = [farLeft, left, right, farRight].map(
    (token) => (token.digitCount > 0 ? token.shape : token.key),
  );
  const { gap } = right;
  return [
    `gap ${gap}`,
    `left ${leftWord}`,
    `right ${rightWord}`,
    `farLeft ${farLeftWord}`,
    `farRight ${farRightWord}`,
    `leftGap ${leftWord} ${gap}`,
    `rightGap ${gap} ${rightWord}`,
    `leftPair ${farLeftWord} ${leftWord}`,
    `rightPair ${rightWord} ${farRightWord}`,
    `pair ${leftWord} ${rightWord}`,
    `leftCategory ${left.category} ${gap}`,
    `rightCategory ${gap} ${right.category}`,
    `categories ${left.category} ${gap} ${right.category}`,
    `leftCategories ${farLeft.category} ${left.gap} ${left.category}`,
    `rightCategories ${right.category} ${farRight.gap} ${farRight.category}`,
    `leftTriple ${farLeft.category} ${left.category} ${right.category}`,
    `rightTriple ${left.category} ${right.category} ${farRight.category}`,
    `shapes ${left.shape} ${gap} ${right.shape}`,
    `lexicals ${left.lexicalType} ${gap} ${right.lexicalType}`,
    `captions ${left.caption} ${gap} ${right.caption}`,
    `countryGap ${country} ${left.digitCount > 0} ${gap} ${right.digitCount > 0}`,
    ...(matchesByStart[index] ?? []).flatMap(({ type, end }) => [
      `before ${type} ${end - index > 1}`,
      `wordBefore ${type} ${left.gap} ${leftWord} ${gap}`,
      `categoriesBefore ${type} ${farLeft.category} ${left.gap} ${left.category} ${gap}`,
    ]),
  ];
}

/** Summarizes tokens as runs of numbers and words with the punctuation between them, such as "9 a comma a". */
function describePattern(spanTokens, getSymbol) {
  let pattern = '';
  let previousSymbol = '';
  for (const token of spanTokens) {
    const symbol = getSymbol(token);
    if (pattern && token.gap !== 'space') pattern += `${token.gap} ${symbol} `;
    else if (symbol !== previousSymbol || token.digitCount > 0) pattern += `${symbol} `;
    previousSymbol = symbol;
  }
  return pattern;
}

/** Features of what follows a span's first street type, which separate "NE Loop 410" from "Oak Loop 410". */
function listStreetTypeFeatures(spanTokens) {
  const typeIndex = spanTokens.findIndex(({ category }) => STREET_TYPE_CATEGORIES.has(category));
  if (typeIndex === -1 || typeIndex === spanTokens.length - 1) return [];
  const hasStreetName = spanTokens
    .slice(0, typeIndex)
    .some(
      (token, index) => token.category !== 'direction' && (index > 0 || token.digitCount === 0),
    );
  const remainder = spanTokens.slice(typeIndex + 1);
  return [
    `afterStreetType ${hasStreetName} ${describePattern(remainder, getCategorySymbol)}`,
    `afterStreetWord ${hasStreetName} ${spanTokens[typeIndex].key} ${getCategorySymbol(remainder[0])}`,
  ];
}

/** Features of the tokens from `start` to `end` (exclusive) as one unit. */
function listSpanFeatures(tokens, start, end, { country, matchesByStart }) {
  const spanTokens = tokens.slice(start, end);
  const [first, last] = [tokens[start], tokens[end - 1]];
  const [previous, next] = [tokens[start - 1] ?? EDGE_TOKEN, tokens[end] ?? EDGE_TOKEN];
  const { length } = spanTokens;
  const outline = describePattern(spanTokens, (token) => (token.digitCount > 0 ? '9' : 'a'));
  const digitCount = spanTokens.reduce((sum, token) => sum + token.digitCount, 0);
  const isNumeric = spanTokens.every((token) => token.digitCount === token.key.length);
  const features = [
    `length ${length} ${first.gap} ${next.gap}`,
    `outline ${outline}`,
    `outlineGaps ${first.gap} ${outline} ${next.gap}`,
    `outlineCountry ${country} ${outline}`,
    `pattern ${describePattern(spanTokens, getCategorySymbol)}`,
    `ends ${first.category} ${last.category}`,
    `tail ${country === 'US'} ${first.digitCount > 0} ${spanTokens.at(-2)?.category} ${last.digitCount > 0 ? '9' : last.category}`,
    `neighbors ${previous.category} ${next.category}`,
    `digits ${digitCount} ${isNumeric}`,
    ...listStreetTypeFeatures(spanTokens),
  ];
  if (length <= 4 && digitCount === 0) {
    features.push(`lexicalPattern ${spanTokens.map((token) => token.lexicalType)}`);
    features.push(`shapePattern ${spanTokens.map((token) => token.shape)}`);
  }
  if (previous.caption === 'self')
    features.push(`captionValue ${first.caption} ${isLineStart(next)}`);
  for (let index = start + 1; index < end; index += 1) {
    if (tokens[index].gap !== 'space') features.push(`innerGap ${tokens[index].gap}`);
    for (const match of matchesByStart[index]) {
      if (match.end === end) features.push(`endsWithMatch ${match.type}`);
    }
  }
  for (const { type } of matchesByStart[start].filter((match) => match.end === end)) {
    features.push(`match ${type} ${length}`, `matchGaps ${type} ${first.gap} ${next.gap}`);
    features.push(
      `matchAfter ${type} ${previous.category}`,
      `matchBefore ${type} ${next.category}`,
    );
    // "Little Rock" is less likely to be the city when "North Little Rock" also matches.
    const longerMatch = matchesByStart[start - 1]?.find((match) => match.end === end);
    if (longerMatch) features.push(`suffixOfMatch ${type} ${longerMatch.type}`);
  }
  return features;
}

/** Lists the ends of the candidate spans from `start`. No span crosses a line break or a colon. */
function listSpanEnds(tokens, start) {
  const ends = [start + 1];
  for (const token of tokens.slice(start + 1, start + MAX_SPAN_LENGTH)) {
    if (isLineStart(token) || token.gap === 'colon' || token.gap === 'exclamation') break;
    ends.push(ends.at(-1) + 1);
  }
  return ends;
}

/** Returns, for each token, features of the place matches that cover it and of a US city or state that follows it. */
function collectMatchFeatures(matchesByStart) {
  const featuresByToken = matchesByStart.map(() => new Set());
  const addFeature = (feature, start, end) => {
    for (const features of featuresByToken.slice(Math.max(start, 0), end)) features.add(feature);
  };
  matchesByStart.forEach((matches, start) => {
    for (const { type, end } of matches) {
      addFeature(`inside ${type}`, start, end);
      if (LAST_LINE_MATCH_TYPES.has(type))
        addFeature(`precedes ${type}`, start - LAST_LINE_LOOKAHEAD_TOKEN_COUNT, start);
    }
  });
  return featuresByToken;
}

/** Returns weight table rows for each token, each boundary and each span (`spanRows[start][length - 1]`). */
export function extractFeatures(tokens) {
  const places = findPlaceMatches(tokens);
  const matchFeatures = collectMatchFeatures(places.matchesByStart);
  return {
    tokenRows: tokens.map((token, index) =>
      hashFeatures([
        ...listTokenFeatures(token),
        ...listContextFeatures(tokens, index, places),
        ...matchFeatures[index],
      ]),
    ),
    boundaryRows: Array.from({ length: tokens.length + 1 }, (_, index) =>
      hashFeatures(listBoundaryFeatures(tokens, index, places)),
    ),
    spanRows: tokens.map((_, start) =>
      listSpanEnds(tokens, start).map((end) =>
        hashFeatures(listSpanFeatures(tokens, start, end, places)),
      ),
    ),
  };
}
