import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { useMarkNotificationsRead } from '../../lib/hooks/useNotifications';
import { useUnreadCounts } from '../../lib/hooks/useUnreadCounts';
import { showErrorToast } from '../../lib/toast';
import { SectionHeader } from '../ui/SectionHeader';
import { TextLink } from '../ui/TextLink';

/** Renders nothing once every notification is read. */
export function NotificationListHeader(): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();
  const { unreadNotificationCount: count } = useUnreadCounts();
  const { mutate: markRead, isPending } = useMarkNotificationsRead();

  function markAllRead(): void {
    markRead({}, { onError: (error) => showErrorToast(getErrorMessage(error)) });
  }

  if (count === 0) return null;

  return (
    <View style={styles.header}>
      <SectionHeader
        title={t('notifications.unreadCount', { count })}
        action={
          <TextLink
            label={t('notifications.markAllRead')}
            isDisabled={isOffline || isPending}
            onPress={markAllRead}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
