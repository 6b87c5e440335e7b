import rrad from 'rrad';
import { importRecords } from '../../server/features/addresses/import/importRecords.js';

/** Typing `query` in a street field suggests this seeded address. */
export const SAMPLE_STREET = {
  query: '560 pens',
  street1: '560 Penstock Drive',
  city: 'Grass Valley',
  region: 'CA',
  postal_code: '95945',
};

function toAddressRecord({ address1, address2, city, state, postalCode }) {
  const [, number = '', street] = address1.match(/^(\d\S*(?: \d\/\d)? )?(.*)$/);
  return {
    number: number.trim(),
    street,
    unit: address2,
    cities: [city],
    region: state,
    postalCode,
  };
}

/** About 3,200 real, public-domain addresses from the rrad package. */
export function listSeedRecords() {
  return rrad.addresses.map(toAddressRecord);
}

export function seedStreets(pool) {
  return importRecords(pool, listSeedRecords());
}
