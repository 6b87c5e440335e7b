import round from 'lodash/round.js';
import { refuseIf } from '../refusals.js';

const MAX_POUNDS = 70;
const MAX_LENGTH_PLUS_GIRTH = 130;
const OVERSIZED_LENGTH_PLUS_GIRTH = 108;
const CUBIC_INCHES_PER_FOOT = 1728;
const DIMENSIONAL_DIVISOR = 139;

/** Returns 0 unless the dimensional weight applies and exceeds the actual weight. */
function computeDimensionalPounds({ weight, length, width, height }) {
  const volume = Math.ceil(length) * Math.ceil(width) * Math.ceil(height);
  const pounds = Math.min(Math.ceil(volume / DIMENSIONAL_DIVISOR), MAX_POUNDS);
  return volume > CUBIC_INCHES_PER_FOOT && pounds > Math.ceil(weight) ? pounds : 0;
}

/** Derives the figures that prices depend on, or refuses a parcel that no mail class carries. */
export function measureParcel(description) {
  const { weight } = description;
  const [length, width, height] = [description.length, description.width, description.height].sort(
    (first, second) => second - first,
  );
  const lengthPlusGirth = round(length + 2 * (width + height), 3);
  refuseIf(weight > MAX_POUNDS, '030004', 'Package weight does not qualify for this product.');
  refuseIf(lengthPlusGirth > MAX_LENGTH_PLUS_GIRTH, '030008', 'Package size exceeds the maximum');
  const isMachinable = length <= 22 && width <= 18 && height <= 15 && weight <= 25;
  return {
    weight,
    length,
    width,
    height,
    cubicFeet: (length * width * height) / CUBIC_INCHES_PER_FOOT,
    dimensionalPounds: computeDimensionalPounds(description),
    isOversized: lengthPlusGirth > OVERSIZED_LENGTH_PLUS_GIRTH,
    processingCategory: isMachinable ? 'MACHINABLE' : 'NONSTANDARD',
  };
}
