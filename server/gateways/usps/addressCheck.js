import { buildUsLocation } from './addressFields.js';
import { assertResponseField } from './errors.js';

const OUTCOMES_BY_DPV_CONFIRMATION = { Y: 'deliverable', D: 'unit_missing', S: 'unit_unknown' };
const MULTIPLE_MATCHES_CORRECTION = '22';

const OUTCOMES_BY_ERROR_CODE = {
  address_not_found: 'not_found',
  not_found: 'not_found',
  address_ambiguous: 'ambiguous',
};

export function buildAddressCall(address) {
  return { method: 'get', url: '/addresses/v3/address', params: buildUsLocation(address) };
}

function parseLocation({ streetAddress, secondaryAddress, city, state, ZIPCode, ZIPPlus4 }) {
  return {
    street1: streetAddress,
    street2: secondaryAddress ?? '',
    city,
    region: state,
    postal_code: ZIPPlus4 ? `${ZIPCode}-${ZIPPlus4}` : ZIPCode,
  };
}

export function parseAddressCheck(body) {
  assertResponseField(body?.address, 'address');
  if (body.corrections?.some(({ code }) => code === MULTIPLE_MATCHES_CORRECTION)) {
    return { outcome: 'ambiguous', location: null };
  }
  const outcome = OUTCOMES_BY_DPV_CONFIRMATION[body.additionalInfo?.DPVConfirmation];
  return outcome
    ? { outcome, location: parseLocation(body.address) }
    : { outcome: 'not_found', location: null };
}

/** USPS reports an address without a match as an error. Any other error is thrown again. */
export function parseAddressError(error) {
  const outcome = OUTCOMES_BY_ERROR_CODE[error.code];
  if (!outcome) throw error;
  return { outcome, location: null };
}
