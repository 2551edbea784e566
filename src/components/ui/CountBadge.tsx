import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Badge } from 'react-native-paper';

import { fontFamilies } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { fixedSizeTextProps } from './AppText';

const MAX_DISPLAYED_COUNT = 99;
const BADGE_SIZE = 20;

interface CountBadgeProps {
  count: number;
  tone?: 'danger' | 'primary';
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({
  count,
  tone = 'danger',
  style,
}: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;

  return (
    <View style={style}>
      <Badge {...fixedSizeTextProps} size={BADGE_SIZE} style={[styles.badge, styles[tone]]}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Badge>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Paper's own line height is divided by the font scale, even for text that does not scale.
  badge: {
    fontFamily: fontFamilies.bold,
    fontSize: 11,
    lineHeight: BADGE_SIZE,
    paddingHorizontal: 5,
  },
  danger: { color: colors.onDanger, backgroundColor: colors.danger },
  primary: { color: colors.onPrimary, backgroundColor: colors.primary },
}));
