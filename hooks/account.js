import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../contexts/services';
import { ACCOUNT_QUERY_KEY, useSession } from '../contexts/session';
import { PERSISTED } from '../services/queryClient';

export function useAccount() {
  const { api } = useServices();
  return useQuery({ queryKey: ACCOUNT_QUERY_KEY, queryFn: () => api.getAccount(), ...PERSISTED });
}

/** The signed-in user. Signed-in screens render only once the account has loaded. */
export function useUser() {
  return useAccount().data.user;
}

/** A mutation whose reply, `{user}`, replaces the cached account. */
export function useAccountMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    async onSuccess({ user }) {
      await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, { user });
    },
  });
}

export function useUpdateAccount() {
  return useAccountMutation(useServices().api.updateAccount);
}

export function useSetReturnAddress() {
  return useAccountMutation(useServices().api.setReturnAddress);
}

export function useChangePassword() {
  return useAccountMutation(useServices().api.changePassword);
}

/** Clears the device even when the server cannot be told. */
export function useSignOut() {
  const { api } = useServices();
  const { endSession } = useSession();
  return useMutation({ mutationFn: () => api.signOut(), onSettled: endSession });
}

export function useDeleteAccount() {
  const { api } = useServices();
  const { endSession } = useSession();
  return useMutation({ mutationFn: () => api.deleteAccount(), onSuccess: endSession });
}
