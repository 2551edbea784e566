import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { Notification } from '../../lib/api/models';
import { useDisplayName } from '../../lib/hooks/useDisplayName';
import { CategoryIcon } from '../categories/CategoryIcon';
import { Avatar } from '../ui/Avatar';
import { Circle } from '../ui/Circle';
import { Icon, type IconName } from '../ui/Icon';

const AVATAR_SIZE = 48;
const BADGE_SIZE = 20;
const BADGE_RING_SIZE = 24;

const BADGES: Record<Notification['kind'], { icon: IconName; color: ColorName }> = {
  application_received: { icon: 'hand-right', color: 'primary' },
  application_withdrawn: { icon: 'arrow-undo', color: 'textMuted' },
  application_hired: { icon: 'checkmark-sharp', color: 'success' },
  application_declined: { icon: 'remove-sharp', color: 'textMuted' },
  hire_undone: { icon: 'close-sharp', color: 'danger' },
  hire_withdrawn: { icon: 'arrow-undo', color: 'danger' },
  hire_confirmed: { icon: 'thumbs-up', color: 'success' },
  job_cancelled: { icon: 'close-sharp', color: 'danger' },
  job_changed: { icon: 'create', color: 'warning' },
  job_expired: { icon: 'hourglass', color: 'textMuted' },
  rating_requested: { icon: 'star', color: 'warning' },
  invitation_received: { icon: 'mail', color: 'primary' },
  confirmation_requested: { icon: 'alarm', color: 'warning' },
  job_alert: { icon: 'location', color: 'primary' },
};

/** Shows who or what a notification is about, with a badge for its kind. */
export function NotificationAvatar({ notification }: { notification: Notification }): ReactElement {
  const { colors } = useTheme();
  const getDisplayName = useDisplayName();
  const { kind, actor, job } = notification;

  return (
    <View>
      {actor && kind !== 'job_alert' ? (
        <Avatar name={getDisplayName(actor)} photoUrl={actor.photoUrl} size={AVATAR_SIZE} />
      ) : (
        <CategoryIcon category={job.category} size={AVATAR_SIZE} />
      )}
      {/* A newer server can send a kind that this version of the app does not have. */}
      {kind in BADGES && (
        <View style={styles.badge}>
          <Circle size={BADGE_RING_SIZE} backgroundColor={colors.surface}>
            <Circle size={BADGE_SIZE} backgroundColor={colors[BADGES[kind].color]}>
              <Icon name={BADGES[kind].icon} size={12} color="surface" />
            </Circle>
          </Circle>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', right: -spacing.xs, bottom: -spacing.sm },
});
