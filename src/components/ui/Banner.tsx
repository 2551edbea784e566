import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, tones } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../lib/hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextLink } from './TextLink';

const DEFAULT_ICONS = {
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
  primary: 'information-circle-outline',
  neutral: 'information-circle-outline',
  success: 'checkmark-circle-outline',
} satisfies Record<string, IconName>;

type BannerTone = keyof typeof DEFAULT_ICONS;

interface BannerProps {
  message: string;
  tone?: BannerTone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone = 'warning',
  icon = DEFAULT_ICONS[tone],
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const isAlert = tone === 'warning' || tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} color={foreground} />
      <View style={styles.content}>
        <AppText
          role={isAlert ? 'alert' : undefined}
          variant="label"
          color={foreground}
          style={styles.message}
        >
          {message}
        </AppText>
        {action && (
          <TextLink label={action.label} color="text" isUnderlined onPress={action.onPress} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.compactControl,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  // The action wraps onto its own line when the message would be narrower than `flexBasis`.
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});
