import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useBottomOffset } from '../../lib/hooks/useBottomInset';
import { AppText } from './AppText';

interface ActionBarProps {
  /** One line above the buttons, such as the reason why they are disabled. */
  note?: string;
  children: ReactNode;
}

export function ActionBar({ note, children }: ActionBarProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomOffset();

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      {note !== undefined && (
        <AppText accessibilityLiveRegion="polite" variant="small" color="textMuted" align="center">
          {note}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
