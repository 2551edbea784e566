import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import type { JobPin } from '../../lib/api/models';
import { useBackHandler } from '../../lib/hooks/useBackHandler';
import { useBottomInset } from '../../lib/hooks/useBottomInset';
import { formatCoordinates } from '../../lib/utils/coordinates';
import { SheetBackground, SheetHandle } from '../ui/SheetFrame';
import { getOverlayShadow } from './overlayShadow';
import { PinJobs } from './PinJobs';

interface PinCardProps {
  pin: JobPin;
  /** Receives the distance from the top of the screen to the card. */
  animatedTop: SharedValue<number>;
  onResize: (height: number) => void;
  onClose: () => void;
}

const MAX_HEIGHT_RATIO = 0.65;
/** Vertical travel before a touch drags the card, so that taps and scrolls still work. */
const DRAG_THRESHOLD = 12;

/** Unlike a Sheet, this card is not modal: the map and the tab bar stay usable. */
export function PinCard({ pin, animatedTop, onResize, onClose }: PinCardProps): ReactElement {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const paddingBottom = useBottomInset();
  useBackHandler(useIsFocused(), onClose);

  return (
    <BottomSheet
      // By default the card is one accessibility element, which hides its controls on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      enableOverDrag={false}
      activeOffsetY={[-DRAG_THRESHOLD, DRAG_THRESHOLD]}
      animatedPosition={animatedTop}
      backgroundComponent={SheetBackground}
      // The handle is part of the content, so that onResize reports the whole card.
      handleComponent={null}
      onClose={onClose}
      style={styles.card}
    >
      <BottomSheetView>
        <View
          onAccessibilityEscape={onClose}
          onLayout={({ nativeEvent }) => onResize(nativeEvent.layout.height)}
          style={[styles.content, { maxHeight, paddingBottom }]}
        >
          <SheetHandle />
          <PinJobs key={formatCoordinates(pin)} pin={pin} />
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: getOverlayShadow(theme, 'marker'),
  },
  content: { paddingHorizontal: spacing.lg },
}));
