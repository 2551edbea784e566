import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii, type ColorName } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  color?: ColorName;
}

/** Static, unlike Paper's bar, which would animate from the previous row's value in a recycled list cell. */
export function ProgressBar({
  progress,
  label,
  color = 'primary',
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexGrow: 1,
    height: 6,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  fill: { height: '100%', borderRadius: radii.pill },
}));
