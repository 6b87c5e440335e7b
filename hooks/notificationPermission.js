import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../contexts/services';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/**
 * Read again whenever the app returns to the foreground, as it does from the system settings.
 *
 * @returns {import('../services/push').PushPermission | undefined} Undefined until first read.
 */
export function useNotificationPermission() {
  const { push } = useServices();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });
  return permission;
}

export function useRequestNotificationPermission() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
  });
}
