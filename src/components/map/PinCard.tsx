import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { spacing } from '../../constants/theme';
import type { JobPin } from '../../lib/api/models';
import { useBackHandler } from '../../lib/hooks/useBackHandler';
import { useBottomInset } from '../../lib/hooks/useBottomInset';
import { SheetBackground, SheetHandle } from '../ui/SheetFrame';
import { PinJobs } from './PinJobs';

interface PinCardProps {
  pin: JobPin;
  /** Receives the distance from the top of the screen to the card. */
  animatedTop: SharedValue<number>;
  onResize: (height: number) => void;
  onClose: () => void;
}

const MAX_HEIGHT_RATIO = 0.62;
const HANDLE_HEIGHT = 21;

/** Unlike a Sheet, this card is not modal: the map and the tab bar stay usable. */
export function PinCard({ pin, animatedTop, onResize, onClose }: PinCardProps): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const paddingBottom = useBottomInset();
  useBackHandler(useIsFocused(), onClose);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    onResize(Math.min(nativeEvent.layout.height + HANDLE_HEIGHT, maxHeight));
  }

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      maxDynamicContentSize={maxHeight}
      animatedPosition={animatedTop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <View
          aria-live="polite"
          onLayout={handleLayout}
          style={[styles.content, { paddingBottom }]}
        >
          <PinJobs pin={pin} />
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
