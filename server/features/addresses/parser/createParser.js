import { ADDRESS_FIELDS } from '@parcelwren/rules/address';
import mapValues from 'lodash/mapValues.js';
import { hasAddressEvidence, selectAddressWindow } from './addressEvidence.js';
import { annotateTokens } from './annotateTokens.js';
import { labelSpans } from './labelSpans.js';
import { simplifyLayout } from './layouts.js';
import { findRegionCode, formatZipCode } from './places.js';
import { findTerritoryCode, reassignRegionCode, resolveCountry } from './resolveCountry.js';
import { selectSpans } from './selectSpans.js';
import { getSpanText } from './spanText.js';
import { normalizeText, toPlaceKey } from './text.js';
import { listUncertainFields } from './uncertainty.js';

function createEmptyResult() {
  return { address: Object.fromEntries(ADDRESS_FIELDS.map((field) => [field, ''])), uncertain: [] };
}

function formatRegion(fields, country) {
  if (country !== 'US' && country !== 'CA') return fields.region;
  return (
    findRegionCode(country, toPlaceKey(fields.region)) ??
    (findTerritoryCode(fields.country) || fields.region)
  );
}

function formatPostalCode(postalCode, country) {
  return (country === 'US' && formatZipCode(postalCode)) || postalCode.toUpperCase();
}

/** Returns undefined when `text` holds no address. */
function findAddress(model, text) {
  const tokens = selectAddressWindow(annotateTokens(text));
  if (tokens.length === 0) return undefined;
  const { spans, expectedCounts } = labelSpans(model, tokens);
  const spansByField = selectSpans(tokens, spans);
  if (!spansByField || !hasAddressEvidence(tokens, spansByField)) return undefined;
  const spanTexts = mapValues(spansByField, (fieldSpans, field) =>
    fieldSpans.map((span) => getSpanText(text, tokens, span)).join(field === 'name' ? ' ' : ', '),
  );
  const fields = reassignRegionCode(spanTexts);
  const { country, isCertain: isCountryCertain } = resolveCountry(fields);
  const address = {
    ...fields,
    region: formatRegion(fields, country),
    postal_code: formatPostalCode(fields.postal_code, country),
    country,
  };
  return {
    address,
    uncertain: listUncertainFields({ address, spansByField, expectedCounts, isCountryCertain }),
  };
}

/** Returns a `parseAddress` function for the given `{ weights, scale }`. */
export function createParser(model) {
  return (pastedText) => {
    const text = normalizeText(pastedText);
    // The full text is the fallback for a shipping section that only says "Same as billing".
    for (const candidate of new Set([simplifyLayout(text), text])) {
      const result = findAddress(model, candidate);
      if (result) return result;
    }
    return createEmptyResult();
  };
}
