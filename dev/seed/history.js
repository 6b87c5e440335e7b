import {
  AUSTIN_RECIPIENT,
  BOSTON_RECIPIENT,
  T_SHIRT_CUSTOMS,
  TORONTO_RECIPIENT,
} from '../sampleShipments.js';

// The people are invented; the streets are those of public buildings.
const OTHER_RECIPIENTS = [
  ['Priya Raman', '1000 4th Ave', 'Seattle', 'WA', '98104'],
  ['Tom Lindqvist', '300 Nicollet Mall', 'Minneapolis', 'MN', '55401'],
  ['Grace Whitfield', '615 Church St', 'Nashville', 'TN', '37219'],
  ['José Navarro', '1221 N Central Ave', 'Phoenix', 'AZ', '85004'],
  ['Hannah Brooks', '801 SW 10th Ave', 'Portland', 'OR', '97205'],
  ['Wes Carter', '400 S State St', 'Chicago', 'IL', '60605'],
].map(([name, street1, city, region, postal_code]) => ({
  name,
  street1,
  city,
  region,
  postal_code,
}));

const [SEATTLE, MINNEAPOLIS, NASHVILLE, PHOENIX] = OTHER_RECIPIENTS;
const US_RECIPIENTS = [BOSTON_RECIPIENT, AUSTIN_RECIPIENT, ...OTHER_RECIPIENTS];

export const SAVED_RECIPIENTS = [BOSTON_RECIPIENT, AUSTIN_RECIPIENT, TORONTO_RECIPIENT, SEATTLE];

export const SAVED_PACKAGES = [
  { name: 'Mug box', package_type: 'box', length_in: 6, width_in: 6, height_in: 6, weight_oz: 20 },
  {
    name: 'Shirt mailer',
    package_type: 'envelope',
    length_in: 13,
    width_in: 10,
    height_in: 1,
    weight_oz: 8,
  },
];

/** Each entry is a label: when it was bought, its tracking status, its tags and its shipment. */
export const FREE_HISTORY = [
  { daysAgo: 41, status: 'delivered', tags: ['gift'], shipment: { to: NASHVILLE, weight_oz: 44 } },
  {
    daysAgo: 26,
    status: 'delivered',
    tags: ['etsy'],
    shipment: { to: TORONTO_RECIPIENT, customs: T_SHIRT_CUSTOMS },
  },
  { daysAgo: 12, status: 'delivered', tags: ['etsy'], shipment: { to: AUSTIN_RECIPIENT } },
  { daysAgo: 6, status: 'exception', tags: [], shipment: { to: PHOENIX, weight_oz: 10 } },
  {
    daysAgo: 4,
    status: 'delivered',
    tags: ['returns'],
    shipment: { to: MINNEAPOLIS, package_type: 'flat_rate_small_box' },
  },
  {
    daysAgo: 3,
    status: 'out_for_delivery',
    tags: ['gift'],
    shipment: { to: SEATTLE, weight_oz: 36 },
  },
  { daysAgo: 2, status: 'in_transit', tags: ['etsy'], shipment: { to: NASHVILLE, weight_oz: 20 } },
  { daysAgo: 0.02, status: 'ready', tags: ['etsy'], shipment: { to: BOSTON_RECIPIENT } },
];

const PLUS_LABEL_COUNT = 36;

export const PLUS_HISTORY = Array.from({ length: PLUS_LABEL_COUNT }, (unused, index) => ({
  daysAgo: 2 + index * 2,
  status: index === 0 ? 'in_transit' : 'delivered',
  tags: ['shop'],
  shipment: {
    to: US_RECIPIENTS[index % US_RECIPIENTS.length],
    length_in: 16,
    width_in: 12,
    height_in: 10,
    weight_oz: 200 + ((index * 53) % 240),
  },
}));
