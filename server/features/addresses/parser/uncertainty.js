import { isPossiblePhoneNumber } from 'libphonenumber-js';
import { isPostalCodeValid, isZipCodeInState } from './places.js';

const MIN_CERTAIN_PROBABILITY = 0.9;
const MAX_CERTAIN_EMPTY_COUNT = 0.2;
const MAX_CERTAIN_STREET_COUNT = 1.5;

function isLabelingUncertain(spans, expectedCount = 0) {
  if (spans.length === 0) return expectedCount > MAX_CERTAIN_EMPTY_COUNT;
  return spans.some((span) => span.probability < MIN_CERTAIN_PROBABILITY);
}

function isZipCodeSuspect({ country, region, postal_code: postalCode }) {
  if (country !== 'US' || !postalCode) return false;
  return (
    !isPostalCodeValid(postalCode, 'US') || (region !== '' && !isZipCodeInState(postalCode, region))
  );
}

/** Lists the fields that the model is unsure of, or whose value conflicts with the rest of the address. */
export function listUncertainFields({ address, spansByField, expectedCounts, isCountryCertain }) {
  const isSuspect = {
    street1: expectedCounts.street1 > MAX_CERTAIN_STREET_COUNT,
    postal_code: isZipCodeSuspect(address),
    country: !isCountryCertain,
    phone: address.phone !== '' && !isPossiblePhoneNumber(address.phone, address.country),
  };
  return Object.keys(address).filter(
    (field) => isSuspect[field] || isLabelingUncertain(spansByField[field], expectedCounts[field]),
  );
}
