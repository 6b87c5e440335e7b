const BLANK_FIELDS = { company: '', street2: '', phone: '', email: '' };

export const SENDER = {
  ...BLANK_FIELDS,
  name: 'Robin Alder',
  street1: '87 State St',
  city: 'Montpelier',
  region: 'VT',
  postal_code: '05602',
  country: 'US',
  phone: '8025550142',
};

export const BOSTON_RECIPIENT = {
  ...BLANK_FIELDS,
  name: 'Maya Okafor',
  street1: '24 Beacon St',
  city: 'Boston',
  region: 'MA',
  postal_code: '02108',
  country: 'US',
};

export const AUSTIN_RECIPIENT = {
  ...BLANK_FIELDS,
  name: 'Daniel Reyes',
  street1: '1100 Congress Ave',
  city: 'Austin',
  region: 'TX',
  postal_code: '78701',
  country: 'US',
};

export const TORONTO_RECIPIENT = {
  ...BLANK_FIELDS,
  name: 'Claire Tremblay',
  street1: '100 Queen St W',
  city: 'Toronto',
  region: 'ON',
  postal_code: 'M5H 2N2',
  country: 'CA',
};

export const T_SHIRT_CUSTOMS = {
  contents_type: 'merchandise',
  non_delivery: 'return',
  items: [
    {
      description: 'Cotton T-shirt',
      hs_code: '610910',
      quantity: 2,
      value_cents: 1500,
      weight_oz: 6,
      origin_country: 'US',
    },
  ],
};

/** A body for POST /v1/shipments: a 1 lb box to Boston, unless overridden. */
export function buildShipment(overrides) {
  return {
    from: SENDER,
    to: BOSTON_RECIPIENT,
    package_type: 'box',
    length_in: 10,
    width_in: 8,
    height_in: 4,
    weight_oz: 16,
    ...overrides,
  };
}
