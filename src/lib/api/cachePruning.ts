import type { DehydratedState, InfiniteData } from '@tanstack/react-query';

export type SavedQuery = DehydratedState['queries'][number];

export const CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

// Android cannot read an AsyncStorage value that is larger than 2 MB.
const CACHE_MAX_BYTES = 1_500_000;
const MAX_SAVED_PAGE_COUNT = 3;

function isPinned(query: SavedQuery): boolean {
  return query.meta?.isPinned === true;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function truncatePages(query: SavedQuery): SavedQuery {
  const { data } = query.state;
  if (isPinned(query) || !isInfiniteData(data)) return query;

  const pages = data.pages.slice(0, MAX_SAVED_PAGE_COUNT);
  const pageParams = data.pageParams.slice(0, MAX_SAVED_PAGE_COUNT);
  return { ...query, state: { ...query.state, data: { pages, pageParams } } };
}

/** A failed refetch belongs to the run that saw it, and an Error does not survive JSON. */
function clearFailure(query: SavedQuery): SavedQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  };
}

function compareByPriority(first: SavedQuery, second: SavedQuery): number {
  if (isPinned(first) !== isPinned(second)) return isPinned(first) ? -1 : 1;
  return second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

export function isExpired(query: SavedQuery): boolean {
  return !isPinned(query) && Date.now() - query.state.dataUpdatedAt > CACHE_MAX_AGE_MS;
}

/** Returns the JSON of each query to save: pinned ones, then the most recent that fit the limit. */
export function serializeQueries(queries: SavedQuery[]): string[] {
  const candidates = queries
    .filter((query) => !isExpired(query))
    .map(truncatePages)
    .map(clearFailure)
    .sort(compareByPriority);

  const encoder = new TextEncoder();
  const serializedQueries: string[] = [];
  let remainingBytes = CACHE_MAX_BYTES;
  for (const query of candidates) {
    const json = JSON.stringify(query);
    const byteCount = encoder.encode(json).length;
    if (byteCount > remainingBytes) continue;
    serializedQueries.push(json);
    remainingBytes -= byteCount;
  }
  return serializedQueries;
}
