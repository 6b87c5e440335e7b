import { postcodeValidator, postcodeValidatorExistsForCountry } from 'postcode-validator';
import { hasEntry } from './lexicon.js';
import { PLACES_URL, readModelFile } from './modelFiles.js';

const places = JSON.parse(new TextDecoder().decode(readModelFile(PLACES_URL)));
const countryCodes = new Map(places.countryCodes);
const regionCodes = new Map(places.regionCodes);

export const ALL_COUNTRIES = [...new Set(countryCodes.values())];

/** Returns the ISO 3166-1 alpha-2 code for the place key of a country's name or code. */
export function findCountryCode(placeKey) {
  return countryCodes.get(placeKey);
}

/** Returns the code for the place key of a state or province of US, CA, AU or BR. */
export function findRegionCode(country, placeKey) {
  return regionCodes.get(`${country}:${placeKey}`);
}

export function isPostalCodeValid(postalCode, country) {
  return (
    postcodeValidatorExistsForCountry(country) &&
    postcodeValidator(postalCode.toUpperCase(), country)
  );
}

/** Returns `text` as ZIP or ZIP+4 with lost leading zeros restored, or '' when it cannot be a ZIP code. */
export function formatZipCode(text) {
  const match = /^(\d{3,5})(?:[- ]{0,3}(\d{4}))?$/.exec(text);
  if (!match) return '';
  const [, zipCode, addOn] = match;
  return zipCode.padStart(5, '0') + (addOn ? `-${addOn}` : '');
}

export function isZipCodeInState(zipCode, stateCode) {
  return hasEntry('zipPrefixState', `${zipCode.slice(0, 3)}:${stateCode}`);
}
