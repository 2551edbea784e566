import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useIsNarrowLayout } from '../../lib/hooks/useIsNarrowLayout';
import { AppText, MAX_HEADER_FONT_SCALE } from './AppText';

interface TabHeaderProps {
  title: string;
  subtitle?: ReactNode;
  right?: ReactNode;
}

export function TabHeader({ title, subtitle, right }: TabHeaderProps): ReactElement {
  const titleVariant = useIsNarrowLayout() ? 'title' : 'display';

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={titleVariant}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </AppText>
        {typeof subtitle === 'string' ? (
          <AppText variant="small" color="textMuted">
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
});
