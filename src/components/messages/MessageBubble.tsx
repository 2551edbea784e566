import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, type ColorPair } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { MessageStatus, ThreadRow } from '../../lib/chat/threadRows';
import { useMessageText } from '../../lib/hooks/useMessageText';
import { AppText } from '../ui/AppText';
import { DaySeparator } from './DaySeparator';
import { FailedMessageLine } from './FailedMessageLine';
import { MessageStatusLine } from './MessageStatusLine';

const TAIL_RADIUS = 6;

const BUBBLE_COLORS: Record<MessageStatus | 'removed', ColorPair> = {
  received: { foreground: 'text', background: 'surfaceMuted' },
  pending: { foreground: 'text', background: 'primaryTint' },
  failed: { foreground: 'text', background: 'dangerTint' },
  sent: { foreground: 'onBrand', background: 'brand' },
  read: { foreground: 'onBrand', background: 'brand' },
  removed: { foreground: 'textMuted', background: 'background' },
};

interface MessageBubbleProps extends ThreadRow {
  isReadOnly: boolean;
  onOpenMenu: (row: ThreadRow) => void;
}

export const MessageBubble = memo(function MessageBubble({
  isReadOnly,
  onOpenMenu,
  ...row
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getMessageText = useMessageText();

  const { status, isRemoved, separatorDate, isLastInGroup } = row;
  const isReceived = status === 'received';
  const text = getMessageText(row);
  const { foreground, background } = BUBBLE_COLORS[isRemoved ? 'removed' : status];
  const menuProps = !isRemoved && {
    onLongPress: () => onOpenMenu(row),
    accessibilityActions: [{ name: 'longpress', label: t('messages.actions.title') }],
    onAccessibilityAction: () => onOpenMenu(row),
  };

  return (
    <View
      style={[
        styles.row,
        isReceived ? styles.receivedRow : styles.ownRow,
        isLastInGroup && styles.groupEnd,
      ]}
    >
      {separatorDate !== null && <DaySeparator date={separatorDate} />}
      <Pressable
        {...menuProps}
        aria-label={isReceived ? text : t('messages.preview.own', { text })}
        style={({ pressed }) => [
          styles.bubble,
          isReceived ? styles.receivedBubble : styles.ownBubble,
          { backgroundColor: colors[background] },
          pressed && !isRemoved && styles.pressed,
        ]}
      >
        <AppText color={foreground}>{text}</AppText>
      </Pressable>
      {status === 'failed' ? (
        <FailedMessageLine
          clientId={row.clientId}
          canRetry={!isReadOnly}
          onOpenMenu={() => onOpenMenu(row)}
        />
      ) : (
        isLastInGroup && <MessageStatusLine status={status} createdAt={row.createdAt} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingVertical: spacing.xxs },
  groupEnd: { paddingBottom: spacing.sm },
  receivedRow: { alignItems: 'flex-start' },
  ownRow: { alignItems: 'flex-end' },
  bubble: {
    justifyContent: 'center',
    maxWidth: '80%',
    minHeight: sizes.compactControl,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.card,
  },
  receivedBubble: { borderBottomLeftRadius: TAIL_RADIUS },
  ownBubble: { borderBottomRightRadius: TAIL_RADIUS },
  pressed: { opacity: 0.7 },
});
