import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useBackHandler } from '../../lib/hooks/useBackHandler';
import { useBlurHandler } from '../../lib/hooks/useBlurHandler';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { SHEET_ANIMATION_MS, SheetFrame } from './SheetFrame';

interface SheetProps extends SheetContentProps {
  isVisible: boolean;
  /** A request to close. The sheet stays open until `isVisible` is false. */
  onClose: () => void;
}

/**
 * A modal bottom sheet. Its children render in a portal, one commit after their parent, so the
 * state of a controlled text input must live in a component inside the sheet.
 */
export function Sheet({ isVisible, onClose, ...contentProps }: SheetProps): ReactElement | null {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const isClosing = isPanelOpen && !isVisible;
  useBackHandler(isVisible, onClose);
  // A portal would otherwise cover the screen that a notification or deep link opens.
  useBlurHandler(isVisible, onClose);

  // A layout effect runs before the portal mounts, so an `autoFocus` field inside keeps its focus.
  useLayoutEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  // The panel reports no change if a layout change interrupts its closing animation.
  useEffect(() => {
    if (!isClosing) return undefined;

    const timer = setTimeout(() => setIsPanelOpen(false), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isClosing]);

  if (!isVisible && !isClosing) return null;

  return (
    <Portal>
      <View
        role="dialog"
        aria-label={contentProps.title}
        accessibilityViewIsModal={isVisible}
        aria-hidden={isClosing}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, isClosing && styles.closing]}
      >
        <SheetFrame
          isVisible={isVisible}
          isPanelOpen={isPanelOpen}
          onPanelOpenChange={setIsPanelOpen}
          onClose={onClose}
        >
          <SheetContent {...contentProps} />
        </SheetFrame>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
});
