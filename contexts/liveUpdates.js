import { useQueryClient } from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import { createContext, useEffect, useEffectEvent, useMemo } from 'react';
import { useIsOnline } from '../stores/connection';
import { useServices } from './services';
import { useSession } from './session';
import { useRequiredContext } from './useRequiredContext';

const LIVE_RESOURCES = ['account', 'labels', 'purchases', 'orders', 'plan'];
// A batch purchase announces a change per label.
const REFETCH_INTERVAL_MS = 500;
const HANDSHAKE_RETRY_MS = 5000;

const SocketContext = createContext(null);

/** Refetches queries whose key starts with a resource that the server reports as changed. */
export function LiveUpdatesProvider({ children }) {
  const { createSocket, connectivity } = useServices();
  const { token } = useSession();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const socket = useMemo(() => createSocket(token), [createSocket, token]);

  useEffect(() => {
    if (!isOnline) return undefined;
    const changedResources = new Set();
    const refetchChanged = throttle(() => {
      changedResources.forEach((resource) =>
        queryClient.invalidateQueries({ queryKey: [resource] }),
      );
      changedResources.clear();
    }, REFETCH_INTERVAL_MS);
    let retryTimer;

    function handleChange({ resources }) {
      resources.forEach((resource) => changedResources.add(resource));
      refetchChanged();
    }

    function handleConnectionLoss() {
      connectivity.recheck();
      // socket.io does not reconnect after the server refuses or ends a socket. If the session has
      // ended, this refetch receives the 401 that signs the user out.
      if (socket.active) return;
      handleChange({ resources: ['account'] });
      retryTimer = setTimeout(() => socket.connect(), HANDSHAKE_RETRY_MS);
    }

    const listeners = Object.entries({
      change: handleChange,
      // Changes made while disconnected were never announced.
      connect: () => handleChange({ resources: LIVE_RESOURCES }),
      disconnect: handleConnectionLoss,
      connect_error: handleConnectionLoss,
    });
    listeners.forEach(([event, listener]) => socket.on(event, listener));
    socket.connect();
    return () => {
      listeners.forEach(([event, listener]) => socket.off(event, listener));
      refetchChanged.cancel();
      clearTimeout(retryTimer);
      socket.disconnect();
    };
  }, [socket, queryClient, connectivity, isOnline]);

  return <SocketContext value={socket}>{children}</SocketContext>;
}

/** Calls `handler(payload, acknowledge)` for each server event named `event`. */
export function useLiveEvent(event, handler) {
  const socket = useRequiredContext(SocketContext, 'LiveUpdatesProvider');
  const handleEvent = useEffectEvent(handler);
  useEffect(() => {
    const listener = (...args) => handleEvent(...args);
    socket.on(event, listener);
    return () => {
      socket.off(event, listener);
    };
  }, [socket, event]);
}
