import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { spacing, type ColorName } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import type { Conversation } from '../../lib/api/models';
import { useDisplayName } from '../../lib/hooks/useDisplayName';
import { useFormat } from '../../lib/hooks/useFormat';
import { useJobText } from '../../lib/hooks/useJobText';
import { useMessageText } from '../../lib/hooks/useMessageText';
import { useUnsentEntries } from '../../lib/hooks/useOutbox';
import { useTimestampText } from '../../lib/hooks/useTimestampText';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { CountBadge } from '../ui/CountBadge';

interface ConversationRowProps {
  conversation: Conversation;
}

function usePreview(conversation: Conversation): { text: string; color: ColorName } {
  const { t } = useTranslation();
  const getMessageText = useMessageText();
  const entries = useUnsentEntries(conversation.id);

  // A failed message takes precedence, because it is not sent until the user acts.
  const unsentEntry = entries.find((entry) => entry.status === 'failed') ?? entries.at(-1);
  if (unsentEntry) {
    const { status, message } = unsentEntry;
    return {
      text: t(`messages.preview.${status}`, { text: getMessageText(message) }),
      color: status === 'failed' ? 'danger' : 'textMuted',
    };
  }
  if (conversation.lastMessageSenderId === null) {
    return { text: t('messages.empty.title'), color: 'textMuted' };
  }
  const text = getMessageText({
    body: conversation.lastMessagePreview,
    quickReplyKey: conversation.lastMessageQuickReplyKey,
    isRemoved: conversation.lastMessagePreview === '',
  });
  const isOwnMessage = conversation.lastMessageSenderId !== conversation.otherUser.id;
  return {
    text: isOwnMessage ? t('messages.preview.own', { text }) : text,
    color: conversation.unreadCount > 0 ? 'text' : 'textMuted',
  };
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
}: ConversationRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { getTitle } = useJobText();
  const getDisplayName = useDisplayName();
  const preview = usePreview(conversation);
  const time = useTimestampText(conversation.lastMessageAt);

  const { id, job, otherUser, unreadCount } = conversation;
  const isUnread = unreadCount > 0;
  const name = getDisplayName(otherUser);
  const jobDate = formatDate(job.date, 'monthDay');
  const labelParts = [name, getTitle(job), jobDate, preview.text, time];
  if (isUnread) labelParts.push(t('messages.unreadCount', { count: unreadCount }));

  return (
    <Pressable
      role="button"
      aria-label={labelParts.join(', ')}
      onPress={() => navigation.navigate('Chat', { conversationId: id })}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Avatar name={name} photoUrl={otherUser.photoUrl} size={54} />
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText variant="heading" numberOfLines={1} style={styles.fill}>
            {name}
          </AppText>
          <AppText
            variant={isUnread ? 'captionStrong' : 'caption'}
            color={isUnread ? 'primary' : 'textMuted'}
          >
            {time}
          </AppText>
        </View>
        <View style={styles.job}>
          <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.jobTitle}>
            {getTitle(job)}
          </AppText>
          <AppText variant="caption" color="textMuted" style={styles.jobDate}>
            {`· ${jobDate}`}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            variant={isUnread ? 'label' : 'small'}
            color={preview.color}
            numberOfLines={1}
            style={styles.fill}
          >
            {preview.text}
          </AppText>
          <CountBadge count={unreadCount} tone="primary" />
        </View>
      </View>
    </Pressable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  text: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  job: { flexDirection: 'row', gap: spacing.xs },
  jobTitle: { flexShrink: 1 },
  jobDate: { flexShrink: 0 },
}));
