import { z } from 'zod';
import { createNumberField, createRefinement, textField } from './fields.js';
import { OUNCES_PER_POUND, parseInches, parseOunces, roundMeasurement } from './numbers.js';

const MIN_WEIGHT_OZ = 1;
export const MAX_WEIGHT_OZ = 70 * OUNCES_PER_POUND;
const MAX_LENGTH_IN = 108;
const MAX_LENGTH_PLUS_GIRTH_IN = 130;
const MAX_SAVED_PACKAGE_NAME_LENGTH = 40;

/** Usable inside dimensions of USPS flat-rate packaging, longest first. Some come in two shapes. */
export const FLAT_RATE_DIMENSIONS = {
  flat_rate_envelope: [[12.5, 9.5, 0.5]],
  flat_rate_legal_envelope: [[15, 9.5, 0.5]],
  flat_rate_padded_envelope: [[12.5, 9.5, 1]],
  flat_rate_small_box: [[8.625, 5.375, 1.625]],
  flat_rate_medium_box: [
    [11, 8.5, 5.5],
    [13.625, 11.875, 3.375],
  ],
  flat_rate_large_box: [[12, 11.75, 5.5]],
};

export const FLAT_RATE_TYPES = Object.keys(FLAT_RATE_DIMENSIONS);
export const PACKAGE_TYPES = ['box', 'envelope', ...FLAT_RATE_TYPES];
const DIMENSION_FIELDS = ['length_in', 'width_in', 'height_in'];

export function isFlatRate(packageType) {
  return FLAT_RATE_TYPES.includes(packageType);
}

function sortDimensions(parcel) {
  return DIMENSION_FIELDS.map((field) => parcel[field]).sort((first, second) => second - first);
}

export function computeLengthPlusGirth(parcel) {
  const [length, width, height] = sortDimensions(parcel);
  return roundMeasurement(length + 2 * (width + height));
}

/** An envelope wraps its contents, so their thickness uses up its length and width. */
export function fitsFlatRate(parcel, flatRateType) {
  const [length, width, height] = sortDimensions(parcel);
  const margin = flatRateType.endsWith('envelope') ? height : 0;
  return FLAT_RATE_DIMENSIONS[flatRateType].some(
    ([maxLength, maxWidth, maxHeight]) =>
      length + margin <= maxLength && width + margin <= maxWidth && height <= maxHeight,
  );
}

/** Length becomes the longest side. Flat-rate packaging has its own dimensions. */
export function normalizePackage(parcel) {
  const [length_in, width_in, height_in] = isFlatRate(parcel.package_type)
    ? FLAT_RATE_DIMENSIONS[parcel.package_type][0]
    : sortDimensions(parcel);
  return { ...parcel, length_in, width_in, height_in };
}

function findWeightError(weightOz) {
  if (weightOz === null) return 'Enter the weight.';
  if (weightOz < MIN_WEIGHT_OZ) return 'The weight must be at least 1 oz.';
  return weightOz > MAX_WEIGHT_OZ ? 'USPS takes packages up to 70 lb.' : null;
}

function findDimensionErrors(parcel) {
  if (isFlatRate(parcel.package_type)) return {};
  const missingFields = DIMENSION_FIELDS.filter((field) => !(parcel[field] > 0));
  if (missingFields.length > 0) {
    return Object.fromEntries(
      missingFields.map((field) => [field, 'Enter all three sides in inches.']),
    );
  }
  const [length] = sortDimensions(parcel);
  const longestField = DIMENSION_FIELDS.find((field) => parcel[field] === length);
  if (length > MAX_LENGTH_IN) {
    return { [longestField]: `The longest side can be at most ${MAX_LENGTH_IN} in.` };
  }
  const lengthPlusGirth = computeLengthPlusGirth(parcel);
  if (lengthPlusGirth > MAX_LENGTH_PLUS_GIRTH_IN) {
    return {
      [longestField]: `The longest side plus the distance around the package is ${lengthPlusGirth} in. USPS takes up to ${MAX_LENGTH_PLUS_GIRTH_IN} in.`,
    };
  }
  return {};
}

export function findPackageErrors(parcel) {
  return { ...findDimensionErrors(parcel), weight_oz: findWeightError(parcel.weight_oz) };
}

/** The zod shape of a package. Numbers may be text as typed on a device with `decimalSeparator`. */
export function createPackageShape({ decimalSeparator } = {}) {
  const inchesField = createNumberField((text) => parseInches(text, { decimalSeparator }));
  return {
    package_type: z.enum(PACKAGE_TYPES, 'Choose a package type.'),
    length_in: inchesField,
    width_in: inchesField,
    height_in: inchesField,
    weight_oz: createNumberField((text) => parseOunces(text, { decimalSeparator })),
  };
}

export const packageSchema = z
  .object(createPackageShape())
  .superRefine(createRefinement(findPackageErrors))
  .transform(normalizePackage);

function findSavedPackageErrors({ name, ...parcel }) {
  const isNameValid = name.length > 0 && name.length <= MAX_SAVED_PACKAGE_NAME_LENGTH;
  return {
    name: !isNameValid && `Give it a name of up to ${MAX_SAVED_PACKAGE_NAME_LENGTH} characters.`,
    ...findPackageErrors(parcel),
  };
}

export const savedPackageSchema = z
  .object({ name: textField, ...createPackageShape() })
  .superRefine(createRefinement(findSavedPackageErrors))
  .transform(normalizePackage);

/** A form's package, whose weight is split over `weight_lb` and `weight_oz`. */
export function createPackageFormSchema({ decimalSeparator }) {
  const parsePounds = (text) => parseOunces(text, { defaultUnit: 'lb', decimalSeparator });
  return z
    .object({
      ...createPackageShape({ decimalSeparator }),
      weight_lb: createNumberField(parsePounds),
    })
    .transform(({ weight_lb: poundsInOunces, weight_oz: ounces, ...parcel }) => {
      const isBlank = poundsInOunces === null && ounces === null;
      const weightOz = isBlank ? null : roundMeasurement((poundsInOunces ?? 0) + (ounces ?? 0));
      return { ...parcel, weight_oz: weightOz };
    })
    .superRefine(createRefinement(findPackageErrors))
    .transform(normalizePackage);
}
