import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import { useMarkNotificationsRead } from '../../lib/hooks/useNotifications';
import { useUnreadCounts } from '../../lib/hooks/useUnreadCounts';
import { showErrorToast } from '../../lib/toast';
import { Tag } from '../ui/Tag';
import { TextLink } from '../ui/TextLink';
import { PushPermissionBanner } from './PushPermissionBanner';

export function NotificationListHeader(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();
  const { unreadNotificationCount: count } = useUnreadCounts();
  const { mutate: markRead, isPending } = useMarkNotificationsRead();

  function markAllRead(): void {
    markRead({}, { onError: (error) => showErrorToast(getErrorMessage(error)) });
  }

  return (
    <>
      <PushPermissionBanner style={styles.banner} />
      {count > 0 && (
        <View style={styles.row}>
          <Tag label={t('notifications.unreadCount', { count })} />
          <TextLink
            label={t('notifications.markAllRead')}
            isDisabled={isOffline || isPending}
            onPress={markAllRead}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
