// Turns typed terms into what the database can look up. Both lookups and filters may return too
// much, since computeMatchCost decides what matches.
import uniq from 'lodash/uniq.js';
import { isOptionalTerm } from './matchCost.js';
import { ROUTE_DESIGNATORS, ROUTE_NAME_KEY, ROUTE_NETWORKS } from './numberedRoutes.js';
import {
  allowsPrefixTypo,
  allowsWordTypo,
  isPrefixTypo,
  isWordTypo,
  listEdits,
  listPrefixEdits,
} from './typos.js';
import {
  DIRECTION_GROUPS,
  getCanonicalSpelling,
  isDirection,
  SPELLING_GROUPS,
} from './vocabulary.js';

export const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
const LIKE_WILDCARD = '_';
// Only the start of a term is edited; a later typo leaves that prefix intact. Each further
// letter would add 52 index lookups or 4 LIKE patterns.
const EDITED_KEY_LENGTH = 5;
const EDITED_PATTERN_LENGTH = 6;
// "North West Main" has its name in the third term.
const MAX_NAME_INDEX = 2;

const DIRECTIONS = DIRECTION_GROUPS.flat();
const ROUTE_WORDS = [...ROUTE_NETWORKS, ...ROUTE_DESIGNATORS];

/** @typedef {{prefixes: string[], words: string[]}} SearchKeys `words` are canonical spellings. */

function matchesAnySpelling(term, spellings, allowTypos) {
  return spellings.some(
    (spelling) =>
      spelling.startsWith(term) ||
      (allowTypos && (allowsPrefixTypo(term) ? isPrefixTypo : isWordTypo)(term, spelling)),
  );
}

/** "parkhill" may be Park Hill. */
function listLeadingParts(term) {
  return Array.from({ length: term.length - 1 }, (_, index) => term.slice(0, index + 1));
}

/** @returns {SearchKeys} The keys of the words that `term` may stand for. */
export function listTermKeys(term, { allowTypos }) {
  const groups = SPELLING_GROUPS.filter((group) => matchesAnySpelling(term, group, allowTypos));
  const words = groups.map(([canonicalSpelling]) => canonicalSpelling);
  if (matchesAnySpelling(term, ROUTE_DESIGNATORS, allowTypos)) words.push(ROUTE_NAME_KEY);

  if (!allowTypos || !allowsWordTypo(term)) return { prefixes: [term], words };
  if (!allowsPrefixTypo(term)) {
    return { prefixes: [term], words: [...words, ...listEdits(term, ALPHABET)] };
  }
  return {
    prefixes: listPrefixEdits(term.slice(0, EDITED_KEY_LENGTH), ALPHABET),
    words: [...words, ...listLeadingParts(term).map(getCanonicalSpelling)],
  };
}

export function mayStartDirection(term) {
  return DIRECTIONS.some((direction) => direction.startsWith(term));
}

function isAbbreviatedDirection(term) {
  return isDirection(term) && getCanonicalSpelling(term) === term;
}

/** True for "vt", "us 5", "county ro" and "new york 22", but not for "washington st". */
function startsNumberedRoute(terms, allowTypos) {
  return [1, 2].some((termCount) => {
    const nextTerm = terms[termCount];
    return (
      matchesAnySpelling(terms.slice(0, termCount).join(''), ROUTE_WORDS, allowTypos) &&
      (!nextTerm ||
        /^\d/.test(nextTerm) ||
        matchesAnySpelling(nextTerm, ROUTE_DESIGNATORS, allowTypos))
    );
  });
}

/** The keys of a street name that starts at the first of `terms`. */
function listNameKeysAt(terms, allowTypos) {
  const [term, nextTerm] = terms;
  if (nextTerm && isAbbreviatedDirection(term)) return { prefixes: [], words: [term] };
  const keys = listTermKeys(term, { allowTypos: allowTypos && !isDirection(term) });
  if (startsNumberedRoute(terms, allowTypos)) keys.words.push(ROUTE_NAME_KEY);
  // "Westshore" may be West Shore, whose key is that of "shore".
  const nameAfterDirection = term.match(/^(?:north|south|east|west)([a-z]{3,})/)?.[1];
  if (allowTypos && nameAfterDirection) keys.words.push(getCanonicalSpelling(nameAfterDirection));
  return keys;
}

/** @returns {SearchKeys} The values of `name_key` that a street matching `terms` can have. */
export function listNameKeys(terms, { allowTypos }) {
  const keySets = [];
  for (const [index, term] of terms.slice(0, MAX_NAME_INDEX + 1).entries()) {
    keySets.push(listNameKeysAt(terms.slice(index), allowTypos));
    if (!matchesAnySpelling(term, DIRECTIONS, allowTypos)) break;
  }
  const prefixes = uniq(keySets.flatMap((keys) => keys.prefixes));
  const words = uniq(keySets.flatMap((keys) => keys.words));
  return {
    prefixes,
    words: words.filter((word) => !prefixes.some((prefix) => word.startsWith(prefix))),
  };
}

function listTypoPatterns(term) {
  if (allowsPrefixTypo(term)) {
    const edits = listPrefixEdits(term.slice(0, EDITED_PATTERN_LENGTH), LIKE_WILDCARD);
    return edits.map((edit) => `% ${edit}%`);
  }
  return allowsWordTypo(term) ? listEdits(term, LIKE_WILDCARD).map((edit) => `% ${edit} %`) : [];
}

/**
 * Builds LIKE patterns for `search_text`. Terms hold only letters and digits, so need no escaping.
 *
 * @returns {{required: string[][], preferred: string[]}} A street must match one pattern of each
 *   `required` list, and sorts earlier for each `preferred` pattern that it matches.
 */
export function buildSearchPatterns(terms, { allowTypos }) {
  const required = terms.flatMap((term, index) => {
    if (isOptionalTerm(term)) return [];
    const compoundPatterns = index > 0 ? [`% ${terms[index - 1]}${term}%`] : [];
    return [[`% ${term}%`, ...compoundPatterns, ...(allowTypos ? listTypoPatterns(term) : [])]];
  });
  const termPatterns = terms.map((term, index) =>
    index === 0 && terms.length > 1 && isDirection(term) ? `% ${term} %` : `% ${term}%`,
  );
  const phrasePattern = `${terms.map((term) => `% ${term}`).join('')}%`;
  return { required, preferred: [phrasePattern, ...termPatterns] };
}
