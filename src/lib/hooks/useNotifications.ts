import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useApi } from '../../context/ApiContext';
import { unwrapData } from '../api/client';
import { cursorPagination } from '../api/cursorPagination';
import type { Notification, Page } from '../api/models';
import { invalidateResources } from '../api/queryClient';

/** An empty filter matches every notification. */
interface ReadFilter {
  notificationId?: string;
  jobId?: string;
}

export function useNotifications(): UseInfiniteQueryResult<InfiniteData<Page<Notification>>> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['notifications', 'list'],
    queryFn: ({ pageParam: cursor }) =>
      unwrapData(api.GET('/notifications', { params: { query: { cursor } } })),
    ...cursorPagination,
    meta: { isPersisted: true },
  });
}

export function useMarkNotificationsRead(): UseMutationResult<unknown, Error, ReadFilter> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (filter: ReadFilter) => api.POST('/notifications/read', { body: filter }),
    onSuccess: () => invalidateResources(queryClient, ['notifications']),
  });
}
