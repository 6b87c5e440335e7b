import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

/** Spread into a query's options to keep its data on the device for offline use. */
export const PERSISTED = { meta: { persisted: true }, gcTime: Infinity };

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // Screens offer their own retry, and a change made offline fails instead of being queued.
      queries: { retry: false, staleTime: 30_000 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Restores persisted queries, keeps saving them, and resolves with a function that stops it. */
export async function persistQueries(queryClient, storage) {
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'queries', throttleTime: 500 }),
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: PERSISTED } },
    dehydrateOptions: {
      // Testing the status instead would drop cached data after a failed refetch.
      shouldDehydrateQuery: (query) =>
        Boolean(query.meta?.persisted) && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
  // On failure the library has already discarded the unreadable cache; the server refills it.
  await persistQueryClientRestore(options).catch(console.warn);
  return persistQueryClientSubscribe(options);
}
