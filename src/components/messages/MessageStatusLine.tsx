import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { MessageStatus } from '../../lib/chat/threadRows';
import { useFormat } from '../../lib/hooks/useFormat';
import { toClockTime } from '../../lib/utils/calendarDate';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface MessageStatusLineProps {
  status: Exclude<MessageStatus, 'failed'>;
  createdAt: string;
}

export function MessageStatusLine({ status, createdAt }: MessageStatusLineProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormat();

  function getCaption(): string {
    if (status === 'pending') return t('messages.status.pending');
    const time = formatTime(toClockTime(new Date(createdAt)));
    return status === 'received' ? time : `${time} · ${t(`messages.status.${status}`)}`;
  }

  return (
    <View style={styles.line}>
      {status === 'pending' && <Icon name="time-outline" size={14} color="textMuted" />}
      <AppText variant="caption" color="textMuted">
        {getCaption()}
      </AppText>
      {status === 'sent' && <Icon name="checkmark" size={15} color="textMuted" />}
      {status === 'read' && <Icon name="checkmark-done" size={15} color="primary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xxs },
});
