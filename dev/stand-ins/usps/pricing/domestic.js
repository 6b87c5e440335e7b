import { computeZone, isFreelyAssociated, isMilitary } from '../zipCodes.js';
import { buildFlatRateProduct, buildPrices } from './products.js';
import { getZonePrice, OVERSIZED_CENTS } from './zonePrices.js';

/** Amounts are in cents. A flat rate is `[commercial, retail]`. */
const ZONED_CLASSES = {
  USPS_GROUND_ADVANTAGE: {
    retailFactor: 1.28,
    maxCubicTier: 10,
    feeCents: { over22Inches: 450, over30Inches: 1000, volume: 2100 },
    flatRates: {},
  },
  PRIORITY_MAIL: {
    retailFactor: 1.18,
    maxCubicTier: 5,
    feeCents: { over22Inches: 450, over30Inches: 2100, volume: 3500 },
    flatRates: {
      FE: [1197, 1390],
      FA: [1251, 1425],
      FP: [1284, 1500],
      FS: [1295, 1465],
      FB: [2202, 2580],
      PL: [3275, 3610],
      PM: [3134, 3465],
    },
  },
  PRIORITY_MAIL_EXPRESS: {
    retailFactor: 1.15,
    maxCubicTier: 0,
    feeCents: { over22Inches: 450, over30Inches: 2100, volume: 3500 },
    flatRates: { E4: [3165, 3590], E6: [3195, 3615], FP: [3230, 3670] },
  },
};

const MEDIA_CLASSES = {
  MEDIA_MAIL: { baseCents: 372, centsPerPound: 75 },
  LIBRARY_MAIL: { baseCents: 354, centsPerPound: 71 },
};

/** The maximum length plus width of each soft-pack tier, from tier 1 to 10. */
// prettier-ignore
const SOFT_PACK_TIERS = Object.entries({
  P5: 16, P6: 21, P7: 24, P8: 26, P9: 28, Q6: 30, Q7: 32, Q8: 34, Q9: 35, Q0: 36,
});
// A cubic tier costs about as much as this weight.
const POUNDS_PER_CUBIC_TIER = 1.3;

function listFees(mailClass, { length, cubicFeet }) {
  const { feeCents } = ZONED_CLASSES[mailClass];
  const fees = [];
  if (length > 30) {
    fees.push({ name: 'Nonstandard Length > 30 in', cents: feeCents.over30Inches });
  } else if (length > 22) {
    fees.push({ name: 'Nonstandard Length > 22 in', cents: feeCents.over22Inches });
  }
  if (cubicFeet > 2) fees.push({ name: 'Nonstandard Volume > 2 cu ft', cents: feeCents.volume });
  return fees;
}

function buildWeightProduct(mailClass, parcel, zone) {
  const { weight, dimensionalPounds, processingCategory } = parcel;
  // Every weight under a pound has the price of the lightest row.
  const billedPounds = dimensionalPounds || (weight < 1 ? 0 : Math.ceil(weight));
  const commercialCents = getZonePrice(mailClass, zone, billedPounds);
  const singlePieceIndicator = mailClass === 'PRIORITY_MAIL_EXPRESS' ? 'PA' : 'SP';
  return {
    mailClass,
    rateIndicator: dimensionalPounds ? 'DR' : singlePieceIndicator,
    processingCategory,
    cents: buildPrices(commercialCents, ZONED_CLASSES[mailClass].retailFactor),
    fees: listFees(mailClass, parcel),
    dimensionalPounds,
  };
}

function buildOversizedProduct(zone) {
  const mailClass = 'USPS_GROUND_ADVANTAGE';
  const cents = buildPrices(OVERSIZED_CENTS[zone - 1], ZONED_CLASSES[mailClass].retailFactor);
  return { mailClass, rateIndicator: 'OS', processingCategory: 'NONSTANDARD', cents, fees: [] };
}

/** A request names no packaging, so both the box and the soft-pack price are listed. */
function listCubicProducts(mailClass, parcel, zone) {
  const { weight, length, width, cubicFeet, processingCategory } = parcel;
  if (weight > 20 || length > 22) return [];
  const tiers = [{ rateIndicator: 'CP', tier: Math.ceil(cubicFeet * 10) }];
  const softPackIndex = SOFT_PACK_TIERS.findIndex(([, maxInches]) => length + width <= maxInches);
  if (softPackIndex >= 0) {
    const [rateIndicator] = SOFT_PACK_TIERS[softPackIndex];
    tiers.push({ rateIndicator, tier: softPackIndex + 1 });
  }
  return tiers
    .filter(({ tier }) => tier <= ZONED_CLASSES[mailClass].maxCubicTier)
    .map(({ rateIndicator, tier }) => {
      const cents = { COMMERCIAL: getZonePrice(mailClass, zone, tier * POUNDS_PER_CUBIC_TIER) };
      return { mailClass, rateIndicator, processingCategory, cents, fees: [] };
    });
}

function listFlatRateProducts(mailClass) {
  return Object.entries(ZONED_CLASSES[mailClass].flatRates).map(
    ([rateIndicator, [COMMERCIAL, RETAIL]]) =>
      buildFlatRateProduct(mailClass, rateIndicator, { COMMERCIAL, RETAIL }),
  );
}

function listMediaProducts({ weight, processingCategory }) {
  return Object.entries(MEDIA_CLASSES).map(([mailClass, { baseCents, centsPerPound }]) => {
    const priceCents = baseCents + centsPerPound * Math.ceil(weight);
    const cents = { COMMERCIAL: priceCents, RETAIL: priceCents };
    return { mailClass, rateIndicator: 'SP', processingCategory, cents, fees: [] };
  });
}

/** @returns {import('./products.js').Product[]} */
export function listDomesticProducts({ origin, destination, parcel }) {
  const zone = computeZone(origin, destination);
  if (parcel.isOversized) return [buildOversizedProduct(zone)];
  const hasExpress = !isMilitary(destination) && !isFreelyAssociated(destination);
  const zonedProducts = Object.keys(ZONED_CLASSES)
    .filter((mailClass) => hasExpress || mailClass !== 'PRIORITY_MAIL_EXPRESS')
    .flatMap((mailClass) => [
      buildWeightProduct(mailClass, parcel, zone),
      ...listCubicProducts(mailClass, parcel, zone),
      ...listFlatRateProducts(mailClass),
    ]);
  return [...zonedProducts, ...listMediaProducts(parcel)];
}
