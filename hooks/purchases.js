import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useServices } from '../contexts/services';
import { removeDraft } from '../stores/drafts';
import { getPurchaseAttempt } from '../stores/purchaseAttempt';
import { PAYMENT_METHODS_KEY } from './paymentMethods';

const PENDING_POLL_MS = 1500;
const PROGRESS_POLL_MS = 400;
const RESOURCES_CHANGED_BY_PURCHASE = ['labels', 'purchases', 'orders', 'plan', 'typeahead'];

export function usePurchase(id, options) {
  const { api } = useServices();
  return useQuery({ queryKey: ['purchases', id], queryFn: () => api.getPurchase(id), ...options });
}

/** How many of a batch's labels the carrier has answered so far. */
export function useCompletedCount({ purchaseId, isBatch }) {
  const enabled = isBatch && Boolean(purchaseId);
  const query = usePurchase(purchaseId, { enabled, refetchInterval: PROGRESS_POLL_MS });
  return query.data?.purchase.completed_count ?? 0;
}

/** Resolves with the purchase, or with null when the attempt never reached the server. */
export async function completeAttempt(api, { purchaseId, idempotencyKey }) {
  const id = purchaseId ?? (await api.findPurchases(idempotencyKey)).purchases[0]?.id;
  if (!id) return null;
  const { purchase } = await api.completePurchase(id);
  // The card step is over, so a payment that is still unauthorized was abandoned.
  const isAbandoned = purchase.status === 'pending' && purchase.awaiting_payment;
  return isAbandoned ? (await api.cancelPurchase(id)).purchase : purchase;
}

function isSettled(data) {
  return data !== undefined && data.purchase?.status !== 'pending';
}

/** Retries a purchase attempt until it has a result, through any number of lost replies. */
export function usePurchaseResult(attempt) {
  const { api } = useServices();
  const queryClient = useQueryClient();

  async function fetchResult() {
    const data = { purchase: await completeAttempt(api, attempt) };
    if (data.purchase && isSettled(data)) {
      queryClient.setQueryData(['purchases', data.purchase.id], data);
      RESOURCES_CHANGED_BY_PURCHASE.forEach((name) =>
        queryClient.invalidateQueries({ queryKey: [name] }),
      );
      queryClient.invalidateQueries({ queryKey: PAYMENT_METHODS_KEY, refetchType: 'all' });
    }
    return data;
  }

  const query = useQuery({
    queryKey: ['purchaseResult', attempt.idempotencyKey],
    queryFn: fetchResult,
    refetchInterval: ({ state }) => (isSettled(state.data) ? false : PENDING_POLL_MS),
    staleTime: Infinity,
    gcTime: 0,
  });
  return { purchase: query.data?.purchase, isSettled: isSettled(query.data) };
}

/** An app that was closed while paying reopens on that purchase's result. */
export function useResumePurchase() {
  const navigation = useNavigation();
  useEffect(() => {
    if (getPurchaseAttempt()) navigation.navigate('Purchasing');
  }, [navigation]);
}

/** Removes a draft whose purchase succeeded after the user left it. */
export function useDraftCleanup({ id: draftId, purchaseId }) {
  const { data } = usePurchase(purchaseId, { enabled: Boolean(purchaseId) });
  const hasSucceeded = data?.purchase.status === 'succeeded';
  useFocusEffect(
    useCallback(() => {
      if (hasSucceeded) removeDraft(draftId);
    }, [hasSucceeded, draftId]),
  );
}
