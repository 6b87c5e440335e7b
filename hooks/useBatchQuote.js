import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/services';
import { useBatchStore } from '../stores/batch';
import { useUser } from './account';

function selectBatch({ rows, total_cents }) {
  const rates = rows.flatMap((row) => row.rate ?? []);
  return { rows, rates, rateIds: rates.map((rate) => rate.id), totalCents: total_cents };
}

/** Quotes the batch under review. Prices never change by themselves while the user is paying. */
export function useBatchQuote() {
  const { api } = useServices();
  const { plan, default_from_address_id: returnAddressId } = useUser();
  const { orderIds, choices } = useBatchStore();
  const rows = orderIds.map((orderId) => ({ order_id: orderId, ...choices[orderId] }));
  return useQuery({
    queryKey: ['batchQuote', rows, plan, returnAddressId],
    queryFn: () => api.quoteBatch(rows),
    select: selectBatch,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
}
