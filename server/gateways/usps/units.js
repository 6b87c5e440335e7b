import { OUNCES_PER_POUND } from '@parcelwren/rules/numbers';
import ceil from 'lodash/ceil.js';

// Enough decimal places to keep 15.999 oz below one pound.
export const POUND_PRECISION = 5;

export function convertToCents(dollars) {
  return Math.round(dollars * 100);
}

export function convertToDollars(cents) {
  return cents / 100;
}

/** The same in the rates and label requests, so that both are priced alike. Weight rounds up. */
export function buildMeasurements({ weight_oz, length_in, width_in, height_in }) {
  return {
    weight: ceil(weight_oz / OUNCES_PER_POUND, POUND_PRECISION),
    length: length_in,
    width: width_in,
    height: height_in,
  };
}
