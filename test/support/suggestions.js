import { requireSuccess } from '../../dev/apiClient.js';

/** An address record for `importRecords`, in Montpelier, VT unless overridden. */
export function buildAddressRecord(number, street, overrides) {
  return { number, street, unit: '', cities: [], region: '', postalCode: '05602', ...overrides };
}

export async function fetchSuggestions(client, q, parameters) {
  const path = `/v1/addresses/suggestions?${new URLSearchParams({ q, ...parameters })}`;
  return requireSuccess(await client.get(path)).suggestions;
}

/** The suggestions as "112 N Main St, Barre". */
export async function fetchSuggestionLines(client, q, parameters) {
  const suggestions = await fetchSuggestions(client, q, parameters);
  return suggestions.map(({ address }) => `${address.street1}, ${address.city}`);
}
