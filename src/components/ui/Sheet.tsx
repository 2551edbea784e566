import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBackHandler } from '../../lib/hooks/useBackHandler';
import { useBlurHandler } from '../../lib/hooks/useBlurHandler';
import { ModalPortal } from './ModalPortal';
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

  // The panel reports no change if a layout change interrupts its closing animation.
  useEffect(() => {
    if (!isClosing) return undefined;

    const timer = setTimeout(() => setIsPanelOpen(false), SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isClosing]);

  if (!isVisible && !isClosing) return null;

  return (
    <ModalPortal>
      <View
        role="dialog"
        aria-label={contentProps.title}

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
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
});
