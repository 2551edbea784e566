import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing, type Tone } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import type { Notification } from '../../lib/api/models';
import { useFormat } from '../../lib/hooks/useFormat';
import { useJobText } from '../../lib/hooks/useJobText';
import { useNotificationText } from '../../lib/hooks/useNotificationText';
import { useOpenNotification } from '../../lib/hooks/useOpenNotification';
import { toClockTime } from '../../lib/utils/calendarDate';
import { getTargetScreen } from '../../lib/utils/notificationTarget';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';

const ICONS: Record<Notification['kind'], { icon: IconName; tone: Tone }> = {
  application_received: { icon: 'person-add', tone: 'primary' },
  application_withdrawn: { icon: 'person-remove', tone: 'neutral' },
  application_hired: { icon: 'checkmark-circle', tone: 'success' },
  application_declined: { icon: 'remove-circle', tone: 'neutral' },
  hire_undone: { icon: 'person-remove', tone: 'danger' },
  hire_withdrawn: { icon: 'person-remove', tone: 'danger' },
  hire_confirmed: { icon: 'thumbs-up', tone: 'success' },
  job_cancelled: { icon: 'close-circle', tone: 'danger' },
  job_changed: { icon: 'create', tone: 'warning' },
  job_expired: { icon: 'hourglass', tone: 'neutral' },
  rating_requested: { icon: 'star', tone: 'warning' },
  invitation_received: { icon: 'mail', tone: 'primary' },
  confirmation_requested: { icon: 'alarm', tone: 'warning' },
  job_alert: { icon: 'briefcase', tone: 'primary' },
};

interface NotificationRowProps {
  notification: Notification;
}

export const NotificationRow = memo(function NotificationRow({
  notification,
}: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const jobText = useJobText();
  const { formatTime } = useFormat();
  const getNotificationText = useNotificationText();
  const openNotification = useOpenNotification();

  const { id, kind, job, createdAt, readAt } = notification;
  const isUnread = readAt === null;
  const { title } = getNotificationText(kind, notification);
  const time = formatTime(toClockTime(new Date(createdAt)));
  const labelParts = [title, jobText.getTitle(job), jobText.formatSummary(job), time];

  return (
    <Card
      aria-label={(isUnread ? [t('notifications.unread'), ...labelParts] : labelParts).join(', ')}
      onPress={() =>
        openNotification({ screen: getTargetScreen(kind), resourceId: job.id, notificationId: id })
      }
      style={styles.row}
    >
      <IconCircle size={44} {...ICONS[kind]} />
      <View style={styles.text}>
        <View style={styles.header}>
          <AppText variant={isUnread ? 'button' : 'body'} style={styles.title}>
            {title}
          </AppText>
          <AppText
            variant={isUnread ? 'captionStrong' : 'caption'}
            color={isUnread ? 'primary' : 'textMuted'}
          >
            {time}
          </AppText>
        </View>
        <AppText variant="small" color={isUnread ? 'text' : 'textMuted'} numberOfLines={2}>
          {jobText.getTitle(job)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {jobText.formatSummary(job)}
        </AppText>
      </View>
      {isUnread && <View style={styles.unreadDot} />}
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  text: { flex: 1, gap: spacing.xxs },
  header: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
  unreadDot: {
    position: 'absolute',
    top: spacing.lg - spacing.xxs,
    left: spacing.lg - spacing.xxs,
    width: spacing.lg,
    height: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
