import {
  useInfiniteQuery,
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import { useServices } from '../contexts/services';
import { formatOrderSummary } from '../utils/orderText';
import { useStartLabel } from './useStartLabel';

export const ORDERS_QUERY_KEY = ['orders'];
const SYNC_MUTATION_KEY = ['syncOrders'];

function mergePages({ pages }) {
  return {
    orders: uniqBy(
      pages.flatMap((page) => page.orders),
      'id',
    ),
    awaitingCount: pages[0].awaiting_count,
  };
}

/** @param {'awaiting' | 'shipped'} status */
export function useOrders(status) {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: [...ORDERS_QUERY_KEY, 'list', status],
    queryFn: ({ pageParam }) => api.listOrders({ status, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next_cursor,
    select: mergePages,
  });
}

export function useOrder(orderId) {
  const { api } = useServices();
  return useQuery({
    queryKey: [...ORDERS_QUERY_KEY, 'detail', orderId],
    queryFn: () => api.getOrder(orderId),
  });
}

export function useSyncOrders() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: SYNC_MUTATION_KEY,
    mutationFn: () => api.syncOrders(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ORDERS_QUERY_KEY }),
  });
}

/** True during a sync that any screen started. */
export function useIsSyncing() {
  return useIsMutating({ mutationKey: SYNC_MUTATION_KEY }) > 0;
}

/** Returns a function that opens the label flow, prefilled from `order` and `parcel`. */
export function useStartOrderLabel() {
  const { startLabel } = useStartLabel();
  return (order, parcel) =>
    startLabel({
      ...(parcel ?? order.remembered_package),
      hazmat_category: order.remembered_hazmat_category,
      to: order.buyer_address,
      order_id: order.id,
      order_summary: formatOrderSummary(order),
      customs: { contents_type: 'merchandise', items: order.customs_items },
    });
}
