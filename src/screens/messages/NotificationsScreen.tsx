import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NotificationListHeader } from '../../components/notifications/NotificationListHeader';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { PushPermissionBanner } from '../../components/notifications/PushPermissionBanner';
import { QueryList } from '../../components/query/QueryList';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { StackHeader } from '../../components/ui/StackHeader';
import { spacing } from '../../constants/theme';
import type { Notification } from '../../lib/api/models';
import { useMe } from '../../lib/hooks/useAccount';
import { useNotifications } from '../../lib/hooks/useNotifications';
import type { RootScreenProps } from '../../navigation/types';

function renderRow({ item }: ListRenderItemInfo<Notification>): ReactElement {
  return <NotificationRow notification={item} />;
}

export function NotificationsScreen({
  navigation,
}: RootScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation();
  const { activeRole } = useMe();
  const notifications = useNotifications();

  const emptyAction =
    activeRole === 'worker'
      ? { label: t('jobs.empty.openAlerts'), onPress: () => navigation.navigate('JobAlerts') }
      : {
          label: t('messages.empty.postJob'),
          onPress: () => navigation.popTo('Home', { screen: 'PostJob' }),
        };

  return (
    <Screen background="surface">
      <StackHeader
        title={t('notifications.title')}
        right={
          <IconButton
            icon="settings-outline"
            label={t('notifications.settings')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        }
      />
      <PushPermissionBanner style={styles.banner} />
      <QueryList
        isFullBleed
        query={notifications}
        items={notifications.data ?? []}
        renderItem={renderRow}
        keyExtractor={(notification) => notification.id}
        ListHeaderComponent={<NotificationListHeader />}
        skeleton={<SkeletonList variant="row" count={6} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
          >
            <Button variant="tinted" {...emptyAction} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.sm, marginBottom: spacing.xs },
});
