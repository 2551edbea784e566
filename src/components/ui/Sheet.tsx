import { useState, type ReactElement } from 'react';

import { useBackHandler } from '../../lib/hooks/useBackHandler';
import { useBlurHandler } from '../../lib/hooks/useBlurHandler';
import { ModalPortal } from './ModalPortal';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { SheetFrame } from './SheetFrame';

interface SheetProps extends SheetContentProps {
  isVisible: boolean;
  /** False leaves dragging to the handle, for content that has a vertical gesture of its own. */
  isContentDraggable?: boolean;
  /** A request to close. The sheet stays open until `isVisible` is false. */
  onClose: () => void;
}

/**
 * A modal bottom sheet. Its children render in a portal, one commit after their parent, so the
 * state of a controlled text input must live in a component inside the sheet.
 */
export function Sheet({
  isVisible,
  isContentDraggable = true,
  onClose,
  ...contentProps
}: SheetProps): ReactElement | null {
  // Outlasts `isVisible` by the closing animation.
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  useBackHandler(isVisible, onClose);
  // A portal would otherwise cover the screen that a notification or deep link opens.
  useBlurHandler(isVisible, onClose);

  if (!isVisible && !isPanelOpen) return null;

  return (
    <ModalPortal>
      <SheetFrame
        title={contentProps.title}
        isVisible={isVisible}
        isPanelOpen={isPanelOpen}
        isContentDraggable={isContentDraggable}
        onPanelOpenChange={setIsPanelOpen}
        onClose={onClose}
      >
        <SheetContent {...contentProps} />
      </SheetFrame>
    </ModalPortal>
  );
}
