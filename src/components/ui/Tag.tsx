import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, type Tone } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** A glyph from outside Ionicons, in place of `icon`. */
  leading?: ReactNode;
}

export function Tag({ label, tone = 'primary', icon, leading }: TagProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View style={styles.container}>
      <View style={[styles.tag, { backgroundColor: colors[background] }]}>
        {leading}
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <AppText variant="captionStrong" color={foreground} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the tag at its content's size in both a row and a column.
  container: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
