import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useServices } from '../contexts/services';
import { AppError } from '../services/errors';
import { PERSISTED } from '../services/queryClient';
import { useAccountMutation, useUser } from './account';

const RECEIPT_NOT_SENT_CODE = 'plans:receipt_not_sent';
const PLAN_QUERY_KEY = ['plan'];
const RECEIPT_REFUSAL_STATUSES = [409, 422];
// In every other state the store still holds a subscription, so buying again could bill twice.
const ENDED_STATES = ['expired', 'refunded'];

export function usePlanOverview() {
  const { api } = useServices();
  // Every label changes the savings, so the screen refetches whenever it opens.
  return useQuery({
    queryKey: PLAN_QUERY_KEY,
    queryFn: () => api.getPlan(),
    staleTime: 0,
    ...PERSISTED,
  });
}

/** The products that the device's store sells, and which one is selected. */
export function useOffer(overview) {
  const { billing } = useServices();
  const [selectedId, selectProduct] = useState(null);
  // The server must be able to verify this store's receipts, or the user would pay for nothing.
  const isAvailable = Boolean(overview?.stores.includes(billing.store));
  const productIds = overview?.product_ids;

  async function fetchProducts() {
    const products = await billing.getProducts(productIds);
    if (products.length === 0) throw new Error(`The store has no product in [${productIds}]`);
    return sortBy(products, 'priceCents');
  }

  const query = useQuery({
    queryKey: ['products', productIds],
    queryFn: fetchProducts,
    enabled: isAvailable,
  });
  const products = isAvailable ? (query.data ?? []) : [];
  const subscription = overview?.subscription;
  return {
    store: billing.store,
    isAvailable,
    canSubscribe: !subscription || ENDED_STATES.includes(subscription.state),
    products,
    subscribedProduct: products.find(({ id }) => id === subscription?.product_id),
    selectedProduct: products.find(({ id }) => id === selectedId) ?? products[0],
    selectProduct,
    hasFailed: query.isLoadingError,
    refetch: query.refetch,
  };
}

/** Returns `sendReceipt(purchase)`, which resolves with the plan that the server then grants. */
export function useSendReceipt() {
  const queryClient = useQueryClient();
  const { mutateAsync } = useAccountMutation(useServices().api.sendReceipt);
  return async function sendReceipt(purchase) {
    const { user } = await mutateAsync(purchase);
    // Invalidating alone would keep a first fetch that started before the receipt was stored.
    await queryClient.cancelQueries({ queryKey: PLAN_QUERY_KEY });
    await queryClient.invalidateQueries({ queryKey: PLAN_QUERY_KEY });
    return user.plan;
  };
}

/**
 * Buying and restoring share one mutation, so only one runs at a time and only the latest result
 * shows. `outcome` is purchased, pending, cancelled, restored or nothing_to_restore.
 */
export function useStoreActions({ onSubscribed }) {
  const { billing } = useServices();
  const accountId = useUser().id;
  const sendReceipt = useSendReceipt();

  async function reportPurchase(purchase) {
    try {
      return await sendReceipt(purchase);
    } catch (error) {
      if (RECEIPT_REFUSAL_STATUSES.includes(error.status)) throw error;
      // The store has charged the user; useReceiptRecovery sends the receipt again.
      throw new AppError(RECEIPT_NOT_SENT_CODE);
    }
  }

  async function buyProduct(productId) {
    const { outcome, purchase } = await billing.buy({ productId, accountId });
    if (!purchase) return outcome;
    const plan = await reportPurchase(purchase);
    return plan === 'plus' ? 'purchased' : 'pending';
  }

  async function restorePurchase() {
    const purchase = await billing.restore({ accountId });
    const plan = purchase && (await reportPurchase(purchase));
    return plan === 'plus' ? 'restored' : 'nothing_to_restore';
  }

  const mutation = useMutation({
    mutationFn: ({ action, productId }) =>
      action === 'buy' ? buyProduct(productId) : restorePurchase(),
  });
  // A callback given to `mutate` is skipped once the screen has closed.
  const callbacks = {
    onSuccess(outcome) {
      if (outcome === 'purchased' || outcome === 'restored') onSubscribed();
    },
  };

  return {
    buyProduct: (productId) => mutation.mutate({ action: 'buy', productId }, callbacks),
    restorePurchases: () => mutation.mutate({ action: 'restore' }, callbacks),
    pendingAction: mutation.isPending ? mutation.variables.action : null,
    outcome: mutation.data,
    error: mutation.error,
    hasUnsentReceipt: mutation.error?.code === RECEIPT_NOT_SENT_CODE,
  };
}
