import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import type { UserSummary } from '../../lib/api/models';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';

/** How far the tint extends above the header, to fill the overscroll area on iOS. */
const TINT_OVERSCROLL = 600;
/** How far the tint extends below the header, behind the first card. */
const TINT_OVERLAP = 44;

interface ProfileHeaderProps {
  user: Pick<UserSummary, 'displayName' | 'photoUrl'>;
  /** The line under the name. */
  children: ReactNode;
}

export function ProfileHeader({ user, children }: ProfileHeaderProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <View style={styles.tint} />
      <View style={styles.avatarRing}>
        <Avatar name={user.displayName} photoUrl={user.photoUrl} size={88} />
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
    padding: spacing.xs,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  name: { alignSelf: 'stretch' },
}));
