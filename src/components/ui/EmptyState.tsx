import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, tones, type Tone } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useIsShortWindow } from '../../lib/hooks/useIsShortWindow';
import { AppText } from './AppText';
import { Circle } from './Circle';
import { Icon, type IconName } from './Icon';
import { SunupMark } from './SunupMark';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Defaults to the Sunup mark. */
  icon?: IconName;
  tone?: Tone;
  /** The buttons that resolve the state. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  tone = 'primary',
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const isShortWindow = useIsShortWindow();
  const circleSize = isShortWindow ? 88 : 140;
  const { foreground, background } = tones[tone];

  return (
    <View style={styles.container}>
      <Circle size={circleSize} backgroundColor={colors[background]}>
        {icon ? (
          <Icon name={icon} size={circleSize * 0.42} color={foreground} />
        ) : (
          <SunupMark width={circleSize * 0.6} />
        )}
      </Circle>
      <View style={styles.text}>
        <AppText role="heading" variant={isShortWindow ? 'heading' : 'title'} align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textMuted" align="center" style={styles.message}>
            {message}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  text: { gap: spacing.sm, width: '100%', maxWidth: 320 },
  message: { alignSelf: 'center', maxWidth: 280 },
  actions: { gap: spacing.md, width: '100%', maxWidth: 310 },
});
