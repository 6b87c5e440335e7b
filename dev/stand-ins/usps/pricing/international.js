import { refuseIf } from '../refusals.js';
import { buildFlatRateProduct, buildPrices } from './products.js';

export const FIRST_CLASS = 'FIRST-CLASS_PACKAGE_INTERNATIONAL_SERVICE';

const SUSPENDED_COUNTRIES = ['BY', 'KP', 'RU'];
const RETAIL_FACTOR = 1.08;

// Invented figures of a plausible size: cents to Canada, and a factor for other countries.
const COUNTRY_FACTORS = { CA: 1, MX: 1.15, GB: 1.4, IE: 1.4, FR: 1.4, DE: 1.4, JP: 1.5, AU: 1.7 };
const DEFAULT_COUNTRY_FACTOR = 1.6;
const CLASS_PRICES = {
  [FIRST_CLASS]: { rateIndicator: 'SP', baseCents: 1290, centsPerPound: 685, flatRates: {} },
  PRIORITY_MAIL_INTERNATIONAL: {
    rateIndicator: 'SP',
    baseCents: 3905,
    centsPerPound: 320,
    flatRates: { FE: 3110, FA: 3110, FP: 3110, FS: 3245, FB: 5890, PL: 7235 },
  },
  PRIORITY_MAIL_EXPRESS_INTERNATIONAL: {
    rateIndicator: 'PA',
    baseCents: 5780,
    centsPerPound: 465,
    flatRates: { E4: 5925, E6: 5925, FP: 5925 },
  },
};

function fitsFirstClass({ weight, length, width, height }) {
  return weight <= 4 && length <= 24 && length + width + height <= 36;
}

function buildWeightProduct(mailClass, parcel, countryFactor) {
  const { rateIndicator, baseCents, centsPerPound } = CLASS_PRICES[mailClass];
  const dimensionalPounds = mailClass === FIRST_CLASS ? 0 : parcel.dimensionalPounds;
  const billedPounds = dimensionalPounds || Math.ceil(parcel.weight);
  const commercialCents = Math.round((baseCents + centsPerPound * billedPounds) * countryFactor);
  return {
    mailClass,
    rateIndicator,
    processingCategory: parcel.processingCategory,
    cents: buildPrices(commercialCents, RETAIL_FACTOR),
    fees: [],
    dimensionalPounds,
  };
}

function listFlatRateProducts(mailClass, parcel, countryFactor) {
  return Object.entries(CLASS_PRICES[mailClass].flatRates)
    .filter(([rateIndicator]) => parcel.weight <= (['FB', 'PL'].includes(rateIndicator) ? 20 : 4))
    .map(([rateIndicator, cents]) => {
      const prices = buildPrices(Math.round(cents * countryFactor), RETAIL_FACTOR);
      return buildFlatRateProduct(mailClass, rateIndicator, prices);
    });
}

/** @returns {import('./products.js').Product[]} */
export function listInternationalProducts({ countryCode, parcel }) {
  refuseIf(SUSPENDED_COUNTRIES.includes(countryCode), '030013', 'No price group for this country');
  refuseIf(parcel.isOversized, '030020', 'No valid rates for these parameters.');
  const countryFactor = COUNTRY_FACTORS[countryCode] ?? DEFAULT_COUNTRY_FACTOR;
  return Object.keys(CLASS_PRICES)
    .filter((mailClass) => mailClass !== FIRST_CLASS || fitsFirstClass(parcel))
    .flatMap((mailClass) => [
      buildWeightProduct(mailClass, parcel, countryFactor),
      ...listFlatRateProducts(mailClass, parcel, countryFactor),
    ]);
}
