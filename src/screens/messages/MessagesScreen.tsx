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
import type { Conversation } from '../../lib/api/models';
import { useConversations, type ConversationFilter } from '../../lib/hooks/useConversations';
import { useOutboxEntries } from '../../lib/hooks/useOutbox';
import { flattenPages } from '../../lib/utils/pagination';

const FILTERS: ConversationFilter[] = ['all', 'unread'];

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ConversationFilter>('all');
  const conversations = useConversations(filter);
  const outboxEntries = useOutboxEntries();

  function renderRow({ item }: ListRenderItemInfo<Conversation>): ReactElement {
    const unsentEntry = outboxEntries.find((entry) => entry.message.conversationId === item.id);
    return <ConversationRow conversation={item} unsentEntry={unsentEntry} />;
  }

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
        isFullBleed
        query={conversations}
        items={flattenPages(conversations.data)}
        renderItem={renderRow}
        keyExtractor={(conversation) => conversation.id}
        skeleton={<SkeletonList variant="row" count={6} />}
        empty={<InboxEmptyState filter={filter} onShowAll={() => setFilter('all')} />}
      />
    </Screen>
  );
}
