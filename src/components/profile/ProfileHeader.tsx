import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing, typography } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import type { UserSummary } from '../../lib/api/models';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';

/** How far the tint extends above the header, to fill the overscroll area on iOS. */
const TINT_OVERSCROLL = 600;
/** How far the tint extends below the header, behind the first card. */
const TINT_OVERLAP = 44;
const AVATAR_SIZE = 88;
const RING_WIDTH = spacing.xs;

/** The distance from the top of the header to the end of the name's first line. */
export const NAME_END_OFFSET =
  AVATAR_SIZE + 2 * RING_WIDTH + spacing.xs + typography.title.lineHeight;

interface ProfileHeaderProps {
  user: Pick<UserSummary, 'displayName' | 'photoUrl'>;
  /** The lines under the name. */
  children: ReactNode;
}

export function ProfileHeader({ user, children }: ProfileHeaderProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <View style={styles.tint} />
      <View style={styles.avatarRing}>
        <Avatar name={user.displayName} photoUrl={user.photoUrl} size={AVATAR_SIZE} />
      </View>
      <AppText role="heading" variant="title" align="center" style={styles.name}>
        {user.displayName}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { alignItems: 'center', gap: spacing.xxs, paddingBottom: spacing.xs },
  tint: {
    position: 'absolute',
    top: -TINT_OVERSCROLL,
    bottom: -TINT_OVERLAP,
    left: -spacing.lg,
    right: -spacing.lg,
    backgroundColor: colors.primaryTint,
  },
  avatarRing: {
    padding: RING_WIDTH,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  name: { alignSelf: 'stretch' },
}));
