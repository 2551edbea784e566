import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from '../../context/ApiContext';
import type { Notification } from '../api/models';
import { invalidateResources } from '../api/queryClient';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

/** An empty filter matches every notification. */
interface ReadFilter {
  notificationId?: string;
  jobId?: string;
}

export function useNotifications(): PagedQuery<Notification> {
  return usePagedQuery({
    queryKey: ['notifications', 'list'],
    fetchPage: (api, cursor) => api.GET('/notifications', { params: { query: { cursor } } }),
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
