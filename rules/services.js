import { computeCustomsTotals } from './customs.js';
import { HAZMAT_TRANSPORT } from './hazmat.js';
import { OUNCES_PER_POUND } from './numbers.js';
import { computeLengthPlusGirth, FLAT_RATE_TYPES, isFlatRate } from './packages.js';

const EXPRESS_FLAT_RATE_TYPES = [
  'flat_rate_envelope',
  'flat_rate_legal_envelope',
  'flat_rate_padded_envelope',
];

/** The services we sell. Limits are from the USPS Domestic and International Mail Manuals. */
export const SERVICES = {
  ground_advantage: {
    name: 'Ground Advantage',
    isInternational: false,
    maxLengthPlusGirthIn: 130,
    flatRateTypes: [],
  },
  priority: {
    name: 'Priority Mail',
    isInternational: false,
    maxLengthPlusGirthIn: 108,
    flatRateTypes: FLAT_RATE_TYPES,
  },
  priority_express: {
    name: 'Priority Mail Express',
    isInternational: false,
    maxLengthPlusGirthIn: 108,
    flatRateTypes: EXPRESS_FLAT_RATE_TYPES,
  },
  media_mail: {
    name: 'Media Mail',
    isInternational: false,
    maxLengthPlusGirthIn: 108,
    flatRateTypes: [],
  },
  first_class_international: {
    name: 'First-Class Package International',
    isInternational: true,
    maxLengthPlusGirthIn: 108,
    flatRateTypes: [],
  },
  priority_international: {
    name: 'Priority Mail International',
    isInternational: true,
    maxLengthPlusGirthIn: 108,
    flatRateTypes: FLAT_RATE_TYPES,
  },
  priority_express_international: {
    name: 'Priority Mail Express International',
    isInternational: true,
    maxLengthPlusGirthIn: 108,
    flatRateTypes: EXPRESS_FLAT_RATE_TYPES,
  },
};

const FIRST_CLASS_INTERNATIONAL = {
  maxWeightOz: 4 * OUNCES_PER_POUND,
  maxLengthIn: 24,
  maxSideSumIn: 36,
  maxValueCents: 40_000,
};

function findHazmatExclusion(service, { hazmat_category }) {
  if (!hazmat_category) return null;
  if (service === 'media_mail') return 'Doesn’t carry hazardous materials.';
  const isGroundOnly = HAZMAT_TRANSPORT[hazmat_category] === 'ground';
  return isGroundOnly && service !== 'ground_advantage'
    ? 'Travels by air, and this hazardous material must go by ground.'
    : null;
}

function findSizeExclusion(service, shipment) {
  const { maxLengthPlusGirthIn } = SERVICES[service];
  return computeLengthPlusGirth(shipment) > maxLengthPlusGirthIn
    ? `Takes packages up to ${maxLengthPlusGirthIn} in, length plus girth.`
    : null;
}

function findFirstClassExclusion(service, shipment) {
  if (service !== 'first_class_international') return null;
  const { maxWeightOz, maxLengthIn, maxSideSumIn, maxValueCents } = FIRST_CLASS_INTERNATIONAL;
  const { weight_oz, length_in, width_in, height_in, customs, insurance_cents } = shipment;
  if (weight_oz > maxWeightOz) return 'Takes packages up to 4 lb.';
  if (length_in > maxLengthIn || length_in + width_in + height_in > maxSideSumIn) {
    return 'Takes packages up to 24 in long, with the three sides adding up to 36 in.';
  }
  if (computeCustomsTotals(customs.items).valueCents > maxValueCents) {
    return 'Takes contents worth up to $400.';
  }
  return insurance_cents > 0 ? 'Can’t be insured.' : null;
}

function findFlatRateWeightExclusion(service, { package_type, weight_oz }) {
  if (!SERVICES[service].isInternational || !isFlatRate(package_type)) return null;
  const isLargerBox = ['flat_rate_medium_box', 'flat_rate_large_box'].includes(package_type);
  const maxPounds = isLargerBox ? 20 : 4;
  return weight_oz > maxPounds * OUNCES_PER_POUND
    ? `Abroad, this flat-rate packaging takes up to ${maxPounds} lb.`
    : null;
}

/** Returns why `service` refuses the shipment, or null when it accepts it. */
export function findServiceExclusion(service, shipment) {
  return (
    findHazmatExclusion(service, shipment) ??
    findSizeExclusion(service, shipment) ??
    findFirstClassExclusion(service, shipment) ??
    findFlatRateWeightExclusion(service, shipment)
  );
}

/** The services that exist for the shipment's destination and packaging, before any exclusion. */
export function listCandidateServices({ to, package_type, media_mail_eligible }) {
  return Object.keys(SERVICES).filter((service) => {
    const { isInternational, flatRateTypes } = SERVICES[service];
    return (
      isInternational === (to.country !== 'US') &&
      (!isFlatRate(package_type) || flatRateTypes.includes(package_type)) &&
      (service !== 'media_mail' || media_mail_eligible)
    );
  });
}
