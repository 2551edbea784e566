import type { ReactElement, ReactNode } from 'react';
import { View, type Role, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { ScalePressable } from './ScalePressable';

interface CardProps {
  variant?: 'raised' | 'outlined' | 'tinted' | 'muted';
  /** Makes the card one button. Screen readers cannot reach a control nested inside it. */
  onPress?: () => void;
  role?: Role;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  variant = 'raised',
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];

  if (onPress) return <ScalePressable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  raised: { backgroundColor: colors.surface, boxShadow: shadows.card },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  tinted: { backgroundColor: colors.primaryTint },
  muted: { backgroundColor: colors.background },
}));
