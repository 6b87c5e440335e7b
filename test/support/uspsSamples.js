import { T_SHIRT_CUSTOMS, TORONTO_RECIPIENT } from '../../dev/sampleShipments.js';

export const MILITARY_RECIPIENT = {
  name: 'Sgt Lee Park',
  street1: 'PSC 12 Box 34',
  city: 'APO',
  region: 'AE',
  postal_code: '09021',
};

/** Overrides for `buildShipment`. */
export const TO_MILITARY = { to: MILITARY_RECIPIENT, customs: T_SHIRT_CUSTOMS };
export const TO_CANADA = { to: TORONTO_RECIPIENT, customs: T_SHIRT_CUSTOMS };

/** A customs form with one T-shirt line for each argument, whose properties override the line's. */
export function buildCustoms(...itemOverrides) {
  const items = itemOverrides.map((overrides) => ({ ...T_SHIRT_CUSTOMS.items[0], ...overrides }));
  return { ...T_SHIRT_CUSTOMS, items };
}
