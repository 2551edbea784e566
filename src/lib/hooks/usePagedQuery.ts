import {
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../../context/ApiContext';
import { unwrapData, type ApiClient } from '../api/client';
import { cursorPagination } from '../api/cursorPagination';
import type { Page } from '../api/models';
import { flattenPages } from '../utils/pagination';

/** Undefined for the first page. */
type Cursor = string | undefined;

interface PagedQueryOptions<Item> extends Omit<
  UseInfiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, Cursor>,
  'queryFn' | 'select' | keyof typeof cursorPagination
> {
  fetchPage: (api: ApiClient, cursor: Cursor) => Promise<{ data?: Page<Item> }>;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** Queries a `{ items, nextCursor }` route. The cache holds the pages, and `data` their items. */
export function usePagedQuery<Item>({
  fetchPage,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const api = useApi();

  return useInfiniteQuery({
    ...options,
    ...cursorPagination,
    queryFn: ({ pageParam }) => unwrapData(fetchPage(api, pageParam)),
    select: flattenPages<Item>,
  });
}
