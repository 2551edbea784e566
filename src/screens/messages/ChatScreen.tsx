import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ChatHeader } from '../../components/messages/ChatHeader';
import { Composer } from '../../components/messages/Composer';
import { JobStrip } from '../../components/messages/JobStrip';
import { Thread } from '../../components/messages/Thread';
import { Banner } from '../../components/ui/Banner';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { spacing } from '../../constants/theme';
import { useMe } from '../../lib/hooks/useAccount';
import { useBottomOffset } from '../../lib/hooks/useBottomInset';
import { useConversation } from '../../lib/hooks/useConversations';
import { useIsOffline } from '../../lib/hooks/useIsOffline';
import type { RootScreenProps } from '../../navigation/types';

export function ChatScreen({ route }: RootScreenProps<'Chat'>): ReactElement {
  const { t } = useTranslation();
  const { conversationId } = route.params;
  const me = useMe();
  const isOffline = useIsOffline();
  const bottomOffset = useBottomOffset();
  const { data: conversation } = useConversation(conversationId);

  function renderFooter(): ReactElement | null {
    if (!conversation) {
      // Offline, a message can be queued even in a conversation that this device never loaded.
      return isOffline ? (
        <Composer conversationId={conversationId} senderRole={me.activeRole} />
      ) : null;
    }
    if (conversation.isReadOnly) {
      return (
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          message={t('messages.readOnly')}
          style={styles.banner}
        />
      );
    }
    const senderRole = conversation.workerId === me.id ? 'worker' : 'employer';
    return <Composer conversationId={conversationId} senderRole={senderRole} />;
  }

  return (
    // A notification tap can change `conversationId` while this screen stays mounted.
    <Screen key={conversationId} background="surface">
      {conversation ? <ChatHeader user={conversation.otherUser} /> : <StackHeader />}
      {conversation && (
        <JobStrip job={conversation.job} displayStatus={conversation.displayStatus} />
      )}
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home indicator, so that part of the footer's padding goes behind it.
        keyboardVerticalOffset={spacing.sm - bottomOffset}
        style={styles.content}
      >
        <Thread conversationId={conversationId} />
        <View style={{ paddingBottom: bottomOffset }}>{renderFooter()}</View>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});
