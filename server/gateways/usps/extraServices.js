import pickBy from 'lodash/pickBy.js';

const INSURANCE_CODE = 930;
const HIGH_VALUE_THRESHOLD_CENTS = 50_000;
// USPS substitutes this for INSURANCE_CODE above the threshold.
const HIGH_VALUE_INSURANCE_CODE = 931;

const STANDARD_CODES = { insurance: INSURANCE_CODE, signature: { standard: 921, adult: 922 } };
const EXPRESS_CODES = { insurance: 925, signature: { standard: 981, adult: 922 } };

/** One code for each mailable category of rules/hazmat.js. */
const HAZMAT_CODES = {
  flammable_liquid: 812,
  aerosol: 831,
  lithium_in_device: 820,
  lithium_with_device: 818,
  lithium_batteries: 816,
  nonspillable_battery: 815,
  dry_ice: 819,
  magnets: 821,
  matches: 822,
  lighters: 830,
  corrosive: 814,
  other_ground_only: 828,
};

/** @returns {{insurance?: number, signature?: number, hazmat?: number}} USPS extra service codes. */
export function selectExtraServices(service, { insurance_cents, signature, hazmat_category }) {
  const codes = service === 'priority_express' ? EXPRESS_CODES : STANDARD_CODES;
  return pickBy({
    insurance: insurance_cents > 0 && codes.insurance,
    signature: codes.signature[signature],
    hazmat: HAZMAT_CODES[hazmat_category],
  });
}

/** USPS demands `physicalSignatureRequired` with these services and refuses it without (160095). */
export function requiresSignatureMethod(service, shipment) {
  const { insurance, signature } = selectExtraServices(service, shipment);
  return (
    signature !== undefined ||
    insurance === EXPRESS_CODES.insurance ||
    shipment.insurance_cents > HIGH_VALUE_THRESHOLD_CENTS
  );
}

/** Finds the entry for `requestedCode` among a rate option's `extraServices`. */
export function findPricedExtraService(extraServices, requestedCode) {
  const matchingCodes =
    requestedCode === INSURANCE_CODE
      ? [INSURANCE_CODE, HIGH_VALUE_INSURANCE_CODE]
      : [requestedCode];
  return extraServices?.find(({ extraService }) => matchingCodes.includes(Number(extraService)));
}
