import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../context/ApiContext';
import { unwrapData } from '../api/client';
import { UNREAD_COUNTS_KEY } from '../api/conversationCache';

interface UnreadCounts {
  unreadMessageCount: number;
  unreadNotificationCount: number;
}

export function useUnreadCounts(): UnreadCounts {
  const api = useApi();
  const { data } = useQuery({
    queryKey: UNREAD_COUNTS_KEY,
    queryFn: () => unwrapData(api.GET('/me/unread-counts')),
    meta: { isPersisted: true },
  });
  return {
    unreadMessageCount: data?.messageCount ?? 0,
    unreadNotificationCount: data?.notificationCount ?? 0,
  };
}
