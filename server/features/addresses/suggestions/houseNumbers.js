import { transliterateText } from '@parcelwren/rules/text';

export const MAX_HOUSE_NUMBER_LENGTH = 12;

/** Gives a house number one spelling: "012-a" becomes "12A", and "12½" becomes "12 1/2". */
export function normalizeHouseNumber(text) {
  if (/^[1-9]\d*$/.test(text)) return text;
  return transliterateText(text)
    .toUpperCase()
    .replace(/^0+(?=\d)/, '')
    .replace(/(?<=\d)[ -]+(?=[A-Z]$)/, '')
    .replace(/-(?=\d\/\d$)/, ' ');
}

/** The `number_key` of a house number: its first digits, or 0 when it has none. */
export function getNumberKey(houseNumber) {
  // Nine digits always fit PostgreSQL's integer.
  return Number(houseNumber.match(/[1-9]\d{0,8}/)?.[0] ?? 0);
}
