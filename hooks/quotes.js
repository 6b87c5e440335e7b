import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../contexts/services';
import { parseDraft } from '../utils/draft';
import { useUser } from './account';
import { useTypeaheadQuery } from './useTypeaheadQuery';

/**
 * Quotes the draft. Prices are never refetched automatically: only another draft, plan or
 * `replaceRates` call changes them. `incompleteStep` is set when the draft cannot be quoted yet.
 */
export function useQuote(draft) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const { plan } = useUser();
  const { shipment, incompleteStep } = useMemo(() => parseDraft(draft), [draft]);
  const queryKey = ['quote', draft.id, plan, shipment];

  const query = useQuery({
    queryKey,
    queryFn: () => api.quoteShipment(shipment),
    enabled: isFocused && !incompleteStep,
    staleTime: Infinity,
    gcTime: 0,
  });

  function replaceRates(rates) {
    queryClient.setQueryData(queryKey, (quote) => ({ ...quote, rates }));
  }

  return { query, shipment, incompleteStep, replaceRates };
}

export function useCustomsSuggestions(text) {
  const { api } = useServices();
  return useTypeaheadQuery('customsItems', api.suggestCustomsItems, { q: text });
}
