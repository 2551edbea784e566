import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Refetches the mounted queries under `queryKey` after a server event. Invalidation alone would
 * reuse a first fetch that is in flight, whose response may predate the event.
 */
export async function restartQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
