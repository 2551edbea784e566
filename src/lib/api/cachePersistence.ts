import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { getAccountStorageKey } from './accountStorage';
import { isExpired, serializeQueries, type SavedQuery } from './cachePruning';

/** Increase when a persisted response changes shape: a cache of another version is discarded. */
const CACHE_VERSION = '1';

export interface CachePersistence {
  options: Omit<PersistQueryClientOptions, 'queryClient'>;
  /** Deletes the saved cache, and ignores the writes that late responses still cause. */
  discard(): Promise<void>;
}

/** Writes a header and then one query per line, so that measuring a query also serializes it. */
function serializeClient({ clientState, ...header }: PersistedClient): string {
  return [JSON.stringify(header), ...serializeQueries(clientState.queries)].join('\n');
}

function deserializeClient(text: string): PersistedClient {
  const [headerLine = '', ...queryLines] = text.split('\n');
  const header = JSON.parse(headerLine) as Omit<PersistedClient, 'clientState'>;
  const queries = queryLines
    .map((line) => JSON.parse(line) as SavedQuery)
    .filter((query) => !isExpired(query));
  return { ...header, clientState: { mutations: [], queries } };
}

export function createCachePersistence(userId: string): CachePersistence {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: getAccountStorageKey(userId, 'queryCache'),
    serialize: serializeClient,
    deserialize: deserializeClient,
  });
  let isDiscarded = false;

  return {
    options: {
      persister: {
        ...persister,
        async persistClient(client) {
          if (!isDiscarded) await persister.persistClient(client);
        },
      },
      buster: CACHE_VERSION,
      // isExpired limits the age of each query. This limit would drop pinned queries too.
      maxAge: Infinity,
      dehydrateOptions: {
        // The default drops a query whose last refetch failed, although it still has data.
        shouldDehydrateQuery: ({ meta, state }) =>
          meta?.isPersisted === true && state.data !== undefined,
      },
    },
    async discard() {
      isDiscarded = true;
      await persister.removeClient();
    },
  };
}
