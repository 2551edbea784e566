import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '../../lib/hooks/useBackHandler';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { SHEET_ANIMATION_MS, SheetFrame } from './SheetFrame';

/** Space below the status bar for the drag handle and a strip of the backdrop. */
const TOP_CLEARANCE = 44;

interface SheetProps extends Omit<SheetContentProps, 'maxHeight'> {
  isVisible: boolean;
  /** A request to close. The sheet stays open until `isVisible` is false. */
  onClose: () => void;
}

/**
 * A modal bottom sheet. Its children render in a portal, one commit after their parent, so the
 * state of a controlled text input must live in a component inside the sheet.
 */
export function Sheet({ isVisible, onClose, ...contentProps }: SheetProps): ReactElement | null {
  const isMounted = useDelayedUnmount(isVisible);
  useBackHandler(isVisible, onClose);

  // A layout effect runs before the portal mounts, so an `autoFocus` field inside keeps its focus.
  useLayoutEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  if (!isMounted) return null;

  return (
    <Portal>
      <SheetOverlay isVisible={isVisible} onClose={onClose} {...contentProps} />
    </Portal>
  );
}

/** Covers the part of the window above the keyboard. */
function SheetOverlay({ isVisible, onClose, ...contentProps }: SheetProps): ReactElement {
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const maxHeight =
    useWindowDimensions().height - useSafeAreaInsets().top - TOP_CLEARANCE - keyboardHeight;

  return (
    <View
      role="dialog"
      aria-label={contentProps.title}
      aria-modal={isVisible}
      aria-hidden={!isVisible}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, { bottom: keyboardHeight }, !isVisible && styles.closing]}
    >
      <SheetFrame isVisible={isVisible} onClose={onClose}>
        <SheetContent {...contentProps} maxHeight={maxHeight} />
      </SheetFrame>
    </View>
  );
}

/** Stays true after `isVisible` turns false, until the closing animation has ended. */
function useDelayedUnmount(isVisible: boolean): boolean {
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isVisible || !isMounted) return undefined;

    const timer = setTimeout(() => setIsMounted(false), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible, isMounted]);

  return isMounted;
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
});
