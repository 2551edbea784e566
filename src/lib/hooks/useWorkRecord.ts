import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useApi } from '../../context/ApiContext';
import { unwrapData } from '../api/client';
import { cursorPagination } from '../api/cursorPagination';
import type { Page, WorkRecordMonth } from '../api/models';

export function useWorkRecord(): UseInfiniteQueryResult<InfiniteData<Page<WorkRecordMonth>>> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['workRecord'],
    queryFn: ({ pageParam: cursor }) =>
      unwrapData(api.GET('/me/work-record', { params: { query: { cursor } } })),
    ...cursorPagination,
    meta: { isPersisted: true },
  });
}
