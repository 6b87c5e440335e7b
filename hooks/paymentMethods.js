import { useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/services';
import { useListMutation } from './useListMutation';

export const PAYMENT_METHODS_KEY = ['paymentMethods'];

export function usePaymentMethods() {
  const { api } = useServices();
  return useQuery({ queryKey: PAYMENT_METHODS_KEY, queryFn: () => api.listPaymentMethods() });
}

export function useDeletePaymentMethod() {
  return useListMutation(PAYMENT_METHODS_KEY, useServices().api.deletePaymentMethod);
}

export function useIsWalletAvailable() {
  const { wallet } = useServices();
  const query = useQuery({ queryKey: ['wallet'], queryFn: () => wallet.isAvailable() });
  return query.data ?? false;
}
