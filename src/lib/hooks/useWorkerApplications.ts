import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../../context/ApiContext';
import { unwrapData, type ApiClient } from '../api/client';
import { cursorPagination } from '../api/cursorPagination';
import type { ApplicationGroup, WorkerApplicationPage } from '../api/models';
import { workerApplicationKeys, type WorkerApplicationPages } from '../api/workerApplicationCache';

function fetchApplicationPage(
  api: ApiClient,
  query: { group?: ApplicationGroup; cursor?: string },
): Promise<WorkerApplicationPage> {
  return unwrapData(api.GET('/me/applications', { params: { query } }));
}

export function useWorkerApplications(): UseInfiniteQueryResult<WorkerApplicationPages> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: workerApplicationKeys.all,
    queryFn: ({ pageParam: cursor }) => fetchApplicationPage(api, { cursor }),
    ...cursorPagination,
    meta: { isPersisted: true },
  });
}

/** Fetches every page and pins them, so that each upcoming job's address is available offline. */
export function useHiredApplications(): UseQueryResult<WorkerApplicationPages> {
  const api = useApi();
  return useQuery({
    queryKey: workerApplicationKeys.hired,
    queryFn: async () => {
      let page = await fetchApplicationPage(api, { group: 'hired' });
      const pages = [page];
      while (page.nextCursor !== null) {
        page = await fetchApplicationPage(api, { group: 'hired', cursor: page.nextCursor });
        pages.push(page);
      }
      return { pages };
    },
    meta: { isPersisted: true, isPinned: true },
  });
}
