import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import type { Notification } from '../../lib/api/models';
import { useJobText } from '../../lib/hooks/useJobText';
import { useNotificationText } from '../../lib/hooks/useNotificationText';
import { useOpenNotification } from '../../lib/hooks/useOpenNotification';
import { useAgeText, useTimestampText } from '../../lib/hooks/useTimestampText';
import { getTargetScreen } from '../../lib/utils/notificationTarget';
import { AppText } from '../ui/AppText';
import { NotificationAvatar } from './NotificationAvatar';

const UNREAD_DOT_SIZE = 10;

interface NotificationRowProps {
  notification: Notification;
}

export const NotificationRow = memo(function NotificationRow({
  notification,
}: NotificationRowProps): ReactElement {
  const { id, kind, job, createdAt, readAt } = notification;
  const { t } = useTranslation();
  const styles = useStyles();
  const jobText = useJobText();
  const getNotificationText = useNotificationText();
  const openNotification = useOpenNotification();
  const age = useAgeText(createdAt);
  // A screen reader would pronounce the age "5m" as five metres.
  const spokenTime = useTimestampText(createdAt);

  const isUnread = readAt === null;
  const { title } = getNotificationText(kind, notification);
  const labelParts = [title, jobText.getTitle(job), jobText.formatSummary(job), spokenTime];
  if (isUnread) labelParts.unshift(t('notifications.unread'));

  return (
    <Pressable
      role="button"
      aria-label={labelParts.join(', ')}
      onPress={() =>
        openNotification({ screen: getTargetScreen(kind), resourceId: job.id, notificationId: id })
      }
      style={({ pressed }) => [styles.row, isUnread && styles.unread, pressed && styles.pressed]}
    >
      <NotificationAvatar notification={notification} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant={isUnread ? 'bodyStrong' : 'body'} style={styles.fill}>
            {title}
          </AppText>
          <AppText
            variant={isUnread ? 'captionStrong' : 'caption'}
            color={isUnread ? 'primary' : 'textMuted'}
          >
            {age}
          </AppText>
        </View>
        <View style={styles.jobLine}>
          <AppText
            variant="small"
            color={isUnread ? 'text' : 'textMuted'}
            numberOfLines={1}
            style={styles.fill}
          >
            {jobText.getTitle(job)}
          </AppText>
          {isUnread && <View style={styles.unreadDot} />}
        </View>
        <View style={styles.termsLine}>
          <AppText variant="caption" color="textMuted">
            {jobText.formatSchedule(job)}
          </AppText>
          <AppText variant="captionStrong" color="textMuted">
            {jobText.formatPay(job)}
          </AppText>
        </View>
      </View>
    </Pressable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  unread: { backgroundColor: colors.primaryTint, borderBottomColor: colors.surface },
  pressed: { backgroundColor: colors.surfaceMuted },
  text: { flex: 1, gap: spacing.xxs },
  fill: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  jobLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  termsLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  unreadDot: {
    width: UNREAD_DOT_SIZE,
    height: UNREAD_DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
