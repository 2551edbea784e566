import { BottomSheetView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
// Gesture Handler's ScrollView takes precedence over the sheet's drag gesture while it scrolls.
import { ScrollView } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { useBottomOffset } from '../../lib/hooks/useBottomInset';
import { ModalTitle } from './ModalTitle';
import { useOverflowDivider } from './useOverflowDivider';

/** Space below the status bar for the drag handle and a strip of the backdrop. */
const TOP_CLEARANCE = 44;

export interface SheetContentProps {
  title: string;
  headerAction?: ReactNode;
  /** Fixed below the scrolling children. */
  footer?: ReactNode;
  /** Keeps the sheet at its maximum height while its content changes, as search results do. */
  isFullHeight?: boolean;
  children: ReactNode;
}

export function SheetContent({
  title,
  headerAction,
  footer,
  isFullHeight = false,
  children,
}: SheetContentProps): ReactElement {
  const overflowDividerProps = useOverflowDivider();
  const bottomOffset = useBottomOffset();
  const maxHeight = useWindowDimensions().height - useSafeAreaInsets().top - TOP_CLEARANCE;
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  // Padding lifts the content over the keyboard for any TextInput, not only BottomSheetTextInput.
  const paddingBottom = Math.max(keyboardHeight + spacing.md, bottomOffset);

  return (
    <BottomSheetView>
      <View style={[isFullHeight ? { height: maxHeight } : { maxHeight }, { paddingBottom }]}>
        <View style={styles.header}>
          <ModalTitle title={title} numberOfLines={2} style={styles.title} />
          {headerAction}
        </View>
        <ScrollView
          {...overflowDividerProps}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      </View>
    </BottomSheetView>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
