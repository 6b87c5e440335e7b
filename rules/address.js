import { z } from 'zod';
import {
  findCountryCode,
  getAddressFormat,
  getCountryName,
  normalizeForeignPostalCode,
} from './countries.js';
import { createRefinement, textField } from './fields.js';
import { findPrintError, foldText, transliterateText } from './text.js';
import {
  findMilitaryRegion,
  findUsRegion,
  MILITARY_REGIONS,
  normalizeZipCode,
  TERRITORY_REGIONS,
} from './usRegions.js';

export const ADDRESS_FIELDS = [
  'name',
  'company',
  'street1',
  'street2',
  'city',
  'region',
  'postal_code',
  'country',
  'phone',
  'email',
];

/** The fields that the carrier's address check covers. */
export const LOCATION_FIELDS = ['street1', 'street2', 'city', 'region', 'postal_code'];

export const BLANK_ADDRESS = {
  ...Object.fromEntries(ADDRESS_FIELDS.map((field) => [field, ''])),
  country: 'US',
};

// Limits of the USPS label APIs.
export const MAX_LINE_LENGTH = 50;
const MAX_CITY_LENGTH = 28;
const MAX_REGION_LENGTH = 40;
const MAX_POSTAL_CODE_LENGTH = 11;

const MILITARY_CITY = /^(APO|FPO|DPO)\b/;
const emailSchema = z.email();

/** True for the US, and for the territories that USPS addresses as states. */
export function usesZipCode(countryCode) {
  return countryCode === 'US' || TERRITORY_REGIONS.includes(countryCode);
}

/** Keeps the digits and a leading "+". Text that is not a phone number is returned unchanged. */
function normalizePhone(text) {
  // Drops a caption before or after the number, an extension, and the "(0)" of a trunk prefix.
  const number = foldText(text).replace(
    /^[a-z]+[.:]? |\([a-z]+\)$|(ext[.:]?|x|#) ?\d+$|\(0\)/g,
    '',
  );
  if (!/^[\d+()./ -]*\d[()./ -]*$/.test(number)) return text;
  const digits = number.replace(/\D/g, '');
  return number.includes('+') ? `+${digits}` : digits;
}

/** Gives one spelling to each destination, however its country, state and postal code were typed. */
function normalizeAddress(address) {
  const country = findCountryCode(address.country || 'US') ?? address.country;
  const zipCode = normalizeZipCode(address.postal_code);
  const militaryCity = address.city.replace(/\./g, '').toUpperCase().match(MILITARY_CITY)?.[1];
  const militaryRegion = militaryCity && zipCode && findMilitaryRegion(zipCode);
  const phone = normalizePhone(address.phone);

  if (!militaryRegion && !usesZipCode(country)) {
    const postalCode = normalizeForeignPostalCode(address.postal_code, country);
    return { ...address, country, phone, postal_code: postalCode ?? address.postal_code };
  }
  const territory = country === 'US' ? null : country;
  return {
    ...address,
    country: 'US',
    city: militaryRegion ? militaryCity : address.city,
    region: militaryRegion || territory || findUsRegion(address.region) || address.region,
    postal_code: zipCode ?? address.postal_code,
    phone: phone.replace(/^\+?1(?=\d{10}$)/, ''),
  };
}

function findUsRegionError({ region, postal_code }) {
  if (!region) return 'Enter the state.';
  if (!findUsRegion(region)) return 'Enter a state, like NY.';
  const isMilitaryZipCode = findMilitaryRegion(postal_code) !== null;
  if (normalizeZipCode(postal_code) && isMilitaryZipCode !== MILITARY_REGIONS.includes(region)) {
    return 'The state and ZIP Code don’t match. Military mail uses APO, FPO or DPO with AA, AE or AP.';
  }
  return null;
}

function findZipCodeError({ postal_code }) {
  if (!postal_code) return 'Enter the ZIP Code.';
  return normalizeZipCode(postal_code) ? null : 'A ZIP Code has 5 digits, or 9 with the +4.';
}

function findForeignRegionError({ region, country }) {
  const { isRegionRequired, regionKind } = getAddressFormat(country);
  if (!region && isRegionRequired) return `Enter the ${regionKind}.`;
  return findPrintError(region, MAX_REGION_LENGTH);
}

function findForeignPostalCodeError({ postal_code, country }) {
  if (!postal_code) {
    return getAddressFormat(country).postalCode === 'required' ? 'Enter the postal code.' : null;
  }
  if (normalizeForeignPostalCode(postal_code, country) === null) {
    return `That isn’t a postal code in ${getCountryName(country)}.`;
  }
  return findPrintError(postal_code, MAX_POSTAL_CODE_LENGTH);
}

/** Punctuation alone does not fill a required line. */
function hasContent(text) {
  return /[\p{L}\p{N}]/u.test(transliterateText(text));
}

function findAddressErrors(address) {
  const { name, company, street1, street2, city, country, phone, email } = address;
  const isDomestic = country === 'US';
  return {
    name: hasContent(name + company)
      ? findPrintError(name, MAX_LINE_LENGTH)
      : 'Enter a name or a company.',
    company: findPrintError(company, MAX_LINE_LENGTH),
    street1: hasContent(street1)
      ? findPrintError(street1, MAX_LINE_LENGTH)
      : 'Enter the street address.',
    street2: findPrintError(street2, MAX_LINE_LENGTH),
    city: hasContent(city) ? findPrintError(city, MAX_CITY_LENGTH) : 'Enter the city.',
    region: isDomestic ? findUsRegionError(address) : findForeignRegionError(address),
    postal_code: isDomestic ? findZipCodeError(address) : findForeignPostalCodeError(address),
    country: !findCountryCode(country) && 'Choose a country.',
    phone: phone && !/^\+?\d{7,15}$/.test(phone) && 'Enter a phone number with its area code.',
    email:
      email && !emailSchema.safeParse(email).success && 'Enter an email like name@example.com.',
  };
}

function findSenderErrors(address) {
  return {
    ...findAddressErrors(address),
    country: address.country !== 'US' && 'USPS labels must be sent from a US address.',
    phone: !/^\d{10}$/.test(address.phone) && 'USPS needs the sender’s 10-digit phone number.',
  };
}

const normalizedAddressSchema = z
  .object(
    Object.fromEntries(ADDRESS_FIELDS.map((field) => [field, textField])),
    'Enter an address.',
  )
  .transform(normalizeAddress);

export const addressSchema = normalizedAddressSchema.superRefine(
  createRefinement(findAddressErrors),
);
export const senderSchema = normalizedAddressSchema.superRefine(createRefinement(findSenderErrors));

/** Equal for two addresses that name the same recipient at the same location. */
export function getAddressKey({ name, company, street1, street2, city, postal_code, country }) {
  const postalArea = country === 'US' ? postal_code.slice(0, 5) : `${city}${postal_code}`;
  return [name, company, street1, street2, postalArea, country]
    .map((text) => foldText(text).replace(/[.,#]/g, '').replace(/ +/g, ' ').trim())
    .join('|');
}
