import BottomSheet, { useBottomSheetTimingConfigs } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';

const ANIMATION_DURATION_MS = 250;

const CLOSED_INDEX = -1;

/** Vertical travel before a touch drags the sheet, so that taps and sideways scrolls still work. */
const DRAG_THRESHOLD = 12;

interface SheetFrameProps {
  title: string;
  isVisible: boolean;
  /** Where the panel last came to rest. It follows `isVisible` after the animation. */
  isPanelOpen: boolean;
  isContentDraggable: boolean;
  onPanelOpenChange: (isPanelOpen: boolean) => void;
  onClose: () => void;
  children: ReactNode;
}

/** The backdrop and the draggable panel of a Sheet. */
export function SheetFrame({
  title,
  isVisible,
  isPanelOpen,
  isContentDraggable,
  onPanelOpenChange,
  onClose,
  children,
}: SheetFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const animationConfigs = useBottomSheetTimingConfigs({ duration: ANIMATION_DURATION_MS });
  const animatedIndex = useSharedValue(CLOSED_INDEX);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  // `isPanelOpen` reopens a panel that was dragged away while the parent kept `isVisible` true.
  useEffect(() => {
    if (isVisible) sheetRef.current?.expand();
  }, [isVisible, isPanelOpen]);

  useEffect(() => {
    if (isVisible) return undefined;

    sheetRef.current?.close();
    // `onChange` is not called if a layout change interrupts the closing animation.
    const timer = setTimeout(() => onPanelOpenChange(false), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible, onPanelOpenChange]);

  function handleIndexChange(index: number): void {
    onPanelOpenChange(index !== CLOSED_INDEX);
    if (index === CLOSED_INDEX && isVisible) onClose();
  }

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-hidden={!isVisible}
      collapsable={false}
      onAccessibilityEscape={() => onClose()}
      style={[StyleSheet.absoluteFill, !isVisible && styles.closing]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={() => onClose()}
          style={styles.backdrop}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        // By default the panel is one accessibility element, which hides its controls on iOS.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableContentPanningGesture={isContentDraggable}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        activeOffsetY={[-DRAG_THRESHOLD, DRAG_THRESHOLD]}
        animatedIndex={animatedIndex}
        animationConfigs={animationConfigs}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onChange={handleIndexChange}
      >
        {children}
      </BottomSheet>
    </View>
  );
}

export function SheetBackground(): ReactElement {
  const styles = useStyles();
  return <View style={[StyleSheet.absoluteFill, styles.background]} />;
}

export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  closing: { pointerEvents: 'none' },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
    opacity: 0.6,
  },
}));
