import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebouncedValue } from './useDebouncedValue';

const DEBOUNCE_MS = 120;

/**
 * Fetches suggestions for `params` once typing pauses. A newer request aborts the older one, whose
 * reply has its own cache key and so can never replace a newer list.
 */
export function useTypeaheadQuery(name, fetchSuggestions, params) {
  const debouncedParams = JSON.parse(useDebouncedValue(JSON.stringify(params), DEBOUNCE_MS));
  return useQuery({
    queryKey: ['typeahead', name, debouncedParams],
    queryFn: ({ signal }) => fetchSuggestions(debouncedParams, signal),
    placeholderData: keepPreviousData,
    // Pausing while offline would keep showing the list for earlier text.
    networkMode: 'always',
  });
}
