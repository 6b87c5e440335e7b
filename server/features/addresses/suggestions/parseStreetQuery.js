import { foldText } from '@parcelwren/rules/text';
import { MAX_HOUSE_NUMBER_LENGTH, normalizeHouseNumber } from './houseNumbers.js';
import { formatUnit, UNIT_DESIGNATORS } from './units.js';
import { isCommonSuffix, isDirection, splitWords } from './vocabulary.js';

// 12, 12a, 12-a, 12 1/2, 37-12 (Queens), a9 and n64w238 (Wisconsin), but not 12th. The second
// alternative is a number whose space is missing: "12main".
const HOUSE_NUMBER =
  /^(?:(?:[a-z]\d+)?[a-z]{0,3}\d+(?:[ -]\d\/\d|-\d+)?(?:-?[a-z])?(?![a-z\d])|\d+(?=[a-z]{3}))/;
const UNIT = new RegExp(
  `(?:\\b(${UNIT_DESIGNATORS.join('|')})(?![a-z])[ .#]*|# ?)([a-z]?-?\\d[a-z\\d-]*|[a-z])(?![a-z\\d])`,
  'g',
);
const FLORIDA_ZIP_CODE = /^fl\.? (3|3[2-4]\d*)$/;
const UNFINISHED_UNIT = /(\b(apt|apartment|unit|suite)|#)[ .#]*$/;
const ZIP_CODE_EXTENSION = /(?<= \d{5})-\d{0,4}/;
const COUNTRY_NAME = /(?:(?<=\d{5}|,) us|[ ,](?:usa|united states))$/;
const POST_OFFICE_BOX = /^(p\.? ?o\.? ?|post office )box\b/;

/**
 * @typedef {object} StreetQuery One interpretation of the text in the street field.
 * @property {string} houseNumber Empty when none is typed.
 * @property {string[]} terms The words of the street, then of any city, state and ZIP Code.
 * @property {string} unit Empty when none is typed.
 * @property {boolean} [dropsTerm] True when a typed word is left out.
 */

function parseTermsAndUnit(text) {
  const unitParts = [];
  const streetText = text.replace(UNIT, (match, designator, identifier, offset) => {
    const followsStreet = splitWords(text.slice(0, offset)).length > 0;
    if (!followsStreet || FLORIDA_ZIP_CODE.test(text.slice(offset))) return match;
    unitParts.push(designator, identifier);
    return ' ';
  });
  return {
    terms: splitWords(streetText.replace(UNFINISHED_UNIT, '')),
    unit: formatUnit(unitParts.join(' ')),
  };
}

/** "12 A Main St" may mean 12A Main St. */
function interpretLetterAsNumberSuffix({ houseNumber, terms: [letter, ...terms], unit }) {
  const isSuffix = terms.length > 0 && /^[a-z]$/.test(letter) && !isDirection(letter);
  return isSuffix ? { houseNumber: houseNumber + letter.toUpperCase(), terms, unit } : null;
}

function endsStreet(term) {
  return isCommonSuffix(term) || isDirection(term);
}

/** "12 Main St 4B" may mean unit 4B. */
function interpretNumberAsUnit({ houseNumber, terms, unit }) {
  const unitIndex = terms.findIndex(
    (term, index) => /^\d{1,4}[a-z]?$/.test(term) && index >= 2 && endsStreet(terms[index - 1]),
  );
  if (unit || unitIndex === -1) return null;
  return { houseNumber, terms: terms.toSpliced(unitIndex, 1), unit: formatUnit(terms[unitIndex]) };
}

/** "12 Main St Ap" may be the start of a unit. */
function interpretTermAsUnfinishedUnit({ terms, ...query }) {
  const startsUnit =
    terms.length >= 3 &&
    endsStreet(terms.at(-2)) &&
    UNIT_DESIGNATORS.some((designator) => designator.startsWith(terms.at(-1)));
  return startsUnit ? { ...query, terms: terms.slice(0, -1), dropsTerm: true } : null;
}

/** @returns {StreetQuery[]} The interpretations of `text`, the most likely first. */
export function parseStreetQuery(text) {
  const foldedText = foldText(text).replace(ZIP_CODE_EXTENSION, '').replace(COUNTRY_NAME, '');
  const numberlessQuery = { houseNumber: '', ...parseTermsAndUnit(foldedText) };
  if (POST_OFFICE_BOX.test(foldedText) || numberlessQuery.terms.length === 0) return [];

  const numberText = foldedText.match(HOUSE_NUMBER)?.[0];
  if (!numberText || numberText.length > MAX_HOUSE_NUMBER_LENGTH) return [numberlessQuery];
  const query = {
    houseNumber: normalizeHouseNumber(numberText),
    ...parseTermsAndUnit(foldedText.slice(numberText.length)),
  };
  // In "4H Rd" and "US5", what looks like a house number is the street's name.
  const mayBeStreetName = /[a-z]/.test(numberText);
  return [
    query,
    interpretLetterAsNumberSuffix(query),
    interpretNumberAsUnit(query),
    interpretTermAsUnfinishedUnit(query),
    mayBeStreetName && numberlessQuery,
  ].filter(Boolean);
}
