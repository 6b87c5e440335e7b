import { OUNCES_PER_POUND, roundMeasurement } from '@parcelwren/rules/numbers';
import { isFlatRate, MAX_WEIGHT_OZ } from '@parcelwren/rules/packages';
import { listCandidateServices } from '@parcelwren/rules/services';
import { transliterateText } from '@parcelwren/rules/text';
import { MILITARY_REGIONS } from '@parcelwren/rules/usRegions';
import findKey from 'lodash/findKey.js';
import min from 'lodash/min.js';
import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';
import { assertResponseField } from './errors.js';
import { findPricedExtraService, selectExtraServices } from './extraServices.js';
import {
  FEE_NAME_PATTERNS,
  LABEL_PROCESSING_CATEGORIES,
  ORIGIN_ENTRY_FACILITY_TYPES,
  RATE_INDICATORS,
  SERVICES_BY_MAIL_CLASS,
} from './rateCodes.js';
import { buildMeasurements, convertToCents, convertToDollars } from './units.js';

// 11 lb, for just over a cubic foot. No mailable parcel has a dimensional weight of 176 lb.
const MIN_DIMENSIONAL_WEIGHT_OZ = 176;

function buildDestination({ country, postal_code }) {
  if (country === 'US') {
    return { destinationZIPCode: postal_code.slice(0, 5), destinationEntryFacilityType: 'NONE' };
  }
  return {
    destinationCountryCode: country,
    ...(postal_code && { foreignPostalCode: transliterateText(postal_code) }),
  };
}

function buildPackageDescription(shipment) {
  // One call prices every mail class, so it lists the codes of all of them.
  const extraServices = uniq(
    listCandidateServices(shipment).flatMap((service) =>
      Object.values(selectExtraServices(service, shipment)),
    ),
  );
  const packageValue = convertToDollars(shipment.insurance_cents);
  return {
    ...buildMeasurements(shipment),
    mailClass: shipment.to.country === 'US' ? 'ALL_OUTBOUND' : 'ALL',
    mailingDate: shipment.ship_date,
    ...(extraServices.length > 0 && { extraServices }),
    ...(packageValue > 0 && { packageValue }),
  };
}

/** USPS's `body`, and the facts that `parseRates` needs. It holds no name or street. */
export function buildRatesRequest(shipment) {
  const { from, to, package_type } = shipment;
  return {
    body: {
      originZIPCode: from.postal_code.slice(0, 5),
      ...buildDestination(to),
      pricingOptions: [{ priceType: 'COMMERCIAL' }, { priceType: 'RETAIL' }],
      packageDescription: buildPackageDescription(shipment),
    },
    ownPackageType: isFlatRate(package_type) ? null : package_type,
    isMilitary: to.country === 'US' && MILITARY_REGIONS.includes(to.region),
    options: pick(shipment, 'insurance_cents', 'signature', 'hazmat_category'),
  };
}

export function buildRatesCall(request) {
  return { method: 'post', url: '/shipments/v3/options/search', data: request.body };
}

/** Returns the packaging that `rate` prices, or null when this shipment cannot buy the rate. */
function findPackageType(rate, { ownPackageType, isMilitary }) {
  const indicator = RATE_INDICATORS[rate.rateIndicator];
  const isPurchasable =
    indicator &&
    (isMilitary || !indicator.isMilitaryOnly) &&
    rate.price > 0 &&
    rate.processingCategory in LABEL_PROCESSING_CATEGORIES &&
    ORIGIN_ENTRY_FACILITY_TYPES.includes(rate.destinationEntryFacilityType);
  return isPurchasable ? (indicator.packageType ?? ownPackageType) : null;
}

function parseFee({ name, price }) {
  const code = findKey(FEE_NAME_PATTERNS, (pattern) => pattern.test(name)) ?? 'other';
  return { code, name, amount_cents: convertToCents(price) };
}

