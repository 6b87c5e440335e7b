import { formatDecimalDollars } from '@parcelwren/rules/money';
import { getLocales } from 'expo-localization';

/** The separator on this device's number pad. */
export const DECIMAL_SEPARATOR = getLocales()[0].decimalSeparator === ',' ? ',' : '.';

/** Writes a number the way this device's user would type it. Null and undefined become ''. */
export function formatNumberInput(value) {
  return String(value ?? '').replace('.', DECIMAL_SEPARATOR);
}

/** Writes cents as typed dollars. Zero, null and undefined become ''. */
export function formatCentsInput(cents) {
  return cents ? formatNumberInput(formatDecimalDollars(cents)) : '';
}
