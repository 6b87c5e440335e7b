import { create } from 'zustand';

/** `status` is 'online', 'deviceOffline' or 'serverUnreachable'. */
export const useConnectionStore = create(() => ({ status: 'online' }));

export function useIsOnline() {
  return useConnectionStore((state) => state.status === 'online');
}
