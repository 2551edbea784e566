import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { fontFamilies, radii, sizes, spacing, type ColorPair } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { AppText } from '../ui/AppText';

const VARIANT_COLORS = {
  pin: { foreground: 'text', background: 'surface' },
  cluster: { foreground: 'surface', background: 'text' },
  selected: { foreground: 'onPrimary', background: 'primary' },
} satisfies Record<string, ColorPair>;

interface MapPillProps {
  label: string;
  variant: keyof typeof VARIANT_COLORS;
  leading?: ReactNode;
}

export function MapPill({ label, variant, leading }: MapPillProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  // A shadow is invisible on the dark map and unsupported before Android 9, so a pin has a border.
  const pinBorderColor = isDark ? colors.inputBorder : colors.border;
  const borderColor = variant === 'pin' ? pinBorderColor : colors[background];

  return (
    <View collapsable={false} style={styles.bounds}>
      <View
        style={[
          styles.pill,
          variant === 'selected' && styles.selected,
          { backgroundColor: colors[background], borderColor },
        ]}
      >
        {leading}
        <AppText
          variant="label"
          color={foreground}
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  // Android clips a marker to its bounds. The padding holds the shadow and a touch area of 44.
  bounds: { padding: spacing.xs + spacing.xxs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 32,
    paddingHorizontal: spacing.sm + spacing.xxs,
    borderWidth: 1,
    borderRadius: radii.pill,
    boxShadow: shadows.marker,
  },
  // Android redraws a marker only when its size changes, so selection must change more than colour.
  selected: { minHeight: sizes.chip, paddingHorizontal: spacing.md + spacing.xxs },
  label: { fontFamily: fontFamilies.extraBold },
}));
