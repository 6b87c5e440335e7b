import isoCountries from 'i18n-iso-countries/index.js';
import { postcodeValidator, postcodeValidatorExistsForCountry } from 'postcode-validator';
import englishNames from './englishCountryNames.cjs';
import { transliterateText } from './text.js';

isoCountries.registerLocale(englishNames);

function parseCodes(text) {
  return new Set(text.trim().split(/\s+/));
}

// These three sets follow Google's libaddressinput metadata (CC BY 4.0).
const POSTAL_CODE_REQUIRED = parseCodes(`
  AS AT AU AX BE BL BR CA CH CN CZ DE DK EE ES FI FK FM FR GB GF GG GL GP GR GS GU HU IM IN IO IT JE
  JP KR LI LT LU LV MF MH MP MQ MX MY NC NL NO NZ PF PL PM PN PR PT PW RE RO RU SE SG SH SJ SK SM TC
  TR TW UA US VI WF YT ZA`);
const POSTAL_CODE_UNUSED = parseCodes(`
  AE AG AO AW BF BI BJ BO BQ BS BW BZ CD CF CG CI CK CM CW DJ DM ER FJ GA GD GH GM GQ GY HK JM KI KM
  KN LC LY ML MO MR MS MW NR NU PA PS QA RW SB SC SL SR SS ST SX SY TD TG TK TL TO TT TV UG VU WS YE
  ZW`);
// Limited to the countries whose post needs the region to deliver.
const REGION_REQUIRED = parseCodes('US CA AU BR CN IN JP MX');

const UNINHABITED = parseCodes('AQ BV HM TF UM');

// prettier-ignore
const REGION_KINDS = {
  US: 'state', AU: 'state', BR: 'state', IN: 'state', MX: 'state', MY: 'state',
  CA: 'province', CN: 'province', ES: 'province', IT: 'province', KR: 'province', ZA: 'province',
  GB: 'county', IE: 'county', JP: 'prefecture', AE: 'emirate',
};

// prettier-ignore
const COMMON_NAMES = {
  US: 'United States', GB: 'United Kingdom', AE: 'United Arab Emirates', CN: 'China', RU: 'Russia',
  TW: 'Taiwan', IR: 'Iran', LA: 'Laos', MD: 'Moldova', SY: 'Syria', TZ: 'Tanzania', GM: 'Gambia',
  FM: 'Micronesia', MK: 'North Macedonia', VA: 'Vatican City', BN: 'Brunei',
  VI: 'US Virgin Islands', VG: 'British Virgin Islands',
};

export function getCountryName(countryCode) {
  return COMMON_NAMES[countryCode] ?? isoCountries.getName(countryCode, 'en');
}

/** Every name that a search for this country should match, such as "UK" and "Great Britain". */
export function listCountryNames(countryCode) {
  return [
    getCountryName(countryCode),
    ...isoCountries.getName(countryCode, 'en', { select: 'all' }),
  ];
}

export const COUNTRY_CODES = Object.keys(isoCountries.getNames('en')).filter(
  (countryCode) => !UNINHABITED.has(countryCode),
);

/** Returns the ISO alpha-2 code for "ca", "CAN" or "Canada", or null. */
export function findCountryCode(text) {
  const key = text.replace(/\./g, '').toUpperCase();
  if (COUNTRY_CODES.includes(key)) return key;
  const countryCode =
    isoCountries.alpha3ToAlpha2(key) ??
    COUNTRY_CODES.find((code) => listCountryNames(code).some((name) => name.toUpperCase() === key));
  return COUNTRY_CODES.includes(countryCode) ? countryCode : null;
}

/**
 * @returns {{postalCode: 'required' | 'optional' | 'unused', isRegionRequired: boolean,
 *   regionKind: string}} Which address fields the country uses, and what it calls a region.
 */
export function getAddressFormat(countryCode) {
  let postalCode = 'optional';
  if (POSTAL_CODE_REQUIRED.has(countryCode)) postalCode = 'required';
  if (POSTAL_CODE_UNUSED.has(countryCode)) postalCode = 'unused';
  return {
    postalCode,
    isRegionRequired: REGION_REQUIRED.has(countryCode),
    regionKind: REGION_KINDS[countryCode] ?? 'region',
  };
}

/** Returns the postal code in a spelling that the country accepts, or null if there is none. */
export function normalizeForeignPostalCode(text, countryCode) {
  const typed = transliterateText(text).toUpperCase();
  const hasKnownFormat =
    POSTAL_CODE_REQUIRED.has(countryCode) && postcodeValidatorExistsForCountry(countryCode);
  if (!hasKnownFormat) return typed;

  // "D-10115" and "CH-8001" carry a country prefix.
  const compact = typed.replace(/^[A-Z]{1,3}-(?=\d{3})/, '').replace(/[^A-Z0-9]/g, '');
  const hyphenated = [...compact].map(
    (character, index) => `${compact.slice(0, index)}-${compact.slice(index)}`,
  );
  return (
    [typed, compact, ...hyphenated].find((code) => postcodeValidator(code, countryCode)) ?? null
  );
}
