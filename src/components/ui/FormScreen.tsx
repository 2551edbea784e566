import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { spacing } from '../../constants/theme';
import { useBottomInset, useBottomOffset } from '../../lib/hooks/useBottomInset';
import { ActionBar } from './ActionBar';
import { Screen, type ScreenBackground } from './Screen';
import { scrollContentStyle } from './ScrollContent';
import { ScrollEdge } from './ScrollEdge';

/** Space kept below the caret for the field's border and its error or counter. */
const CARET_CLEARANCE = 56;

interface FormScreenProps {
  header?: ReactNode;
  /** The form's buttons. They are placed in an ActionBar that stays above the keyboard. */
  footer?: ReactNode;
  background?: ScreenBackground;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

export function FormScreen({
  header,
  footer,
  background,
  scrollRef,
  children,
}: FormScreenProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = useBottomInset();
  // The keyboard covers the home indicator, so that part of the bar's padding slides behind it.
  const coveredPadding = useBottomOffset() - spacing.md;

  return (
    <Screen background={background}>
      {header}
      <ScrollEdge>
        {(handleScroll) => (
          <KeyboardAwareScrollView
            ref={scrollRef}
            onScroll={handleScroll}
            bottomOffset={Math.max(footerHeight - coveredPadding, 0) + CARET_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[scrollContentStyle, { paddingBottom }]}
          >
            {children}
          </KeyboardAwareScrollView>
        )}
      </ScrollEdge>
      {footer !== undefined && (
        <KeyboardStickyView
          offset={{ opened: coveredPadding }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ActionBar>{footer}</ActionBar>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}
