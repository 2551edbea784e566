import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

const HIT_SLOP = (sizes.compactControl - sizes.chip) / 2;

export interface ChipProps {
  label: string;
  /** Without it the chip is static text. */
  onPress?: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  isDisabled?: boolean;
  isLabelHidden?: boolean;
  icon?: IconName;
  /** A glyph from outside Ionicons, in place of `icon`. */
  leading?: ReactNode;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  isDisabled = false,
  isLabelHidden = false,
  icon,
  leading,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const unselectedColor = isDisabled ? 'textMuted' : 'text';
  const foreground = isSelected ? 'onPrimary' : unselectedColor;
  const chipStyle = [styles.chip, isDisabled && styles.disabled, isSelected && styles.selected];
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} size={18} color={foreground} />}
      {!isLabelHidden && (
        <AppText variant="label" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      )}
    </>
  );

  if (!onPress) return <View style={chipStyle}>{content}</View>;

  return (
    <ScalePressable
      role={role}
      aria-label={label}
      aria-selected={role === 'button' ? isSelected : undefined}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      hitSlop={HIT_SLOP}
      onPress={() => onPress()}
      style={chipStyle}
    >
      {content}
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    minWidth: sizes.compactControl,
    maxWidth: '100%',
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  disabled: { backgroundColor: colors.surfaceMuted },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
