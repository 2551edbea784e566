import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { spacing } from '../../constants/theme';
import type { QuickReplyKey } from '../../lib/api/models';
import { useBottomOffset } from '../../lib/hooks/useBottomInset';
import { Banner } from '../ui/Banner';
import { Composer } from './Composer';
import { Thread } from './Thread';

interface ChatBodyProps {
  conversationId: string;
  quickReplyKeys?: QuickReplyKey[];
  isReadOnly?: boolean;
}

export const ChatBody = memo(function ChatBody({
  conversationId,
  quickReplyKeys = [],
  isReadOnly = false,
}: ChatBodyProps): ReactElement {
  const { t } = useTranslation();
  const bottomOffset = useBottomOffset();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so that part of the padding goes behind it.
      keyboardVerticalOffset={spacing.sm - bottomOffset}
      style={styles.body}
    >
      <Thread conversationId={conversationId} isReadOnly={isReadOnly} />
      <View style={{ paddingBottom: bottomOffset }}>
        {isReadOnly ? (
          <Banner
            tone="neutral"
            icon="lock-closed-outline"
            message={t('messages.readOnly')}
            style={styles.banner}
          />
        ) : (
          <Composer conversationId={conversationId} quickReplyKeys={quickReplyKeys} />
        )}
      </View>
    </KeyboardAvoidingView>
  );
});

const styles = StyleSheet.create({
  body: { flex: 1 },
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});
