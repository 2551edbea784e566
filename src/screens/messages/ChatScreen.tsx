import type { ReactElement } from 'react';

import { ChatBody } from '../../components/messages/ChatBody';
import { ChatHeader } from '../../components/messages/ChatHeader';
import { JobStrip } from '../../components/messages/JobStrip';
import { ThreadSkeleton } from '../../components/messages/ThreadSkeleton';
import { ErrorState } from '../../components/ui/ErrorState';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { useMe } from '../../lib/hooks/useAccount';
import { useConversation } from '../../lib/hooks/useConversations';
import { useErrorMessage } from '../../lib/hooks/useErrorMessage';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import type { RootScreenProps } from '../../navigation/types';

export function ChatScreen({ route }: RootScreenProps<'Chat'>): ReactElement {
  const { conversationId } = route.params;
  const me = useMe();
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();
  const { data: conversation, error, refetch } = useConversation(conversationId);

  function renderBody(): ReactElement {
    if (conversation) {
      const senderRole = conversation.workerId === me.id ? 'worker' : 'employer';
      return (
        <ChatBody
          conversationId={conversationId}
          senderRole={senderRole}
          isReadOnly={conversation.isReadOnly}
        />
      );
    }
    // A message can be queued offline even in a conversation that this device has never loaded.
    if (isOffline) return <ChatBody conversationId={conversationId} senderRole={me.activeRole} />;
    if (!error) return <ThreadSkeleton />;
    return <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />;
  }

  return (
    <Screen background="surface">
      {conversation ? <ChatHeader user={conversation.otherUser} /> : <StackHeader />}
      {conversation && <JobStrip conversation={conversation} />}
      {renderBody()}
    </Screen>
  );
}
