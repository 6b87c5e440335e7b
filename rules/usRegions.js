import { foldText } from './text.js';

// prettier-ignore
export const US_REGION_NAMES = {
  AL: 'Alabama', AK: 'Alaska', AZ: 'Arizona', AR: 'Arkansas', CA: 'California', CO: 'Colorado',
  CT: 'Connecticut', DE: 'Delaware', DC: 'District of Columbia', FL: 'Florida', GA: 'Georgia',
  HI: 'Hawaii', ID: 'Idaho', IL: 'Illinois', IN: 'Indiana', IA: 'Iowa', KS: 'Kansas',
  KY: 'Kentucky', LA: 'Louisiana', ME: 'Maine', MD: 'Maryland', MA: 'Massachusetts',
  MI: 'Michigan', MN: 'Minnesota', MS: 'Mississippi', MO: 'Missouri', MT: 'Montana',
  NE: 'Nebraska', NV: 'Nevada', NH: 'New Hampshire', NJ: 'New Jersey', NM: 'New Mexico',
  NY: 'New York', NC: 'North Carolina', ND: 'North Dakota', OH: 'Ohio', OK: 'Oklahoma',
  OR: 'Oregon', PA: 'Pennsylvania', RI: 'Rhode Island', SC: 'South Carolina', SD: 'South Dakota',
  TN: 'Tennessee', TX: 'Texas', UT: 'Utah', VT: 'Vermont', VA: 'Virginia', WA: 'Washington',
  WV: 'West Virginia', WI: 'Wisconsin', WY: 'Wyoming',
  AS: 'American Samoa', GU: 'Guam', MP: 'Northern Mariana Islands', PR: 'Puerto Rico',
  VI: 'Virgin Islands', FM: 'Micronesia', MH: 'Marshall Islands', PW: 'Palau',
  AA: 'Armed Forces Americas', AE: 'Armed Forces Europe', AP: 'Armed Forces Pacific',
};

// prettier-ignore
const TRADITIONAL_ABBREVIATIONS = {
  AL: 'Ala', AZ: 'Ariz', AR: 'Ark', CA: 'Calif', CO: 'Colo', CT: 'Conn', DE: 'Del', FL: 'Fla',
  IL: 'Ill', IN: 'Ind', KS: 'Kan', MA: 'Mass', MI: 'Mich', MN: 'Minn', MS: 'Miss', MT: 'Mont',
  NE: 'Neb', NV: 'Nev', OK: 'Okla', OR: 'Ore', PA: 'Penn', TN: 'Tenn', TX: 'Tex', WA: 'Wash',
  WV: 'W Va', WI: 'Wis', WY: 'Wyo',
};

const REGION_ALIASES = [
  ...Object.entries(TRADITIONAL_ABBREVIATIONS),
  ['DC', 'Washington DC'],
  ['VI', 'US Virgin Islands'],
  ['VI', 'USVI'],
  ['MP', 'CNMI'],
  ['FM', 'Federated States of Micronesia'],
];

/** Territories and freely associated states: ISO countries that USPS serves as US states. */
export const TERRITORY_REGIONS = ['AS', 'GU', 'MP', 'PR', 'VI', 'FM', 'MH', 'PW'];
export const MILITARY_REGIONS = ['AA', 'AE', 'AP'];

function toLookupKey(text) {
  return foldText(text).replace(/[ .,']/g, '');
}

const REGIONS_BY_KEY = new Map(
  [...Object.entries(US_REGION_NAMES), ...REGION_ALIASES].flatMap(([code, name]) => [
    [toLookupKey(code), code],
    [toLookupKey(name), code],
  ]),
);

/** Returns the two-letter code for "vt", "N.Y." or "New York", or null. */
export function findUsRegion(text) {
  return REGIONS_BY_KEY.get(toLookupKey(text)) ?? null;
}

/** Returns the military "state" that a ZIP Code belongs to, or null. */
export function findMilitaryRegion(zipCode) {
  if (zipCode.startsWith('09')) return 'AE';
  if (zipCode.startsWith('340')) return 'AA';
  return /^96[2-6]/.test(zipCode) ? 'AP' : null;
}

/** Returns "05602" or "05602-1234", or null when `text` is not a ZIP Code. */
export function normalizeZipCode(text) {
  const match = foldText(text).match(/^(\d{5})[ +-]*(\d{4})?$/);
  return match && match.slice(1).filter(Boolean).join('-');
}
