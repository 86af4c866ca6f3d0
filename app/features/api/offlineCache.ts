import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { deviceStorage } from '@data/deviceStorage';
import { endpoint } from './endpoint';
import { queryClient } from './queryClient';
import type { LooseArgs } from './request';

// Browsers give a site about 5 MB and Android 2 MB a row, and drafts must always find room.
const largestCache = 1_200_000;

type StoredQuery = { queryKey: readonly unknown[]; state: { dataUpdatedAt: number } };

// Home's own list is the way to everything else, so it is the last to be dropped.
function worth({ queryKey: [route, args], state }: StoredQuery): number {
  const { search, status } = (args as LooseArgs | undefined)?.query ?? {};
  return route === 'GET /projects' && !search && !status ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
}

/** Keeps the most recently fetched answers that fit, without the errors of failed refreshes. */
function serialize({ clientState, ...client }: PersistedClient): string {
  let room = largestCache;
  const queries = clientState.queries
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .sort((a, b) => worth(b) - worth(a))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

// Writes are throttled, so one may arrive after signing out has cleared the cache.
const storage = {
  ...deviceStorage,
  setItem: async (key: string, value: string) => endpoint.sessionToken && deviceStorage.setItem(key, value),
};

const persister = createAsyncStoragePersister({ storage, key: 'cache', serialize });

/** Loads the answers of earlier visits, and keeps new ones. Only queries keyed by a member's route are kept. */
export function restoreOfflineCache(): Promise<void> {
  const [, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: Infinity,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, queryKey: [route] }) =>
        state.data !== undefined && /^GET \/(?!review)/.test(String(route)),
    },
  });
  // A damaged cache is dropped, and the app starts without it.
  return restored.catch(() => undefined);
}

export async function clearOfflineCache(): Promise<void> {
  queryClient.clear();
  await persister.removeClient();
}
