import { getAddressKey } from '@parcelwren/rules/address';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import uniqBy from 'lodash/uniqBy';
import { useServices } from '../contexts/services';
import { useMatchingRecipients } from './recipients';
import { useTypeaheadQuery } from './useTypeaheadQuery';

const MAX_SUGGESTION_COUNT = 5;
const MAX_ZIP_CODE_COUNT = 6;

/** Cached saved recipients at once, then the server's suggestions for the text in `field`. */
export function useAddressSuggestions({ field, address, nearZipCode }) {
  const { api } = useServices();
  const savedMatches = useMatchingRecipients(address[field]).slice(0, MAX_SUGGESTION_COUNT);
  const { data: reply } = useTypeaheadQuery(
    'addresses',
    api.suggestAddresses,
    pickBy({
      q: address[field],
      field,
      near: nearZipCode,
      ...pick(address, ['city', 'region', 'postal_code', 'country']),
    }),
  );
  const suggestions = [
    ...savedMatches.map((recipient) => ({ address: recipient, source: 'saved' })),
    ...(reply?.suggestions ?? []),
  ];
  return uniqBy(suggestions, (suggestion) => getAddressKey(suggestion.address)).slice(
    0,
    MAX_SUGGESTION_COUNT,
  );
}

/** The ZIP Codes of the typed city that start with the digits typed so far. */
export function useCityZipCodes({ address, nearZipCode }) {
  const { api } = useServices();
  const params = pickBy({ city: address.city, region: address.region, near: nearZipCode });
  const places = useTypeaheadQuery('postalCodes', api.findPostalCodes, params).data?.places ?? [];
  return places
    .filter((place) => place.postal_code.startsWith(address.postal_code.trim()))
    .slice(0, MAX_ZIP_CODE_COUNT);
}
