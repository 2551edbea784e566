import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, tones } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface CompletedActionProps {
  label: string;
  tone: 'primary' | 'success';
}

/** Replaces a button whose action has succeeded. A disabled Button would read as unavailable. */
export function CompletedAction({ label, tone }: CompletedActionProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View
      accessible
      role="status"
      aria-label={label}
      style={[styles.box, { backgroundColor: colors[background] }]}
    >
      <Icon name={tone === 'success' ? 'checkmark-circle' : 'checkmark'} color={foreground} />
      <AppText variant="button" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
});
