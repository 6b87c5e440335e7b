import { expandFractions, normalizeWhitespace } from './text.js';

/** Text that is not one unambiguous number. `message` is written for the user. */
export class NumberFormatError extends Error {
  name = 'NumberFormatError';
}

export const OUNCES_PER_POUND = 16;
const OUNCES_PER_GRAM = 1 / 28.349523125;
const INCHES_PER_CENTIMETER = 1 / 2.54;
const MAX_TEXT_LENGTH = 40;
const NOT_A_NUMBER = 'Enter a number, like 2, 1.5 or 1 1/2.';

const WEIGHT_UNITS = [
  { names: ['lb', 'lbs', 'pound', 'pounds', '#'], factor: OUNCES_PER_POUND },
  { names: ['oz', 'ozs', 'ounce', 'ounces'], factor: 1 },
  { names: ['g', 'gr', 'gram', 'grams'], factor: OUNCES_PER_GRAM },
  { names: ['kg', 'kgs', 'kilo', 'kilos', 'kilograms'], factor: 1000 * OUNCES_PER_GRAM },
];

const LENGTH_UNITS = [
  { names: ['in', 'inch', 'inches', '"', '”', '″', "''"], factor: 1 },
  { names: ['ft', 'foot', 'feet', "'", '’', '′'], factor: 12 },
  { names: ['cm'], factor: INCHES_PER_CENTIMETER },
  { names: ['mm'], factor: INCHES_PER_CENTIMETER / 10 },
];

/** "1,040" and "1.040" are each a decimal in some locales and a grouped integer in others. */
function parseThreeDigitGroup(whole, separator, digits, decimalSeparator) {
  if (separator === decimalSeparator) return Number(`${whole}.${digits}`);
  if (separator === ',') return Number(`${whole}${digits}`);
  throw new NumberFormatError(
    `“${whole}.${digits}” could mean ${whole}${digits} or ${whole},${digits}. Type the one you mean.`,
  );
}

/**
 * Parses a non-negative number: "1.5", "1,5", "1,040.25", "1.040,25", "1 1/2" or "1-1/2".
 *
 * @param {string} text Trimmed, with fraction characters expanded.
 * @param {'.' | ','} decimalSeparator The device's; it only settles a lone group of three digits.
 */
function parseDecimal(text, decimalSeparator) {
  const fraction = text.match(/^(?:(\d+)[ -])?(\d+) ?\/ ?([1-9]\d*)$/);
  if (fraction) {
    const [whole, numerator, denominator] = fraction.slice(1).map((part) => Number(part ?? 0));
    if (numerator >= denominator) {
      throw new NumberFormatError('Put a space before the fraction, like 1 1/2.');
    }
    return whole + numerator / denominator;
  }
  const group = text.match(/^([1-9]\d{0,2})([.,])(\d{3})$/);
  if (group) return parseThreeDigitGroup(group[1], group[2], group[3], decimalSeparator);
  if (/^(\d+([.,]\d*)?|[.,]\d+)$/.test(text)) return Number(text.replace(',', '.'));
  if (/^\d{1,3}([, ]\d{3})+(\.\d+)?$/.test(text)) return Number(text.replace(/[, ]/g, ''));
  if (/^\d{1,3}([. ]\d{3})+(,\d+)?$/.test(text)) {
    return Number(text.replace(/[. ]/g, '').replace(',', '.'));
  }
  throw new NumberFormatError(NOT_A_NUMBER);
}

function prepareText(text) {
  if (text.length > MAX_TEXT_LENGTH) throw new NumberFormatError(NOT_A_NUMBER);
  return normalizeWhitespace(expandFractions(text)).toLowerCase();
}

/** Sums quantities such as "1 lb 4 oz". A lone number is in `defaultUnit`. */
function parseMeasurement(text, { units, defaultUnit, decimalSeparator }) {
  // Splitting on a captured unit alternates numbers and units: ["1", "lb", "4", "oz", ""].
  const parts = prepareText(text).split(/ ?([a-z]+|''|["”″'’′#])(?:\.(?!\d))?(?:,? )?/);
  if (parts.length === 1) parts.push(defaultUnit, '');
  if (parts.pop() !== '') {
    throw new NumberFormatError(parts[0] ? 'Add a unit after each number.' : NOT_A_NUMBER);
  }
  let total = 0;
  for (let index = 0; index < parts.length; index += 2) {
    const quantity = parseDecimal(parts[index], decimalSeparator);
    const unit = units.find(({ names }) => names.includes(parts[index + 1]));
    if (!unit) throw new NumberFormatError(`We don’t know the unit “${parts[index + 1]}” here.`);
    total += quantity * unit.factor;
  }
  return roundMeasurement(total);
}

/** Rounds to thousandths, which removes floating-point error from sums and unit conversions. */
export function roundMeasurement(value) {
  return Math.round(value * 1000) / 1000;
}

export function parseOunces(text, { defaultUnit = 'oz', decimalSeparator = '.' } = {}) {
  return parseMeasurement(text, { units: WEIGHT_UNITS, defaultUnit, decimalSeparator });
}

export function parseInches(text, { decimalSeparator = '.' } = {}) {
  return parseMeasurement(text, { units: LENGTH_UNITS, defaultUnit: 'in', decimalSeparator });
}

/** Parses US dollars, such as "$12.50" or "12,50", into integer cents. */
export function parseCents(text, { decimalSeparator = '.' } = {}) {
  const digits = prepareText(text).replace(/^(us ?\$|usd|\$) ?| ?(usd|\$|dollars?)$/g, '');
  if (/[^\d., ]/.test(digits)) {
    throw new NumberFormatError('Enter an amount in US dollars, like 12.50.');
  }
  const exactCents = roundMeasurement(parseDecimal(digits, decimalSeparator) * 100);
  // On a decimal-comma device "1,250" would otherwise silently become $1.25.
  const hasThreeDecimals = new RegExp(`^\\d*[${decimalSeparator}]\\d{3}$`).test(digits);
  if (hasThreeDecimals || !Number.isInteger(exactCents)) {
    throw new NumberFormatError('Use at most two decimals, like 12.50.');
  }
  return exactCents;
}

export function parseCount(text) {
  const count = parseDecimal(prepareText(text).replace(/^x ?| ?(x|pcs?\.?)$/, ''), '.');
  if (!Number.isInteger(count)) throw new NumberFormatError('Enter a whole number.');
  return count;
}
