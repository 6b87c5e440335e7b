import { formatCents } from '@parcelwren/rules/money';

const MONTHS_PER_PERIOD = { month: 1, year: 12 };

/**
 * Compares a month's postage saving with the cost of `product` per month. Returns null when the
 * product is unknown or not priced in US dollars.
 */
export function compareSavingWithCost(savingCents, product) {
  if (product?.currency !== 'USD') return null;
  const costCents = Math.ceil(product.priceCents / MONTHS_PER_PERIOD[product.period]);
  return {
    costCents,
    coversCost: savingCents >= costCents,
    maxCents: Math.max(savingCents, costCents),
  };
}

/** How much less `product` costs than paying monthly, rounded down to a whole percent. */
export function computeSavingPercent(product, products) {
  const monthlyProduct = products.find(({ period }) => period === 'month');
  if (!monthlyProduct) return 0;
  const fullPriceCents = monthlyProduct.priceCents * MONTHS_PER_PERIOD[product.period];
  return Math.floor(((fullPriceCents - product.priceCents) * 100) / fullPriceCents);
}

/** "$50" for 5000, and "$7.50" for 750. */
export function formatShortCents(cents) {
  return formatCents(cents).replace(/\.00$/, '');
}

/** "5%" for 500. */
export function formatBasisPoints(basisPoints) {
  return `${basisPoints / 100}%`;
}
