import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnreadCounts } from '../../lib/hooks/useUnreadCounts';
import { IconButton } from '../ui/IconButton';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unreadNotificationCount: count } = useUnreadCounts();

  return (
    <IconButton
      icon="notifications"
      variant="tinted"
      label={count === 0 ? t('notifications.title') : t('notifications.bellUnread', { count })}
      badgeCount={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
