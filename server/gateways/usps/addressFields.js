import { getCountryName } from '@parcelwren/rules/countries';
import { transliterateText } from '@parcelwren/rules/text';
import mapValues from 'lodash/mapValues.js';
import pickBy from 'lodash/pickBy.js';

// The label APIs' formats, which are narrower than those of rules/address.js.
const PHONE_PATTERN = /^\+?[1-9]\d{7,14}$|^\d{6,15}$/;
const EMAIL_PATTERN = /^[\w+&*-]+(\.[\w+&*-]+)*@([a-z\d-]+\.)+[a-z]{2,}$/i;
const MAX_EMAIL_LENGTH = 50;
const MAX_PLATFORM_USER_ID_LENGTH = 30;

/** Transliterates each value and omits the empty ones, which USPS refuses. */
function buildTextFields(fields) {
  return pickBy(mapValues(fields, (text) => transliterateText(text ?? '')));
}

function isAcceptedEmail(email) {
  return Boolean(email) && email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
}

/** USPS needs a first and a last name, or a firm. A lone single-word name is sent as the firm. */
function buildAddressee({ name, company, phone }) {
  const words = transliterateText(name ?? '').split(' ');
  const lastName = words.length > 1 ? words.pop() : '';
  const firstName = words.join(' ');
  const firm = transliterateText(company ?? '');
  return buildTextFields({
    ...(lastName || firm ? { firstName, lastName, firm } : { firm: firstName }),
    phone: PHONE_PATTERN.test(phone) ? phone : '',
  });
}

export function buildUsLocation({ street1, street2, city, region, postal_code }) {
  return buildTextFields({
    streetAddress: street1,
    secondaryAddress: street2,
    city,
    state: region,
    ZIPCode: postal_code.slice(0, 5),
  });
}

export function buildDomesticAddress(address) {
  const fields = { ...buildAddressee(address), ...buildUsLocation(address) };
  // USPS looks up the ZIP+4 of an address that it validates, and refuses a different one (160188).
  if (address.verified) return fields;
  const [, ZIPPlus4] = address.postal_code.split('-');
  return { ...fields, ...(ZIPPlus4 && { ZIPPlus4 }), ignoreBadAddress: true };
}

export function buildInternationalAddress(address) {
  return {
    ...buildAddressee(address),
    ...buildTextFields({
      streetAddress: address.street1,
      secondaryAddress: address.street2,
      city: address.city,
      province: address.region,
      postalCode: address.postal_code,
      country: getCountryName(address.country),
      countryISOAlpha2Code: address.country,
    }),
  };
}

export function buildFromAddress({ from, customs }) {
  const address = buildDomesticAddress(from);
  // A label with a customs form needs `firm` (160023).
  return customs ? { firm: transliterateText(from.name ?? ''), ...address } : address;
}

/**
 * Identifies the real shipper, as USPS requires of a label provider. It needs an email address, so
 * `operatorEmail` is used when neither the sender's nor the account's fits USPS's format.
 */
export function buildSenderAddress({ from, user, operatorEmail }) {
  return {
    ...buildDomesticAddress(from),
    email: [from.email, user.email].find(isAcceptedEmail) ?? operatorEmail,
    platformUserId: user.id.replaceAll('-', '').slice(0, MAX_PLATFORM_USER_ID_LENGTH),
  };
}
