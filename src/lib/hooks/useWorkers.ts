import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../../context/ApiContext';
import { unwrapData } from '../api/client';
import { cursorPagination } from '../api/cursorPagination';
import type { Category, DirectoryWorker, Page, RadiusKm } from '../api/models';
import type { Coordinates } from '../utils/coordinates';

interface WorkerSearch extends Coordinates {
  radiusKm: RadiusKm;
  /** Empty matches every skill. */
  category: Category[];
}

export function useWorkers(
  search: WorkerSearch,
): UseInfiniteQueryResult<InfiniteData<Page<DirectoryWorker>>> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: ['users', 'workers', search],
    queryFn: ({ pageParam }) =>
      unwrapData(
        api.GET('/workers', { params: { query: { ...search, cursor: pageParam ?? undefined } } }),
      ),
    meta: { isPersisted: true },
  });
}
