// A feature is a string that is hashed to a row of the weight table. Retrain after any change here.
import { findPlaceMatches } from './placeMatches.js';
import { hashString } from './text.js';
import { isLineStart } from './tokenize.js';

export const MAX_SPAN_LENGTH = 10;
export const FEATURE_ROW_COUNT = 262_139;

const EDGE_TOKEN = {
  key: '',
  gap: 'edge',
  category: 'edge',
  shape: '',
  lexicalType: '',
  caption: '',
};

function hashFeatures(features) {
  return features.map((feature) => hashString(feature) % FEATURE_ROW_COUNT);
}

/** Features of a token, wherever it lies in its span. */
function listTokenFeatures(token, coveringMatchTypes) {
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
    ...Array.from(coveringMatchTypes, (type) => `inside ${type}`),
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
    ...(matchesByStart[index] ?? []).map(({ type, end }) => `before ${type} ${end - index > 1}`),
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
    `pattern ${describePattern(spanTokens, (token) => (token.digitCount === token.key.length ? '9' : token.category))}`,
    `ends ${first.category} ${last.category}`,
    `tail ${country === 'US'} ${first.digitCount > 0} ${spanTokens.at(-2)?.category} ${last.digitCount > 0 ? '9' : last.category}`,
    `neighbors ${previous.category} ${next.category}`,
    `digits ${digitCount} ${isNumeric}`,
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

function collectCoveringMatchTypes(matchesByStart) {
  const typesByToken = matchesByStart.map(() => new Set());
  matchesByStart.forEach((matches, start) => {
    for (const { type, end } of matches) {
      for (let index = start; index < end; index += 1) typesByToken[index].add(type);
    }
  });
  return typesByToken;
}

/** Returns weight table rows for each token, each boundary and each span (`spanRows[start][length - 1]`). */
export function extractFeatures(tokens) {
  const places = findPlaceMatches(tokens);
  const matchTypes = collectCoveringMatchTypes(places.matchesByStart);
  return {
    tokenRows: tokens.map((token, index) =>
      hashFeatures(listTokenFeatures(token, matchTypes[index])),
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
