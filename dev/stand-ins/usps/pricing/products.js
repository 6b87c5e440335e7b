/**
 * @typedef {object} Product One way to mail a parcel. Quotes and labels share the same list.
 * @property {string} mailClass
 * @property {string} rateIndicator
 * @property {string} processingCategory
 * @property {{COMMERCIAL: number, RETAIL?: number}} cents
 * @property {{name: string, cents: number}[]} fees
 * @property {number} [dimensionalPounds]
 * @property {boolean} [isFlatRate]
 */

const FLAT_RATE_ENVELOPE_INDICATORS = ['FE', 'FA', 'FP', 'E4', 'E6'];

/** Counter prices are multiples of five cents. */
export function buildPrices(commercialCents, retailFactor) {
  return {
    COMMERCIAL: commercialCents,
    RETAIL: Math.ceil((commercialCents * retailFactor) / 5) * 5,
  };
}

export function buildFlatRateProduct(mailClass, rateIndicator, cents) {
  const isEnvelope = FLAT_RATE_ENVELOPE_INDICATORS.includes(rateIndicator);
  const processingCategory = isEnvelope ? 'FLATS' : 'MACHINABLE';
  return { mailClass, rateIndicator, processingCategory, cents, fees: [], isFlatRate: true };
}

/** Converts a fee or an extra service to USPS's wire format. */
export function presentCharge({ name, cents }) {
  return { name, price: cents / 100 };
}
