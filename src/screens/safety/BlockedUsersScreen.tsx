import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '../../components/query/QueryList';
import { BlockedUserCard } from '../../components/safety/BlockedUserCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { StackHeader } from '../../components/ui/StackHeader';
import { useBlockedUsers } from '../../lib/hooks/useBlocks';

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  const blockedUsersQuery = useBlockedUsers();

  return (
    <Screen>
      <StackHeader title={t('safety.blocked.title')} />
      <QueryList
        query={blockedUsersQuery}
        items={blockedUsersQuery.data ?? []}
        keyExtractor={(user) => user.id}
        // The key stops a recycled cell from inheriting another user's pending mutation.
        renderItem={({ item }) => <BlockedUserCard key={item.id} user={item} />}
        skeleton={<SkeletonList variant="row" />}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('safety.blocked.emptyTitle')}
            message={t('safety.blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
