import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../../constants/theme';
import { useBottomInset } from '../../lib/hooks/useBottomInset';
import { ScrollEdge } from './ScrollEdge';

export const scrollContentStyle: ViewStyle = {
  flexGrow: 1,
  gap: spacing.md,
  paddingHorizontal: spacing.lg,
  paddingTop: spacing.sm,
};

/** A scrolling column of cards with the screen margins, whose end clears the bottom bars. */
export function ScrollContent({
  onScroll,
  ...props
}: Pick<ScrollViewProps, 'refreshControl' | 'onScroll' | 'style' | 'children'>): ReactElement {
  const paddingBottom = useBottomInset();

  return (
    <ScrollEdge onScroll={onScroll}>
      {(handleScroll) => (
        <ScrollView
          onScroll={handleScroll}
          scrollEventThrottle={16}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[scrollContentStyle, { paddingBottom }]}
          {...props}
        />
      )}
    </ScrollEdge>
  );
}
