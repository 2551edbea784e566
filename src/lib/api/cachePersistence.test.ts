import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient, QueryMeta } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createCachePersistence } from './cachePersistence';
import { createQueryClient } from './queryClient';

const DAY_MS = 24 * 60 * 60 * 1000;
const PINNED = { isPersisted: true, isPinned: true };

interface CacheEntry {
  key: string;
  data?: unknown;
  ageMs?: number;
  meta?: QueryMeta;
}

function createCache(entries: CacheEntry[]): QueryClient {
  const queryClient = createQueryClient();
  for (const { key, data = 'saved', ageMs = 0, meta = { isPersisted: true } } of entries) {
    queryClient.setQueryDefaults([key], { meta });
    queryClient.setQueryData([key], data, { updatedAt: Date.now() - ageMs });
  }
  return queryClient;
}

/** 100 entries of 60 KB in UTF-8, of which `large-0` is the newest. */
function buildLargeEntries(): CacheEntry[] {
  const data = '😀'.repeat(15_000);
  return Array.from({ length: 100 }, (_, index) => ({
    key: `large-${index}`,
    data,
    ageMs: index * 60_000,
  }));
}

function saveCache(queryClient: QueryClient): Promise<void> {
  return persistQueryClientSave({ ...createCachePersistence('user-1').options, queryClient });
}

async function restoreCache(userId = 'user-1'): Promise<QueryClient> {
  const queryClient = createQueryClient();
  await persistQueryClientRestore({ ...createCachePersistence(userId).options, queryClient });
  return queryClient;
}

async function readRestoredData(key: string): Promise<unknown> {
  return (await restoreCache()).getQueryData([key]);
}

describe('cache persistence', () => {
  it.each([
    [{ isPersisted: true }, 'saved'],
    [{}, undefined],
  ])('restores a query with meta %j as %p', async (meta, expected) => {
    await saveCache(createCache([{ key: 'jobs', meta }]));

    expect(await readRestoredData('jobs')).toBe(expected);
  });

  it('restores text that contains a line break', async () => {
    await saveCache(createCache([{ key: 'jobs', data: 'Side gate.\nAsk for Ray.' }]));

    expect(await readRestoredData('jobs')).toBe('Side gate.\nAsk for Ray.');
  });

  it("does not restore one account's cache for another", async () => {
    await saveCache(createCache([{ key: 'jobs' }]));

    const queryClient = await restoreCache('user-2');

    expect(queryClient.getQueryData(['jobs'])).toBeUndefined();
  });

  it('keeps the data, without the error, through a failed refetch and two restarts', async () => {
    const queryClient = createCache([{ key: 'jobs', ageMs: 1 }]);
    await queryClient.prefetchQuery({
      queryKey: ['jobs'],
      queryFn: () => Promise.reject(new Error('offline')),
    });

    await saveCache(queryClient);
    await saveCache(await restoreCache());

    const state = (await restoreCache()).getQueryState(['jobs']);
    expect(state).toMatchObject({ data: 'saved', status: 'success', error: null });
  });

  it.each([
    [6.9, { isPersisted: true }, 'saved'],
    [7.1, { isPersisted: true }, undefined],
    [60, PINNED, 'saved'],
  ])('after %d days, restores a query with meta %j as %p', async (dayCount, meta, expected) => {
    await saveCache(createCache([{ key: 'jobs', meta }]));

    jest.useFakeTimers({ now: Date.now() + dayCount * DAY_MS });

    expect(await readRestoredData('jobs')).toBe(expected);
  });

  it('stores less than the 2 MB that Android can read', async () => {
    await saveCache(createCache(buildLargeEntries()));

    const json = await AsyncStorage.getItem('account.user-1.queryCache');
    expect(Buffer.byteLength(json!)).toBeLessThan(2_000_000);
  });

  it('evicts the oldest queries first', async () => {
    await saveCache(createCache(buildLargeEntries().reverse()));

    expect(await readRestoredData('large-0')).toBeDefined();
    expect(await readRestoredData('large-99')).toBeUndefined();
  });

  it('keeps a pinned query that is older than every evicted one', async () => {
    const pinnedEntry = { key: 'hired', data: 'x'.repeat(100_000), ageMs: DAY_MS, meta: PINNED };

    await saveCache(createCache([...buildLargeEntries(), pinnedEntry]));

    expect(await readRestoredData('hired')).toHaveLength(100_000);
  });

  it('keeps the first three pages of a paged list', async () => {
    const data = { pages: ['a', 'b', 'c', 'd'], pageParams: [1, 2, 3, 4] };

    await saveCache(createCache([{ key: 'jobs', data }]));

    expect(await readRestoredData('jobs')).toEqual({
      pages: ['a', 'b', 'c'],
      pageParams: [1, 2, 3],
    });
  });

  it('keeps every page of a pinned list', async () => {
    const data = { pages: ['a', 'b', 'c', 'd'], pageParams: [1, 2, 3, 4] };

    await saveCache(createCache([{ key: 'hired', data, meta: PINNED }]));

    expect(await readRestoredData('hired')).toMatchObject({ pages: ['a', 'b', 'c', 'd'] });
  });

  it('discards a cache that was saved without the current version', async () => {
    await persistQueryClientSave({
      ...createCachePersistence('user-1').options,
      queryClient: createCache([{ key: 'jobs' }]),
      buster: undefined,
    });

    expect(await readRestoredData('jobs')).toBeUndefined();
  });

  it('ignores a write that follows discard', async () => {
    const persistence = createCachePersistence('user-1');

    await persistence.discard();
    await persistQueryClientSave({
      ...persistence.options,
      queryClient: createCache([{ key: 'jobs' }]),
    });

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
