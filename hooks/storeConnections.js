import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../contexts/services';
import { openLink } from '../stores/pendingLink';
import { ORDERS_QUERY_KEY } from './orders';

export const STORE_RETURN_PATH = 'stores/connected';

export function useStores() {
  const { api } = useServices();
  return useQuery({ queryKey: [...ORDERS_QUERY_KEY, 'stores'], queryFn: () => api.listStores() });
}

/** Opens eBay's consent page in the system browser. Its return link opens Connect Store. */
export function useBeginStoreConnection() {
  const { api, links } = useServices();
  return useMutation({
    async mutationFn() {
      const { url } = await api.beginStoreConnection();
      const returnLink = await links.openAuthSession(url, STORE_RETURN_PATH);
      if (returnLink) openLink(returnLink);
    },
  });
}

/**
 * Claims the single-use `code` of a return link. Android delivers that link twice, as the auth
 * session's result and as a Linking event, so this is a query: the cache runs it once per code.
 */
export function useStoreClaim(code) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['storeClaim', code],
    async queryFn() {
      const reply = await api.claimStore(code);
      await queryClient.invalidateQueries({ queryKey: ORDERS_QUERY_KEY });
      return reply;
    },
    enabled: Boolean(code),
    staleTime: 'static',
    retryOnMount: false,
  });
}

export function useDisconnectStore() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (storeId) => api.disconnectStore(storeId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ORDERS_QUERY_KEY }),
  });
}
