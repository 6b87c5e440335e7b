import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { createQueryClient, persistQueries } from '../services/queryClient';
import { createUserStorage } from '../services/userStorage';
import { loadUserStores } from '../stores/userStores';
import { useServices } from './services';
import { useRequiredContext } from './useRequiredContext';

export const ACCOUNT_QUERY_KEY = ['account'];

const SessionContext = createContext(null);

/** Loads what the device has stored for the user. `deleteData` removes all of it. */
async function openUserData(userId, { pdfCache }) {
  const storage = createUserStorage(userId);
  const queryClient = createQueryClient();
  const [stopPersisting] = await Promise.all([
    persistQueries(queryClient, storage),
    loadUserStores(storage),
  ]);
  async function deleteData() {
    stopPersisting();
    await Promise.all([storage.clear(), pdfCache.clear(userId)]);
  }
  return { status: 'signedIn', userId, storage, queryClient, deleteData };
}

function createEmptySession(status) {
  return { status, userId: null, queryClient: createQueryClient() };
}

/** Each session has its own query cache and storage, so no account sees another's data. */
export function SessionProvider({ children }) {
  const services = useServices();
  const [session, setSession] = useState(() => createEmptySession('loading'));
  const userDataRef = useRef(null);

  const activateSession = useCallback(
    async ({ token, userId, user }) => {
      services.api.setToken(token);
      userDataRef.current ??= await openUserData(userId, services);
      if (user) userDataRef.current.queryClient.setQueryData(ACCOUNT_QUERY_KEY, { user });
      setSession({ ...userDataRef.current, token });
    },
    [services],
  );

  const endSession = useCallback(async () => {
    const userData = userDataRef.current;
    userDataRef.current = null;
    services.api.setToken(null);
    setSession(createEmptySession('signedOut'));
    await services.sessionStorage.clear();
    await userData?.deleteData();
  }, [services]);

  const startSession = useCallback(
    async ({ token, user }) => {
      if (userDataRef.current && userDataRef.current.userId !== user.id) await endSession();
      await services.sessionStorage.save({ token, userId: user.id });
      await activateSession({ token, userId: user.id, user });
    },
    [services, activateSession, endSession],
  );

  useEffect(() => {
    // Android cannot decrypt secure storage after its keystore is reset; sign in again then.
    services.sessionStorage
      .load()
      .then((stored) => (stored ? activateSession(stored) : endSession()), endSession);
    return services.api.onUnauthorized(endSession);
  }, [services, activateSession, endSession]);

  const value = useMemo(
    () => ({ ...session, startSession, endSession }),
    [session, startSession, endSession],
  );

  return (
    <SessionContext value={value}>
      <QueryClientProvider key={session.userId} client={session.queryClient}>
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}

/**
 * @returns {{status: 'loading' | 'signedOut' | 'signedIn', userId: string | null, token?: string,
 *   storage?: object, startSession: Function, endSession: Function}}
 */
export function useSession() {
  return useRequiredContext(SessionContext, 'SessionProvider');
}
