import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, tones, type ColorPair } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

const VARIANT_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tinted: tones.primary,
  outline: { foreground: 'text', background: 'surface' },
  text: { foreground: 'primary', background: 'transparent' },
  danger: { foreground: 'onDanger', background: 'danger' },
  inverse: { foreground: 'onInverse', background: 'inverse' },
  onBrand: { foreground: 'brand', background: 'onBrand' },
  onBrandMuted: { foreground: 'onBrand', background: 'onBrandMuted' },
} satisfies Record<string, ColorPair>;

type ButtonVariant = keyof typeof VARIANT_COLORS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** A glyph from outside Ionicons, in place of `icon`. */
  leading?: ReactNode;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  leading,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = getButtonColors(variant, isDisabled);

  return (
    <ScalePressable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'outline' && styles.outline,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && leading}
      {!isLoading && icon && <Icon name={icon} size={isCompact ? 18 : 20} color={foreground} />}
      <AppText
        variant={isCompact ? 'compactButton' : 'button'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </ScalePressable>
  );
}

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ColorPair {
  if (!isDisabled) return VARIANT_COLORS[variant];
  return { foreground: 'textMuted', background: variant === 'text' ? 'transparent' : 'border' };
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.compactControl, paddingHorizontal: spacing.md },
  outline: { borderWidth: 1, borderColor: colors.border },
  label: { flexShrink: 1 },
}));
