import { isFreelyAssociated, isMilitary } from '../zipCodes.js';
import { FIRST_CLASS } from './international.js';

const GROUND = 'USPS_GROUND_ADVANTAGE';
const PRIORITY = 'PRIORITY_MAIL';
const EXPRESS = 'PRIORITY_MAIL_EXPRESS';
const MEDIA_CLASSES = ['MEDIA_MAIL', 'LIBRARY_MAIL'];
const PRIORITY_INTERNATIONAL_CLASSES = [
  'PRIORITY_MAIL_INTERNATIONAL',
  'PRIORITY_MAIL_EXPRESS_INTERNATIONAL',
];
const INSURABLE_CLASSES = [GROUND, PRIORITY, ...MEDIA_CLASSES, ...PRIORITY_INTERNATIONAL_CLASSES];

export const INSURANCE_CODES = [925, 930, 931];
export const CUSTOMS_HAZMAT_CODES = [813, 820, 826];
export const SURFACE_HAZMAT_CODES = [811, 812, 816, 817, 822, 828, 830, 831, 832];
const AIR_HAZMAT_CENTS = 750;

const EXTRA_SERVICES = {
  921: {
    name: 'Signature Confirmation',
    cents: 395,
    classes: [GROUND, PRIORITY, ...MEDIA_CLASSES],
  },
  922: { name: 'Adult Signature Required', cents: 970, classes: [GROUND, PRIORITY, EXPRESS] },
  981: { name: 'Signature Requested', cents: 0, classes: [EXPRESS] },
  925: { name: 'Priority Mail Express Insurance', classes: [EXPRESS] },
  930: { name: 'Insurance <= $500', classes: INSURABLE_CLASSES },
  931: { name: 'Insurance > $500', classes: INSURABLE_CLASSES },
};

export function isHazmatCode(code) {
  return code >= 810 && code <= 832;
}

/** USPS replaces 930 with 931 above $500. */
export function resolveExtraServiceCodes(codes, packageValue) {
  return codes.map((code) => (code === 930 && packageValue > 500 ? 931 : code));
}

/** Returns the error code with which USPS refuses `code` for a domestic `destination`, or null. */
export function findDestinationErrorCode(code, destination) {
  if (isMilitary(destination)) return { 921: '160130', 922: '160026', 931: '160025' }[code] ?? null;
  if (isFreelyAssociated(destination)) return { 921: '160137', 922: '160026' }[code] ?? null;
  return null;
}

function computeInsuranceCents(mailClass, packageValue) {
  const includedValue = MEDIA_CLASSES.includes(mailClass) ? 0 : 100;
  return packageValue <= includedValue ? 0 : 190 + 145 * Math.ceil(packageValue / 100);
}

function listHazmatClasses(code) {
  if (SURFACE_HAZMAT_CODES.includes(code)) return [GROUND];
  const domesticClasses = [GROUND, PRIORITY, EXPRESS];
  return CUSTOMS_HAZMAT_CODES.includes(code)
    ? [...domesticClasses, FIRST_CLASS, ...PRIORITY_INTERNATIONAL_CLASSES]
    : domesticClasses;
}

/** Returns `{code, name, cents}`, or null when `mailClass` does not offer the extra service. */
export function priceExtraService(code, { mailClass, packageValue }) {
  if (isHazmatCode(code)) {
    if (!listHazmatClasses(code).includes(mailClass)) return null;
    const cents = [PRIORITY, EXPRESS].includes(mailClass) ? AIR_HAZMAT_CENTS : 0;
    return { code, name: 'Hazardous Materials', cents };
  }
  const service = EXTRA_SERVICES[code];
  if (!service?.classes.includes(mailClass)) return null;
  const cents = service.cents ?? computeInsuranceCents(mailClass, packageValue);
  return { code, name: service.name, cents };
}
