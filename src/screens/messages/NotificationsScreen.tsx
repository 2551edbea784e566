import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationListHeader } from '../../components/notifications/NotificationListHeader';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { QueryList } from '../../components/query/QueryList';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { StackHeader } from '../../components/ui/StackHeader';
import { useMe } from '../../lib/hooks/useAccount';
import { useFormatDayHeading } from '../../lib/hooks/useFormatTimestamp';
import { useNotifications } from '../../lib/hooks/useNotifications';
import { buildNotificationRows, type NotificationListRow } from '../../lib/utils/notificationRows';
import { flattenPages } from '../../lib/utils/pagination';
import type { RootScreenProps } from '../../navigation/types';

export function NotificationsScreen({
  navigation,
}: RootScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation();
  const { activeRole } = useMe();
  const notifications = useNotifications();
  const formatDayHeading = useFormatDayHeading();

  const emptyAction =
    activeRole === 'worker'
      ? { label: t('jobs.empty.openAlerts'), onPress: () => navigation.navigate('JobAlerts') }
      : {
          label: t('messages.empty.postJob'),
          onPress: () => navigation.popTo('Home', { screen: 'PostJob' }),
        };

  function renderRow({ item: row }: ListRenderItemInfo<NotificationListRow>): ReactElement {
    if (row.type === 'day') return <SectionHeader title={formatDayHeading(row.id)} />;
    return <NotificationRow notification={row.notification} />;
  }

  return (
    <Screen>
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
      <QueryList
        query={notifications}
        items={buildNotificationRows(flattenPages(notifications.data))}
        renderItem={renderRow}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.type}
        ListHeaderComponent={<NotificationListHeader />}
        skeleton={<SkeletonList count={5} />}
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
