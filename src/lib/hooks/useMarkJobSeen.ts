import { useEffect } from 'react';

import { useIsScreenVisible } from './useIsScreenVisible';
import { useMarkNotificationsRead } from './useNotifications';
import { useUnreadCounts } from './useUnreadCounts';

/** Marks a job's notifications as read while its screen is visible, which cancels their emails. */
export function useMarkJobSeen(jobId: string): void {
  const isVisible = useIsScreenVisible();
  const { unreadNotificationCount } = useUnreadCounts();
  const { mutate: markRead } = useMarkNotificationsRead();

  useEffect(() => {
    if (isVisible && unreadNotificationCount > 0) markRead({ jobId });
  }, [isVisible, unreadNotificationCount, jobId, markRead]);
}
