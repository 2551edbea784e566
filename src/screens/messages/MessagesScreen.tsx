import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversationRow } from '../../components/messages/ConversationRow';
import { InboxEmptyState } from '../../components/messages/InboxEmptyState';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { QueryList } from '../../components/query/QueryList';
import { Chip } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { Screen } from '../../components/ui/Screen';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { TabHeader } from '../../components/ui/TabHeader';
import type { ConversationFilter } from '../../lib/api/conversationCache';
import type { Conversation } from '../../lib/api/models';
import { useConversations } from '../../lib/hooks/useConversations';

const FILTERS: ConversationFilter[] = ['all', 'unread'];

function renderRow({ item }: ListRenderItemInfo<Conversation>): ReactElement {
  return <ConversationRow conversation={item} />;
}

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ConversationFilter>('all');
  const conversations = useConversations(filter);

  return (
    <Screen background="surface">
      <TabHeader title={t('messages.title')} right={<NotificationBell />} />
      <ChipRow>
        {FILTERS.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={t(`messages.filters.${value}`)}
            isSelected={value === filter}
            onPress={() => setFilter(value)}
          />
        ))}
      </ChipRow>
      <QueryList
        key={filter}
        isFullBleed
        query={conversations}
        items={conversations.data ?? []}
        renderItem={renderRow}
        keyExtractor={(conversation) => conversation.id}
        skeleton={<SkeletonList variant="row" count={6} />}
        empty={<InboxEmptyState filter={filter} onShowAll={() => setFilter('all')} />}
      />
    </Screen>
  );
}
