import { QueryClient } from '@tanstack/react-query';

import { CACHE_MAX_AGE_MS } from './cachePruning';

/** The first element of every query key. */
export type Resource =
  | 'me'
  | 'places'
  | 'jobs'
  | 'applications'
  | 'invitations'
  | 'conversations'
  | 'messages'
  | 'notifications'
  | 'users'
  | 'ratings'
  | 'blocks'
  | 'workRecord';

export const ME_QUERY_KEY = ['me'] as const;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Saves the query's data on the device for offline use. */
      isPersisted?: boolean;
      /** Exempts a persisted query from the age limit, and evicts every other query before it. */
      isPinned?: boolean;
    };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // A paused query would ignore Retry and pull to refresh while the app counts as offline.
        networkMode: 'always',
        // networkMode 'always' turns this off by default.
        refetchOnReconnect: true,
        // Automatic retries would multiply the request timeout before the user sees Retry.
        retry: false,
        // A garbage-collected query also leaves the persisted cache.
        gcTime: CACHE_MAX_AGE_MS,
      },
      // A paused mutation would be sent long after the user had left its screen.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Refetches the mounted queries of each resource, and marks the others as stale. */
export async function invalidateResources(
  queryClient: QueryClient,
  resources: readonly Resource[],
): Promise<void> {
  await Promise.all(
    resources.map((resource) => queryClient.invalidateQueries({ queryKey: [resource] })),
  );
}