/** Returns null when USPS does not offer the requested insurance or signature with this rate. */
function parseExtras(rateOption, requestedCodes) {
  const extras = [];
  for (const [code, uspsCode] of Object.entries(requestedCodes)) {
    const extraService = findPricedExtraService(rateOption.extraServices, uspsCode);
    // Hazmat is a declaration, which USPS need not price.
    if (!extraService && code !== 'hazmat') return null;
    extras.push({ code, amount_cents: convertToCents(extraService?.price ?? 0) });
  }
  return extras;
}

/** USPS documents `dimWeight` in ounces, but recorded responses give it in pounds. */
function parseDimensionalWeightOz({ dimWeight = 0 }) {
  return dimWeight < MIN_DIMENSIONAL_WEIGHT_OZ ? dimWeight * OUNCES_PER_POUND : dimWeight;
}

/** International rates have no dimensional rate indicator, so the weights are compared. */
function parsePricing(rate, weightPounds) {
  const { pricing } = RATE_INDICATORS[rate.rateIndicator];
  const weightOz = roundMeasurement(weightPounds * OUNCES_PER_POUND);
  const dimensionalWeightOz = Math.min(parseDimensionalWeightOz(rate), MAX_WEIGHT_OZ);
  return pricing === 'weight' && dimensionalWeightOz > weightOz
    ? { pricing: 'dimensional', billed_weight_oz: dimensionalWeightOz }
    : { pricing, billed_weight_oz: weightOz };
}

function parseCommitment(commitment) {
  return {
    // The name is "2 Days", or a word such as "MILITARY" when there is no service standard.
    est_days: Number.parseInt(commitment?.name, 10) || null,
    est_delivery_date: commitment?.expectedDeliveryDate || commitment?.scheduleDeliveryDate || null,
  };
}

function parseRateOption(rateOption, mailClass, request) {
  const service = SERVICES_BY_MAIL_CLASS[mailClass];
  const rate = rateOption.rates?.[0];
  if (!service || !rate) return null;
  const packageType = findPackageType(rate, request);
  const extras = parseExtras(rateOption, selectExtraServices(service, request.options));
  if (!packageType || !extras) return null;

  const baseCents = convertToCents(rate.price);
  const fees = (rate.fees ?? []).map(parseFee).filter((fee) => fee.amount_cents > 0);
  return {
    service,
    package_type: packageType,
    ...parsePricing(rate, request.body.packageDescription.weight),
    base_cents: baseCents,
    fees,
    extras,
    list_amount_cents: baseCents + sumBy([...fees, ...extras], 'amount_cents'),
    ...parseCommitment(rateOption.commitment),
    carrier_rate: {
      mailClass,
      rateIndicator: rate.rateIndicator,
      processingCategory: LABEL_PROCESSING_CATEGORIES[rate.processingCategory],
      destinationEntryFacilityType: rate.destinationEntryFacilityType,
    },
  };
}

function listRates(body, priceType, request) {
  const pricingOption = body.pricingOptions.find((option) => option.priceType === priceType);
  return (pricingOption?.shippingOptions ?? [])
    .flatMap(({ mailClass, rateOptions = [] }) =>
      rateOptions.map((rateOption) => parseRateOption(rateOption, mailClass, request)),
    )
    .filter(Boolean);
}

/** The counter has no cubic prices, so the match ignores the rate indicator. */
function findRetailCents({ service, package_type }, retailRates) {
  const amounts = retailRates
    .filter((rate) => rate.service === service && rate.package_type === package_type)
    .map((rate) => rate.list_amount_cents);
  return min(amounts) ?? null;
}

export function parseRates(body, request) {
  assertResponseField(Array.isArray(body?.pricingOptions), 'pricingOptions');
  const retailRates = listRates(body, 'RETAIL', request);
  return listRates(body, 'COMMERCIAL', request).map((rate) => ({
    ...rate,
    retail_amount_cents: findRetailCents(rate, retailRates),
  }));
}

/** USPS reports an empty result as an error. Any other error is thrown again. */
export function parseRatesError(error) {
  if (error.code !== 'no_rates') throw error;
  return [];
}
