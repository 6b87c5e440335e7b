import isoCountries from 'i18n-iso-countries/index.js';
import once from 'lodash/once.js';
import { postcodeValidator, postcodeValidatorExistsForCountry } from 'postcode-validator';
import englishNames from './englishCountryNames.cjs';
import { foldText, transliterateText } from './text.js';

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

const OTHER_NAMES = {
  GB: ['England', 'Scotland', 'Wales', 'Northern Ireland'],
  NL: ['Holland'],
  DE: ['Deutschland'],
};

export function getCountryName(countryCode) {
  return COMMON_NAMES[countryCode] ?? isoCountries.getName(countryCode, 'en');
}

/** Every name that a search for this country should match, such as "UK" and "Great Britain". */
export function listCountryNames(countryCode) {
  return [
    getCountryName(countryCode),
    ...isoCountries.getName(countryCode, 'en', { select: 'all' }),
    ...(OTHER_NAMES[countryCode] ?? []),
  ];
}

export const COUNTRY_CODES = Object.keys(isoCountries.getNames('en')).filter(
  (countryCode) => !UNINHABITED.has(countryCode),
);

function toNameKey(name) {
  return foldText(name)
    .replace('&', 'and')
    .replace(/^st\b/, 'saint')
    .replace(/^the |[^a-z]/g, '');
}

const getCountryCodesByName = once(
  // Reversed, so that the first country with a name keeps it: "Congo" is CG.
  () =>
    new Map(
      [...COUNTRY_CODES]
        .reverse()
        .flatMap((code) =>
          [...listCountryNames(code), isoCountries.alpha2ToAlpha3(code)].map((name) => [
            toNameKey(name),
            code,
          ]),
        ),
    ),
);

/** Returns the ISO alpha-2 code for "ca", "CAN" or "Canada", or null. */
export function findCountryCode(text) {
  const key = toNameKey(text);
  if (COUNTRY_CODES.includes(key.toUpperCase())) return key.toUpperCase();
  return getCountryCodesByName().get(key) ?? null;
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

  // Valid, but unknown to the validator: British forces mail, Tristan da Cunha and French CEDEX.
  if (/^(BFPO ?\d{1,4}|TDCU ?1ZZ|\d{5} CEDEX)$/.test(typed)) return typed;

  // "D-10115" and "CH 8001" carry a country prefix.
  const compact = typed.replace(/^[A-Z]{1,3}[ -](?=\d{3})/, '').replace(/[^A-Z0-9]/g, '');
  const separated = [...compact].flatMap((character, index) =>
    ['-', ' '].map((separator) => `${compact.slice(0, index)}${separator}${compact.slice(index)}`),
  );
  return (
    [typed, compact, ...separated].find((code) => postcodeValidator(code, countryCode)) ?? null
  );
}
