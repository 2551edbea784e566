import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useChatClient } from '../../context/ChatContext';
import { useAnnouncement } from '../../lib/hooks/useAnnouncement';
import { AppText } from '../ui/AppText';
import { TextLink } from '../ui/TextLink';

interface FailedMessageLineProps {
  clientId: string;
  /** When false, the line links to the menu, where the message can be copied or deleted. */
  canRetry: boolean;
  onOpenMenu: () => void;
}

export function FailedMessageLine({
  clientId,
  canRetry,
  onOpenMenu,
}: FailedMessageLineProps): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useChatClient();
  useAnnouncement(t('messages.status.failed'));

  return (
    <View style={styles.line}>
      <AppText role="alert" variant="label" color="danger">
        {`${t('messages.status.failed')} ·`}
      </AppText>
      {canRetry ? (
        <TextLink
          icon="refresh"
          color="danger"
          label={t('common.retry')}
          onPress={() => outbox.retryEntry(clientId)}
        />
      ) : (
        <TextLink label={t('messages.actions.open')} onPress={onOpenMenu} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xxs },
});
