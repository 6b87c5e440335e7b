import { formatAddressLines } from '@parcelwren/rules/addressText';
import { foldText } from '@parcelwren/rules/text';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../contexts/services';
import { PERSISTED } from '../services/queryClient';
import { useListMutation } from './useListMutation';

const RECIPIENTS_KEY = ['recipients'];

export function useRecipients() {
  const { api } = useServices();
  return useQuery({ queryKey: RECIPIENTS_KEY, queryFn: () => api.listRecipients(), ...PERSISTED });
}

/** The cached saved recipients that contain every word of `query`. */
export function useMatchingRecipients(query) {
  const recipients = useRecipients().data?.recipients;
  const entries = useMemo(
    () =>
      (recipients ?? []).map((recipient) => ({
        recipient,
        searchText: foldText(formatAddressLines(recipient).join(' ')),
      })),
    [recipients],
  );
  const terms = foldText(query).split(' ');
  return entries
    .filter(({ searchText }) => terms.every((term) => searchText.includes(term)))
    .map(({ recipient }) => recipient);
}

export function useRecentRecipients() {
  const { api } = useServices();
  // Under 'purchases', so that each purchase refreshes it.
  return useQuery({
    queryKey: ['purchases', 'recentRecipients'],
    queryFn: () => api.listRecentRecipients(),
    ...PERSISTED,
  });
}

/** Takes `{address}` to add a recipient and `{id, address}` to change one. */
export function useSaveRecipient() {
  const { api } = useServices();
  return useListMutation(RECIPIENTS_KEY, ({ id, address }) =>
    id ? api.updateRecipient(id, address) : api.createRecipient(address),
  );
}

export function useDeleteRecipient() {
  return useListMutation(RECIPIENTS_KEY, useServices().api.deleteRecipient);
}
