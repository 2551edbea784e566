import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing, typography, type ColorName } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

const TOUCH_PADDING = (sizes.compactControl - typography.label.lineHeight) / 2;

interface TextLinkProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  role?: 'button' | 'link';
  /** For a `color` that does not set the link apart from the text beside it. */
  isUnderlined?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
}

/** An inline action that is laid out as one line of text but has a full-height touch area. */
export function TextLink({
  label,
  onPress,
  icon,
  color = 'primary',
  role,
  isUnderlined = false,
  isDisabled = false,
  'aria-label': accessibleName = label,
}: TextLinkProps): ReactElement {
  const foreground = isDisabled ? 'textMuted' : color;

  return (
    <ScalePressable
      role={role}
      aria-label={accessibleName}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.link}
    >
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <AppText
        variant="label"
        color={foreground}
        style={[styles.label, isUnderlined && styles.underlined]}
      >
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: TOUCH_PADDING,
    marginVertical: -TOUCH_PADDING,
    paddingHorizontal: spacing.sm,
    marginHorizontal: -spacing.sm,
  },
  label: { flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' },
});
