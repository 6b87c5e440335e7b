import { createCustomsAmountsSchema, createCustomsSchema } from '@parcelwren/rules/customs';
import { DECIMAL_SEPARATOR, formatCentsInput, formatNumberInput } from './numberText';

export const customsFormSchema = createCustomsSchema({ decimalSeparator: DECIMAL_SEPARATOR });
export const customsAmountsSchema = createCustomsAmountsSchema({
  decimalSeparator: DECIMAL_SEPARATOR,
});

/** Converts a customs item, which may be partial, to the text of its fields. */
export function buildCustomsItemValues(item = {}) {
  return {
    description: item.description ?? '',
    quantity: String(item.quantity ?? 1),
    value_cents: formatCentsInput(item.value_cents),
    weight_oz: formatNumberInput(item.weight_oz),
    hs_code: item.hs_code ?? '',
    origin_country: item.origin_country || 'US',
  };
}

export function buildCustomsValues(customs) {
  const items = customs?.items?.length ? customs.items : [{}];
  return {
    contents_type: customs?.contents_type ?? 'merchandise',
    non_delivery: customs?.non_delivery ?? 'return',
    // An ITN covers one export, so it is never carried over to another shipment.
    itn: '',
    items: items.map(buildCustomsItemValues),
  };
}

/** Takes a suggestion's description, code and origin, but keeps the amounts already typed. */
export function applyCustomsSuggestion(itemValues, suggestion) {
  const suggested = buildCustomsItemValues(suggestion);
  return {
    ...suggested,
    quantity: itemValues.quantity,
    value_cents: itemValues.value_cents || suggested.value_cents,
    weight_oz: itemValues.weight_oz || suggested.weight_oz,
    origin_country: suggestion.origin_country ?? itemValues.origin_country,
  };
}
