export const UNMAILABLE_MESSAGE = 'Cannot ship this category by mail';

/**
 * How each category may travel, after USPS Publication 52. Where its air rules depend on quantities
 * that the app does not ask for, the category is ground only.
 *
 * `anywhere`: air, and destinations that need a customs form. `air`: domestic air and ground.
 */
export const HAZMAT_TRANSPORT = {
  flammable_liquid: 'ground',
  aerosol: 'ground',
  lithium_in_device: 'anywhere',
  lithium_with_device: 'air',
  lithium_batteries: 'ground',
  nonspillable_battery: 'air',
  dry_ice: 'air',
  magnets: 'ground',
  matches: 'ground',
  lighters: 'ground',
  corrosive: 'ground',
  other_ground_only: 'ground',
  ammunition: 'prohibited',
  fireworks: 'prohibited',
  gasoline: 'prohibited',
  mercury: 'prohibited',
  damaged_battery: 'prohibited',
};

export const HAZMAT_CATEGORIES = Object.keys(HAZMAT_TRANSPORT);

/** False when no service at all accepts the category. */
export function isHazmatMailable(category, { needsCustoms }) {
  const transport = HAZMAT_TRANSPORT[category];
  return needsCustoms ? transport === 'anywhere' : transport !== 'prohibited';
}
