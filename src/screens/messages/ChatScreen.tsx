import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatBody } from '../../components/messages/ChatBody';
import { ChatHeader } from '../../components/messages/ChatHeader';
import { JobStrip } from '../../components/messages/JobStrip';
import { ErrorState } from '../../components/ui/ErrorState';
import { NotFoundScreen } from '../../components/ui/NotFoundScreen';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { hasErrorCode } from '../../lib/api/apiError';
import { getQuickReplyKeys } from '../../lib/chat/quickReplies';
import { useMe } from '../../lib/hooks/useAccount';
import { useConversation } from '../../lib/hooks/useConversations';
import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import type { RootScreenProps } from '../../navigation/types';

export function ChatScreen({ route }: RootScreenProps<'Chat'>): ReactElement {
  const { conversationId } = route.params;
  const { t } = useTranslation();
  const me = useMe();
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();
  const { data: conversation, error, refetch } = useConversation(conversationId);

  if (hasErrorCode(error, 'not_found')) {
    return <NotFoundScreen icon="chatbubbles-outline" title={t('messages.unavailable')} />;
  }
  // Offline, a message can be queued even in a conversation that this device has never loaded.
  if (!conversation && error && !isOffline) {
    return (
      <Screen background="surface">
        <ChatHeader user={undefined} />
        <ScrollContent>
          <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />
        </ScrollContent>
      </Screen>
    );
  }

  const viewerRole = conversation?.workerId === me.id ? 'worker' : 'employer';
  return (
    <Screen background="surface">
      <ChatHeader user={conversation?.otherUser} />
      {conversation && <JobStrip conversation={conversation} viewerRole={viewerRole} />}
      <ChatBody
        conversationId={conversationId}
        quickReplyKeys={conversation && getQuickReplyKeys(viewerRole, conversation.displayStatus)}
        isReadOnly={conversation?.isReadOnly}
      />
    </Screen>
  );
}
