import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { radii, sizes, spacing, tones, type ColorPair } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

const VARIANT_COLORS = {
  muted: { foreground: 'text', background: 'surfaceMuted' },
  tinted: tones.primary,
  surface: { foreground: 'text', background: 'surface' },
  outline: { foreground: 'text', background: 'surface' },
  primary: { foreground: 'onPrimary', background: 'primary' },
  onBrandMuted: { foreground: 'onBrand', background: 'onBrandMuted' },
  plain: { foreground: 'textMuted', background: 'transparent' },
} satisfies Record<string, ColorPair>;

const DISABLED_COLORS: ColorPair = { foreground: 'inputBorder', background: 'surfaceMuted' };

export type IconButtonVariant = keyof typeof VARIANT_COLORS;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. It must mention `badgeCount`, which screen readers skip. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  shape?: 'circle' | 'square';
  badgeCount?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'muted',
  shape = 'circle',
  badgeCount = 0,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];

  return (
    <ScalePressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[shape],
        variant === 'outline' && styles.outline,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon name={icon} size={variant === 'plain' ? 18 : 22} color={foreground} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.compactControl,
    height: sizes.compactControl,
  },
  circle: { borderRadius: radii.pill },
  square: { borderRadius: radii.control },
  outline: { borderWidth: 1, borderColor: colors.border },
  badge: { position: 'absolute', top: -spacing.xxs, right: -spacing.xs },
}));
