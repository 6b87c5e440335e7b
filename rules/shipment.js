import { z } from 'zod';
import { addressSchema, senderSchema } from './address.js';
import { createCustomsSchema, findCustomsErrors, requiresCustoms } from './customs.js';
import { createOptionalField, createRefinement } from './fields.js';
import { HAZMAT_CATEGORIES, isHazmatMailable, UNMAILABLE_MESSAGE } from './hazmat.js';
import { formatCents } from './money.js';
import { createPackageShape, findPackageErrors, isFlatRate, normalizePackage } from './packages.js';
import { MILITARY_REGIONS } from './usRegions.js';

export const RATE_LIFETIME_MINUTES = 15;
export const MAX_SHIP_DAYS_AHEAD = 7;
export const SIGNATURE_OPTIONS = ['none', 'standard', 'adult'];
const MAX_INSURANCE_CENTS = 500_000;
const MAX_MILITARY_INSURANCE_CENTS = 50_000;
const NO_SIGNATURE_REGIONS = [...MILITARY_REGIONS, 'FM', 'MH', 'PW'];

export function findHazmatErrors({ package_type, hazmat_category }, { needsCustoms }) {
  if (!hazmat_category) return {};
  if (!isHazmatMailable(hazmat_category, { needsCustoms })) {
    return { hazmat_category: UNMAILABLE_MESSAGE };
  }
  if (isFlatRate(package_type)) {
    return {
      package_type: 'Hazardous materials can’t go in USPS flat-rate packaging. Use your own box.',
    };
  }
  return {};
}

function findShipmentCustomsErrors({ from, to, customs, weight_oz }) {
  if (!requiresCustoms({ from, to })) return {};
  if (!customs) return { customs: 'This destination needs a customs form.' };
  const errors = findCustomsErrors(customs, {
    packageWeightOz: weight_oz,
    countryCode: to.country,
  });
  return { 'customs.items': errors.items, 'customs.itn': errors.itn };
}

/** Takes a parsed recipient address. */
export function supportsSignature({ country, region }) {
  return country === 'US' && !NO_SIGNATURE_REGIONS.includes(region);
}

/** Takes a parsed recipient address. */
export function getMaxInsuranceCents({ country, region }) {
  const isMilitary = country === 'US' && MILITARY_REGIONS.includes(region);
  return isMilitary ? MAX_MILITARY_INSURANCE_CENTS : MAX_INSURANCE_CENTS;
}

export function findInsuranceError(insuranceCents, to) {
  const maxCents = getMaxInsuranceCents(to);
  return insuranceCents > maxCents
    ? `USPS insures up to ${formatCents(maxCents)} to this address.`
    : null;
}

function findExtraServiceErrors({ to, signature, insurance_cents }) {
  return {
    signature:
      signature !== 'none' &&
      !supportsSignature(to) &&
      'USPS doesn’t offer signature on delivery to this destination.',
    insurance_cents: findInsuranceError(insurance_cents, to),
  };
}

function findShipmentErrors(shipment) {
  return {
    ...findPackageErrors(shipment),
    ...findHazmatErrors(shipment, { needsCustoms: requiresCustoms(shipment) }),
    ...findShipmentCustomsErrors(shipment),
    ...findExtraServiceErrors(shipment),
  };
}

/** The body of POST /v1/shipments. Without `ship_date`, the shipment leaves today. */
export const shipmentSchema = z
  .object({
    from: senderSchema,
    to: addressSchema,
    ...createPackageShape(),
    hazmat_category: createOptionalField(
      z.enum(HAZMAT_CATEGORIES, 'Choose a hazardous-materials category.'),
    ),
    customs: createOptionalField(createCustomsSchema()),
    ship_date: createOptionalField(z.iso.date('Enter the ship date as YYYY-MM-DD.')),
    insurance_cents: createOptionalField(
      z.int('Enter the insured value in whole cents.').nonnegative(),
      0,
    ),
    signature: createOptionalField(z.enum(SIGNATURE_OPTIONS), 'none'),
    media_mail_eligible: createOptionalField(z.boolean(), false),
    order_id: createOptionalField(z.guid()),
  })
  .superRefine(createRefinement(findShipmentErrors))
  .transform((shipment) => ({
    ...normalizePackage(shipment),
    international: shipment.to.country !== 'US',
    customs: requiresCustoms(shipment) ? shipment.customs : null,
  }));
