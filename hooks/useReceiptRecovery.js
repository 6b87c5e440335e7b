import { useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/services';
import { useUser } from './account';
import { useSendReceipt } from './plan';

/**
 * Sends the store's current purchase to the server at each launch, in case the server has no
 * record of it. For a free user it repeats on foregrounding and reconnecting, which also finds a
 * pending purchase that has been approved. A failure is silent; Restore purchases shows it.
 */
export function useReceiptRecovery() {
  const { billing } = useServices();
  const user = useUser();
  const sendReceipt = useSendReceipt();

  useQuery({
    queryKey: ['receiptRecovery'],
    async queryFn() {
      const purchase = await billing.getCurrentPlan({ accountId: user.id });
      return purchase ? sendReceipt(purchase) : null;
    },
    staleTime: user.plan === 'plus' ? Infinity : 0,
  });
}
