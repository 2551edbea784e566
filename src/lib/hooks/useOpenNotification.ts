import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { NotificationTarget } from '../utils/notificationTarget';
import { useMarkNotificationsRead } from './useNotifications';

/** Returns a function that marks a notification as read and opens its screen. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const navigation = useNavigation();
  const { notifications } = useServices();
  const { mutate: markRead } = useMarkNotificationsRead();

  return useCallback(
    ({ screen, resourceId, notificationId }) => {
      if (notificationId !== undefined) {
        markRead({ notificationId });
        void notifications.dismissNotification(notificationId);
      }
      if (screen === 'Chat') navigation.navigate(screen, { conversationId: resourceId });
      else navigation.navigate(screen, { jobId: resourceId });
    },
    [navigation, notifications, markRead],
  );
}
