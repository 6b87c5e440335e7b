// Generates labeled pastes: an address, public or synthetic, laid out inside one of the grammar's kinds of paste.
import { ADDRESS_LABELS } from '../../server/features/addresses/parser/states.js';
import { createExpander, hasRule } from './grammar.js';
import { findMarkedSpans, transformText } from './markup.js';
import { createPlaceGenerators, POPULATED_COUNTRIES } from './placeGenerators.js';
import { sampleBoolean, sampleItem, sampleWeighted } from './random.js';
import { createWordGenerators } from './wordGenerators.js';

const LINE_BREAK = '¶';
const COMMON_COUNTRIES = ['CA', 'GB', 'AU', 'DE', 'FR', 'JP', 'MX', 'NL', 'IT', 'BR'];
const LOCALE_BY_COUNTRY = {
  GB: 'en_GB',
  AU: 'en_AU',
  DE: 'de',
  FR: 'fr',
  MX: 'es_MX',
  NL: 'nl',
  IT: 'it',
  BR: 'pt_BR',
  ES: 'es',
  AT: 'de_AT',
  CH: 'de_CH',
  BE: 'nl_BE',
  SE: 'sv',
  DK: 'da',
  NO: 'nb_NO',
  FI: 'fi',
  PL: 'pl',
  CZ: 'cs_CZ',
  SK: 'sk',
  PT: 'pt_PT',
  RO: 'ro',
  HR: 'hr',
  SI: 'sl_SI',
  LV: 'lv',
  TR: 'tr',
  AR: 'es',
  CO: 'es',
  CL: 'es',
  NZ: 'en_AU',
  IE: 'en_IE',
  IN: 'en_IN',
};
const CASE_TRANSFORMS = [
  { weight: 80, value: (text) => text },
  { weight: 14, value: (text) => text.toLowerCase() },
  { weight: 6, value: (text) => text.toUpperCase() },
];
const LISTING_CASE_TRANSFORMS = [
  { weight: 55, value: (text) => text },
  { weight: 35, value: (text) => text.toLowerCase() },
  { weight: 10, value: (text) => text.toUpperCase() },
];

function createGenerators(country) {
  return {
    ...createWordGenerators(LOCALE_BY_COUNTRY[country] ?? 'en'),
    ...createPlaceGenerators(country),
  };
}

/** Returns the generators that lay out `address`, which is markup with a pilcrow between its lines. */
function createLayoutGenerators(address, lineBreak) {
  const getField = (...labels) => findMarkedSpans(address, labels).join(', ');
  const street2 = getField('street2', 'district');
  const createFormLine = (captionRule, value) => (expand) =>
    value && `${expand(`{${captionRule}}{$is}`)}${value}\n`;
  return {
    break: () => lineBreak,
    cell: () => sampleItem(['\t', '\t', '\t', '\t', '\t', ',', ',', '","', ';', '    ', ' | ']),
    blockAddress: () => address.replaceAll(LINE_BREAK, lineBreak),
    commaAddress: () => address.replaceAll(LINE_BREAK, ', '),
    barAddress: () => address.replaceAll(LINE_BREAK, sampleItem([' | ', ' · ', ' - '])),
    spaceAddress: () =>
      address.replaceAll(LINE_BREAK, ' ').replaceAll(', ', sampleItem([', ', ' '])),
    spokenAddress: () =>
      address.replace(`${LINE_BREAK}«city`, ' in «city').replaceAll(LINE_BREAK, ', '),
    cellAddress: (expand) => findMarkedSpans(address, ADDRESS_LABELS).join(expand('{$cell}')),
    street1: () => getField('street1'),
    street2: () => street2,
    street2OrBlank: (expand) => street2 || expand('{blank}'),
    'city.span': () => getField('city'),
    region: () => getField('region'),
    postal_code: () => getField('postal_code'),
    formUnit: createFormLine('unitCaption', street2),
    formRegion: createFormLine('regionCaption', getField('region')),
    formPostal: createFormLine('postalCaption', getField('postal_code')),
    formCountry: createFormLine('countryCaption', getField('country')),
  };
}

function sampleCountry() {
  if (sampleBoolean(0.64)) return 'US';
  return sampleItem(sampleBoolean(0.8) ? COMMON_COUNTRIES : Object.keys(LOCALE_BY_COUNTRY));
}

/** Returns one paste as markup. `publicAddresses` are US addresses in markup, without a recipient. */
export function synthesizePaste(publicAddresses) {
  const country = sampleCountry();
  const generators = createGenerators(country);
  const addressRule = hasRule(`address.${country}`) ? `address.${country}` : 'address.other';
  const address =
    country === 'US' && sampleBoolean(0.15)
      ? sampleItem(publicAddresses).replace(/[,\s]+(?=«(?:city|country):)/g, LINE_BREAK)
      : createExpander(generators)(`{${addressRule}}`);
  const isSingleLine = sampleBoolean(0.18);
  const lineBreak = isSingleLine
    ? sampleItem([' ', ' ', ' ', ' ', ', ', ', ', ', ', ' / ', ' | '])
    : '\n';
  const expand = createExpander({ ...generators, ...createLayoutGenerators(address, lineBreak) });
  const paste = expand(isSingleLine ? '{plain}' : '{paste}');
  if (lineBreak === ' ' && sampleBoolean(0.5)) return paste.replaceAll(', ', ' ').toLowerCase();
  return transformText(
    sampleBoolean(0.03) ? paste.replaceAll('\n', '\n\n') : paste,
    sampleWeighted(CASE_TRANSFORMS),
  );
}

/** Writes `address` on one line, with some, all or none of its commas and in any case. */
function formatListing(address) {
  const line = address.replaceAll(LINE_BREAK, sampleBoolean(0.6) ? ', ' : ' ');
  return transformText(
    sampleBoolean(0.15) ? line.replaceAll(', ', ' ') : line,
    sampleWeighted(LISTING_CASE_TRANSFORMS),
  );
}

/** Returns a US address as markup, on one line and without a recipient, as in a business directory. */
export function synthesizeListing() {
  return formatListing(createExpander(createGenerators('US'))('{address.US}'));
}

/** Returns one of `publicAddresses` with other digits in another city, so that the model cannot memorize it. */
export function synthesizeRelocatedListing(publicAddresses) {
  const [deliveryLines] = sampleItem(publicAddresses).split(/[,\s]*«city:/);
  const renumberedLines = transformText(deliveryLines, (text) =>
    text.replace(/[1-9]/g, () => sampleItem('123456789')),
  );
  const lastLine = createExpander(createGenerators('US'))('{usLastLine}');
  return formatListing(renumberedLines + LINE_BREAK + lastLine);
}

/** Returns a foreign address as markup, in the lower-case, one-line style of map data exports. */
export function synthesizeMapExport() {
  const country = sampleItem(
    sampleItem([['DE', 'GB', 'BR'], Object.keys(LOCALE_BY_COUNTRY), POPULATED_COUNTRIES]),
  );
  if (country === 'US') return synthesizeMapExport();
  const rule = hasRule(`mapExport.${country}`) ? `mapExport.${country}` : 'mapExport';
  return createExpander(createGenerators(country))(`{${rule}}`).toLowerCase();
}
