import { OUNCES_PER_POUND } from '@parcelwren/rules/numbers';
import { transliterateText } from '@parcelwren/rules/text';
import ceil from 'lodash/ceil.js';
import round from 'lodash/round.js';
import sum from 'lodash/sum.js';
import { buildMeasurements, convertToDollars, POUND_PRECISION } from './units.js';

const CUSTOMS_CONTENT_TYPES = {
  merchandise: 'MERCHANDISE',
  gift: 'GIFT',
  documents: 'DOCUMENT',
  sample: 'COMMERCIAL_SAMPLE',
  return: 'RETURNED_GOODS',
};

// Exemptions from export filing, by section of the Foreign Trade Regulations (15 CFR 30).
const CANADA_EXEMPTION = 'NO EEI 30.36';
const LOW_VALUE_EXEMPTION = 'NO EEI 30.37(a)';

// USPS refuses a line that weighs 0.
const MIN_LINE_POUNDS = 0.00001;

/**
 * Returns each line's total weight in pounds. Rounding can lift the sum above `packagePounds`,
 * which USPS refuses (160021), so any excess is subtracted from the heaviest line.
 */
function computeLineWeights(items, packagePounds) {
  const weights = items.map((item) =>
    Math.max(
      ceil((item.quantity * item.weight_oz) / OUNCES_PER_POUND, POUND_PRECISION),
      MIN_LINE_POUNDS,
    ),
  );
  const excess = Math.max(0, sum(weights) - packagePounds);
  const maxWeight = Math.max(...weights);
  return weights.with(weights.indexOf(maxWeight), round(maxWeight - excess, POUND_PRECISION));
}

export function buildCustomsForm(shipment) {
  const { contents_type, itn, items } = shipment.customs;
  const lineWeights = computeLineWeights(items, buildMeasurements(shipment).weight);
  const exemption = shipment.to.country === 'CA' ? CANADA_EXEMPTION : LOW_VALUE_EXEMPTION;
  return {
    customsContentType: CUSTOMS_CONTENT_TYPES[contents_type],
    AESITN: itn || exemption,
    contents: items.map((item, index) => ({
      itemDescription: transliterateText(item.description),
      itemQuantity: item.quantity,
      itemTotalValue: convertToDollars(item.quantity * item.value_cents),
      itemTotalWeight: lineWeights[index],
      weightUOM: 'lb',
      HSTariffNumber: item.hs_code,
      // USPS spells this property with a lowercase "o".
      countryofOrigin: item.origin_country,
    })),
  };
}
