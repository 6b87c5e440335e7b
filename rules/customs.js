import mapValues from 'lodash/mapValues.js';
import sumBy from 'lodash/sumBy.js';
import { z } from 'zod';
import { findCountryCode } from './countries.js';
import { createNumberField, createRefinement, textField } from './fields.js';
import { formatCents } from './money.js';
import { parseCents, parseCount, parseOunces, roundMeasurement } from './numbers.js';
import { findPrintError, foldText, transliterateText } from './text.js';
import { MILITARY_REGIONS } from './usRegions.js';

export const CONTENTS_TYPES = ['merchandise', 'gift', 'documents', 'sample', 'return'];
export const NON_DELIVERY_OPTIONS = ['return', 'abandon'];
export const MAX_CUSTOMS_ITEM_COUNT = 30;
export const MAX_DESCRIPTION_LENGTH = 30;
export const ITN_THRESHOLD_CENTS = 250_000;
const MIN_DESCRIPTION_LENGTH = 3;
const MAX_QUANTITY = 9999;
const MAX_LINE_VALUE_CENTS = 99_999_999;

// USPS refuses these descriptions.
const VAGUE_DESCRIPTIONS = ['none', 'not applicable', 'n/a', 'null', 'gift', 'merchandise'];
const CUSTOMS_REGIONS = [...MILITARY_REGIONS, 'AS', 'GU', 'MP', 'FM', 'MH', 'PW'];
const PACIFIC_TERRITORY_ZIP_CODE = /^(969|96799)/;
const EMBARGOED_COUNTRIES = ['CU', 'IR', 'KP', 'SD', 'SY'];

function isOutsideCustomsTerritory({ country, region, postal_code }) {
  return (
    country !== 'US' ||
    CUSTOMS_REGIONS.includes(region) ||
    PACIFIC_TERRITORY_ZIP_CODE.test(postal_code)
  );
}

/** Abroad, and to or from military addresses and the Pacific territories. Takes parsed addresses. */
export function requiresCustoms({ from, to }) {
  return isOutsideCustomsTerritory(from) || isOutsideCustomsTerritory(to);
}

/** An item's value and weight are per unit. */
export function computeCustomsTotals(items) {
  return {
    valueCents: sumBy(items, (item) => item.quantity * item.value_cents),
    weightOz: roundMeasurement(sumBy(items, (item) => item.quantity * item.weight_oz)),
  };
}

/** The legal threshold is per commodity class; applying it to the total is the stricter reading. */
export function requiresItn({ items, countryCode }) {
  // 15 CFR 30.36 exempts exports to Canada at any value.
  if (countryCode === 'CA') return false;
  return (
    EMBARGOED_COUNTRIES.includes(countryCode) ||
    computeCustomsTotals(items).valueCents > ITN_THRESHOLD_CENTS
  );
}

function findDescriptionError(description) {
  if (VAGUE_DESCRIPTIONS.includes(foldText(description))) {
    return 'Customs needs to know what it is, like “Cotton T-shirt”.';
  }
  // Transliteration can shorten text or lengthen it, and both the stored and printed forms count.
  const length = Math.min([...description].length, transliterateText(description).length);
  const isTooShort = length < MIN_DESCRIPTION_LENGTH;
  return (
    findPrintError(description, MAX_DESCRIPTION_LENGTH) ??
    (isTooShort ? `Describe the item in at least ${MIN_DESCRIPTION_LENGTH} characters.` : null)
  );
}

function findValueError({ value_cents: valueCents, quantity }) {
  if (!(valueCents > 0)) return 'Enter a value above $0.';
  if (!Number.isInteger(valueCents)) return 'Enter the value in whole cents.';
  return valueCents * quantity > MAX_LINE_VALUE_CENTS
    ? `The value times the quantity can be at most ${formatCents(MAX_LINE_VALUE_CENTS)}.`
    : null;
}

function findItemErrors(item) {
  const isQuantityValid =
    Number.isInteger(item.quantity) && item.quantity >= 1 && item.quantity <= MAX_QUANTITY;
  return {
    description: findDescriptionError(item.description),
    quantity: !isQuantityValid && `Enter a quantity from 1 to ${MAX_QUANTITY}.`,
    value_cents: findValueError(item),
    weight_oz: !(item.weight_oz > 0) && 'Enter the weight of one item.',
    hs_code: !/^\d{6,10}$/.test(item.hs_code) && 'An HS code is 6 to 10 digits.',
    origin_country: !findCountryCode(item.origin_country) && 'Choose where it was made.',
  };
}

function createAmountsShape(decimalSeparator) {
  const parseValue = decimalSeparator
    ? (text) => parseCents(text, { decimalSeparator })
    : parseCount;
  return {
    quantity: createNumberField(parseCount),
    value_cents: createNumberField(parseValue),
    weight_oz: createNumberField((text) => parseOunces(text, { decimalSeparator })),
  };
}

/** Reads the amounts of half-typed items for running totals. Unreadable text counts as blank. */
export function createCustomsAmountsSchema({ decimalSeparator }) {
  const shape = mapValues(createAmountsShape(decimalSeparator), (field) => field.catch(null));
  return z.array(z.object(shape));
}

/**
 * @param {object} [options]
 * @param {'.' | ','} [options.decimalSeparator] Given by a form, whose `value_cents` field holds
 *   typed dollars. Without it, `value_cents` is a count of cents.
 */
export function createCustomsSchema({ decimalSeparator } = {}) {
  const itemSchema = z
    .object({
      description: textField,
      ...createAmountsShape(decimalSeparator),
      // Tariff schedules print codes as 6109.10.0012.
      hs_code: textField.transform((code) => code.replace(/[. -]/g, '')),
      origin_country: textField.transform((country) => findCountryCode(country) ?? country),
    })
    .superRefine(createRefinement(findItemErrors));

  return z.object({
    contents_type: z.enum(CONTENTS_TYPES, 'Choose what kind of contents these are.'),
    non_delivery: z.enum(NON_DELIVERY_OPTIONS, 'Choose what happens if it can’t be delivered.'),
    itn: textField.transform((itn) => itn.toUpperCase().replace(/AES|ITN|[ :-]/g, '')),
    items: z
      .array(itemSchema, 'Add at least one item.')
      .min(1, 'Add at least one item.')
      .max(MAX_CUSTOMS_ITEM_COUNT, `A customs form holds up to ${MAX_CUSTOMS_ITEM_COUNT} items.`),
  });
}

function findItnError({ itn, items }, countryCode) {
  if (itn) return /^X\d{14}$/.test(itn) ? null : 'An ITN is the letter X and 14 digits.';
  return requiresItn({ items, countryCode })
    ? 'This shipment needs an export filing number (ITN).'
    : null;
}

/** The rules that relate a parsed customs form to its package and destination. */
export function findCustomsErrors(customs, { packageWeightOz, countryCode }) {
  const { weightOz } = computeCustomsTotals(customs.items);
  return {
    items:
      weightOz > roundMeasurement(packageWeightOz) &&
      `The items weigh ${weightOz} oz, more than the ${packageWeightOz} oz package.`,
    itn: findItnError(customs, countryCode),
  };
}
