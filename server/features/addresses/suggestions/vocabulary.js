// The street index stores keys made from these tables. After a change, empty it and import again.
import { foldText } from '@parcelwren/rules/text';
import range from 'lodash/range.js';
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import numberToWords from 'number-to-words';
import streetTypes from 'street-types';

export const DIRECTION_GROUPS = [
  ['n', 'north'],
  ['s', 'south'],
  ['e', 'east'],
  ['w', 'west'],
  ['ne', 'northeast'],
  ['nw', 'northwest'],
  ['se', 'southeast'],
  ['sw', 'southwest'],
];

// Spellings that the suffix table of USPS Publication 28 lacks.
const ADDITIONAL_GROUPS = [
  ['st', 'street', 'str', 'saint'],
  ['dr', 'drive', 'drv', 'doctor'],
  ['rte', 'route', 'rt'],
  ['ste', 'sainte'],
  ['jr', 'junior'],
  ['co', 'county', 'cnty'],
  ['twp', 'township'],
  ['avda', 'avenida'],
  ['carr', 'carretera'],
];

const COMMON_SUFFIXES = 'st ave rd dr ln ct pl blvd cir way ter trl pkwy'.split(' ');
const COMPOUND_ORDINAL =
  /\b((?:twen|thir|for|fif|six|seven|eigh|nine)ty) (first|second|third|(?:four|fif|six|seven|eigh|nin)th)\b/g;

function buildSuffixGroup({ standardAbbr, suffix, abbrs }) {
  // USPS lists "Trails" under "Trail", but in a street's name they are different words.
  const variants = abbrs.filter((variant) => variant.endsWith('S') === suffix.endsWith('S'));
  return uniq([standardAbbr, suffix, ...variants].map((word) => word.trim().toLowerCase()));
}

function buildOrdinalGroup(number) {
  return [numberToWords.toOrdinal(number), numberToWords.toWordsOrdinal(number).replace('-', '')];
}

/** Each group lists the spellings of one word: the canonical one, the full one, then any others. */
export const SPELLING_GROUPS = uniqBy(
  [
    ...DIRECTION_GROUPS,
    ...ADDITIONAL_GROUPS,
    ...streetTypes.map(buildSuffixGroup),
    ...range(1, 100).map(buildOrdinalGroup),
    ...range(1, 21).map((number) => [String(number), numberToWords.toWords(number)]),
  ],
  ([canonicalSpelling]) => canonicalSpelling,
);

const GROUPS_BY_SPELLING = new Map(
  SPELLING_GROUPS.flatMap((group) => group.map((spelling) => [spelling, group])),
);

/** Splits text into lower-case ASCII words: "O'Neil U.S.-5" becomes oneil, us, 5. */
export function splitWords(text) {
  return foldText(text)
    .replace(/\bu\. ?s\b/g, 'us')
    .replace(/\b([ns])\.([ew])\b/g, '$1$2')
    .replace(/'/g, '')
    .replace(/([a-z])(\d)/g, '$1 $2')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(COMPOUND_ORDINAL, '$1$2')
    .split(' ')
    .filter(Boolean);
}

export function listSpellings(word) {
  return GROUPS_BY_SPELLING.get(word) ?? [word];
}

export function getCanonicalSpelling(word) {
  return listSpellings(word)[0];
}

export function isDirection(word) {
  return DIRECTION_GROUPS.includes(GROUPS_BY_SPELLING.get(word));
}

export function isCommonSuffix(word) {
  return COMMON_SUFFIXES.includes(getCanonicalSpelling(word));
}
