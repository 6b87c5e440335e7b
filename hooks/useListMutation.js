import { useMutation, useQueryClient } from '@tanstack/react-query';

/** A mutation that settles only after the list at `queryKey` shows the change. */
export function useListMutation(queryKey, mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => queryClient.invalidateQueries({ queryKey }) });
}
