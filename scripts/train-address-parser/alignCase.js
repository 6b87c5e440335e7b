// Turns a case's expected fields into markup by locating each value in its text.
import {
  findCountryCode,
  findRegionCode,
  formatZipCode,
} from '../../server/features/addresses/parser/places.js';
import { simplifyLayout } from '../../server/features/addresses/parser/layouts.js';
import { normalizeText, toKey, toPlaceKey } from '../../server/features/addresses/parser/text.js';
import { isLineStart, tokenizeText } from '../../server/features/addresses/parser/tokenize.js';

const ALIGNMENT_ORDER = [
  'street1',
  'postal_code',
  'company',
  'name',
  'phone',
  'city',
  'region',
  'street2',
  'country',
];

function isFieldValue(field, value, expected) {
  if (field === 'country') return findCountryCode(toPlaceKey(value)) === expected.country;
  if (field === 'region' && findRegionCode(expected.country, toPlaceKey(value)) === expected.region)
    return true;
  if (field === 'postal_code' && formatZipCode(value) === expected.postal_code) return true;
  return (
    toKey(value) === toKey(expected[field]) &&
    value.startsWith('#') === expected[field].startsWith('#')
  );
}

function findFirstOccurrence(tokens, field, expected, firstIndex) {
  for (let start = firstIndex; start < tokens.length; start += 1) {
    for (let end = start + 1; end <= tokens.length && !tokens[end - 1].label; end += 1) {
      const candidate = tokens.slice(start, end);
      const extended = tokens.slice(start, end + 2);
      const isMatch = (spanTokens) =>
        isFieldValue(field, spanTokens.map((token) => token.text).join(' '), expected);
      // "United States" also matches as a prefix of "United States of America".
      if (isMatch(candidate))
        return field === 'country' && isMatch(extended) ? extended : candidate;
    }
  }
  return [];
}

function findFieldTokens(tokens, field, expected) {
  // A region or country is searched for after the city, where words such as "in" and "us" are not prose.
  const firstIndex =
    field === 'region' || field === 'country'
      ? tokens.findIndex(({ label }) => label === 'city') + 1
      : 0;
  const occurrence = findFirstOccurrence(tokens, field, expected, firstIndex);
  if (field !== 'city' || !expected.region || isFieldValue('region', expected.city, expected))
    return occurrence;
  // In "Dover Apartments, Dover, DE", the city is the second occurrence.
  const repetition = findFirstOccurrence(
    tokens,
    field,
    expected,
    tokens.indexOf(occurrence.at(-1)) + 1,
  );
  return expected.country === 'US' && repetition.length > 0 ? repetition : occurrence;
}

/** Labels the words of fields that the case leaves unscored, by their position. */
function labelUnscoredTokens(tokens, expected) {
  const streetIndex = tokens.findIndex(({ label }) => label === 'street1');
  const cityIndex = tokens.findIndex(({ label }) => label === 'city');
  tokens.forEach((token, index) => {
    if (token.label) return;
    if (index > streetIndex && !('street2' in expected)) token.label = 'district';
    else if (!('company' in expected)) token.label = 'company';
    else if (index > cityIndex && !('region' in expected)) token.label = 'region';
  });
}

function writeMarkup(text, tokens) {
  const pieces = tokens.map((token, index) => {
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    const startsSpan = token.label && (previous?.label !== token.label || isLineStart(token));
    const endsSpan = token.label && (next?.label !== token.label || isLineStart(next));
    const gapText = text.slice(previous?.endOffset ?? 0, token.startOffset);
    return `${gapText}${startsSpan ? `«${token.label}:` : ''}${token.text}${endsSpan ? '»' : ''}`;
  });
  return pieces.join('');
}

/** Returns the case as markup, or undefined when its values cannot be aligned with its text. */
export function alignCase({ text: pastedText, expected, setName }) {
  if (!expected.city) return undefined;
  const text = simplifyLayout(normalizeText(pastedText));
  const tokens = tokenizeText(text);
  for (const field of ALIGNMENT_ORDER.filter((candidate) => expected[candidate])) {
    const fieldTokens = findFieldTokens(tokens, field, expected);
    if (fieldTokens.length === 0 && field !== 'country') return undefined;
    for (const token of fieldTokens) token.label = field;
  }
  if (setName !== 'paste') labelUnscoredTokens(tokens, expected);
  // A word of a bare US address that belongs to no field is a labeling error, which the model would memorize.
  if (setName === 'us-public' && tokens.some(({ label }) => !label)) return undefined;
  return writeMarkup(text, tokens);
}
