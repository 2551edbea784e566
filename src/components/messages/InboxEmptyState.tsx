import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConversationFilter } from '../../lib/api/conversationCache';
import { useMe } from '../../lib/hooks/useAccount';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface InboxEmptyStateProps {
  filter: ConversationFilter;
  onShowAll: () => void;
}

export function InboxEmptyState({ filter, onShowAll }: InboxEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activeRole } = useMe();
  const isWorker = activeRole === 'worker';

  if (filter === 'unread') {
    return (
      <EmptyState icon="checkmark-done" title={t('messages.empty.unreadTitle')}>
        <Button variant="tinted" label={t('messages.empty.showAll')} onPress={onShowAll} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('messages.empty.title')}
      message={t(`messages.empty.${activeRole}`)}
    >
      <Button
        label={isWorker ? t('messages.empty.findJobs') : t('messages.empty.postJob')}
        onPress={() => navigation.navigate('Home', { screen: isWorker ? 'Jobs' : 'PostJob' })}
      />
    </EmptyState>
  );
}
