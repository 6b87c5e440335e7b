import { useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/services';
import { PERSISTED } from '../services/queryClient';
import { useListMutation } from './useListMutation';

const PACKAGES_KEY = ['packages'];

export function useSavedPackages() {
  const { api } = useServices();
  return useQuery({ queryKey: PACKAGES_KEY, queryFn: () => api.listPackages(), ...PERSISTED });
}

export function useCreatePackage() {
  return useListMutation(PACKAGES_KEY, useServices().api.createPackage);
}

export function useDeletePackage() {
  return useListMutation(PACKAGES_KEY, useServices().api.deletePackage);
}
