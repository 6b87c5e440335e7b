import { z } from 'zod';
import { addressSchema, senderSchema } from './address.js';
import { createCustomsSchema, findCustomsErrors, requiresCustoms } from './customs.js';
import { createRefinement } from './fields.js';
import { HAZMAT_CATEGORIES, isHazmatMailable, UNMAILABLE_MESSAGE } from './hazmat.js';
import { createPackageShape, findPackageErrors, isFlatRate, normalizePackage } from './packages.js';
import { MILITARY_REGIONS } from './usRegions.js';

export const RATE_LIFETIME_MINUTES = 15;
export const MAX_SHIP_DAYS_AHEAD = 7;
export const SIGNATURE_OPTIONS = ['none', 'standard', 'adult'];
const MAX_INSURANCE_CENTS = 500_000;
const MAX_MILITARY_INSURANCE_CENTS = 50_000;
const NO_SIGNATURE_REGIONS = [...MILITARY_REGIONS, 'FM', 'MH', 'PW'];

const INSURANCE_MESSAGE = 'USPS insures up to $5,000.';
export const insuranceCentsSchema = z
  .int(INSURANCE_MESSAGE)
  .min(0, INSURANCE_MESSAGE)
  .max(MAX_INSURANCE_CENTS, INSURANCE_MESSAGE);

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

function findExtraServiceErrors({ to, signature, insurance_cents }) {
  const isMilitary = to.country === 'US' && MILITARY_REGIONS.includes(to.region);
  return {
    signature:
      signature !== 'none' &&
      !supportsSignature(to) &&
      'USPS doesn’t offer signature on delivery to this destination.',
    insurance_cents:
      isMilitary &&
      insurance_cents > MAX_MILITARY_INSURANCE_CENTS &&
      'USPS insures mail to military addresses up to $500.',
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
    hazmat_category: z
      .enum(HAZMAT_CATEGORIES, 'Choose a hazardous-materials category.')
      .nullable()
      .default(null),
    customs: createCustomsSchema().nullable().default(null),
    ship_date: z.iso.date('Enter the ship date as YYYY-MM-DD.').nullable().default(null),
    insurance_cents: insuranceCentsSchema.default(0),
    signature: z.enum(SIGNATURE_OPTIONS).default('none'),
    media_mail_eligible: z.boolean().default(false),
    order_id: z.guid().nullable().default(null),
  })
  .superRefine(createRefinement(findShipmentErrors))
  .transform((shipment) => ({
    ...normalizePackage(shipment),
    international: shipment.to.country !== 'US',
    customs: requiresCustoms(shipment) ? shipment.customs : null,
  }));
