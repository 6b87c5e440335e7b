import sum from 'lodash/sum.js';
import { COUNTRY_CODES } from './countries.js';
import { normalizeWhitespace } from './text.js';

// Formats: USPS Publication 199 (IMpb and its 20-digit predecessor) and UPU standard S10.
const IMPB_FORMAT = /^9[1-5](\d{20}|\d{24}|\d{28})$/;
const LEGACY_FORMAT = /^\d{20}$/;
const S10_FORMAT = /^[A-Z]{2}(\d{8})(\d)([A-Z]{2})$/;
const S10_WEIGHTS = [8, 6, 4, 2, 3, 5, 9, 7];

// "420" followed by a ZIP+4 or a 5-digit ZIP Code.
const ROUTING_PREFIX_LENGTHS = [12, 8];

// Looser than the formats, so that a mistyped or UPS number is still reported as not found.
const CANDIDATE_PATTERN = /\b(\d{20,38}|[A-Z]{2}\d{9}[A-Z]{2}|1Z[A-Z\d]{16})\b/g;

// Applied in order: IMpb, a mistyped IMpb, the 20-digit format, S10.
const GROUPED_PATTERNS = [
  /\b9[1-5]\d\d([ -]\d{4}){4,6}[ -]\d\d\b/g,
  /\b(\d{3,5}[ -]){5,7}?\d{1,3}\b/g,
  /\b(\d{4}[ -]){4}\d{4}\b/g,
  /\b[A-Z]{2}( ?\d{3}){3} ?[A-Z]{2}\b/g,
];

/** @param {string} digits The number without its routing prefix and check digit. */
export function computeImpbCheckDigit(digits) {
  const products = [...digits].reverse().map((digit, index) => Number(digit) * (index % 2 ? 1 : 3));
  return (10 - (sum(products) % 10)) % 10;
}

/** @param {string} digits The 8-digit serial number. */
export function computeS10CheckDigit(digits) {
  const products = S10_WEIGHTS.map((weight, index) => weight * Number(digits[index]));
  const checkValue = 11 - (sum(products) % 11);
  if (checkValue === 10) return 0;
  return checkValue === 11 ? 5 : checkValue;
}

function hasImpbCheckDigit(digits) {
  return computeImpbCheckDigit(digits.slice(0, -1)) === Number(digits.slice(-1));
}

/** @param {string} number Upper case, without spaces or routing prefix. */
export function isValidTrackingNumber(number) {
  if (IMPB_FORMAT.test(number)) return hasImpbCheckDigit(number);
  // The check digit of a 20-digit number may cover an unprinted application identifier, 91.
  if (LEGACY_FORMAT.test(number)) return [number, `91${number}`].some(hasImpbCheckDigit);
  const [, serialNumber, checkDigit, countryCode] = S10_FORMAT.exec(number) ?? [];
  return (
    COUNTRY_CODES.includes(countryCode) && computeS10CheckDigit(serialNumber) === Number(checkDigit)
  );
}

/** Groups a number as USPS prints it: "9400 1112 0620 6406 2607 87" or "RB 123 456 785 US". */
export function formatTrackingNumber(number) {
  const groupPattern = S10_FORMAT.test(number) ? /[A-Z]{2}|\d{3}/g : /.{1,4}/g;
  return number.match(groupPattern).join(' ');
}

/** A 34-digit barcode fits both ZIP Code lengths, so the format and check digit decide. */
function removeRoutingPrefix(number) {
  if (!number.startsWith('420')) return number;
  const candidates = ROUTING_PREFIX_LENGTHS.map((length) => number.slice(length)).filter(
    (candidate) => IMPB_FORMAT.test(candidate),
  );
  return candidates.find(isValidTrackingNumber) ?? candidates[0] ?? number;
}

/** Removes the GS1-128 symbology identifier, a delimited routing prefix, and AI parentheses. */
function removeScannerMarkup(text) {
  return text
    .replace(/\]C1/g, ' ')
    .replace(/\b420\d{5}(\d{4})?\u001d/g, ' ')
    .replace(/(?:\(420\) ?\d{5,9} ?)?\((9[1-5])\) ?(?=\d)/g, ' $1');
}

function replaceLinksWithNumbers(text) {
  return text.replace(/\S+/g, (word) => {
    if (!/[A-Z]\.[A-Z]{2,6}\//.test(word)) return word;
    const numbers = joinGroups(word.replace(/%[0-9A-F]{2}|\+/g, ' ')).match(CANDIDATE_PATTERN);
    return numbers?.join(' ') ?? word;
  });
}

function joinGroups(line) {
  const removeSeparators = (text) => text.replace(/[ -]/g, '');
  const compactLine = removeSeparators(line);
  if (isValidTrackingNumber(removeRoutingPrefix(compactLine))) return compactLine;
  return GROUPED_PATTERNS.reduce((text, pattern) => text.replace(pattern, removeSeparators), line);
}

/**
 * Finds everything that looks like a tracking number in typed, pasted or scanned text.
 *
 * @returns {{trackingNumbers: string[], remainingText: string}} The numbers are in order, in upper
 *   case and without routing prefix. Duplicates and wrong check digits are kept.
 */
export function extractTrackingNumbers(text) {
  const lines = replaceLinksWithNumbers(removeScannerMarkup(text.toUpperCase())).split(/[\r\n\t]/);
  const joinedText = lines.map((line) => joinGroups(normalizeWhitespace(line))).join(' ');
  return {
    trackingNumbers: (joinedText.match(CANDIDATE_PATTERN) ?? []).map(removeRoutingPrefix),
    remainingText: joinedText.replace(CANDIDATE_PATTERN, ' '),
  };
}
