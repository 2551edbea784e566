import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { JobPin } from '../../lib/api/models';
import { useBottomInset } from '../../lib/hooks/useBottomInset';
import { IconButton } from '../ui/IconButton';
import { getOverlayShadow } from './overlayShadow';
import { PinCard } from './PinCard';

interface MapFooterProps {
  selectedPin: JobPin | undefined;
  onCardResize: (height: number) => void;
  onCardClose: () => void;
  onRecentre: () => void;
}

/** The selected pin's card, and the recentre button, which moves up with that card. */
export function MapFooter({
  selectedPin,
  onCardResize,
  onCardClose,
  onRecentre,
}: MapFooterProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { height } = useWindowDimensions();
  const bottom = useBottomInset();
  const cardTop = useSharedValue(height);
  const hasCard = selectedPin !== undefined;
  const offsetStyle = useAnimatedStyle(() => {
    const overlap = height - bottom - (cardTop.get() - spacing.md);
    return { transform: [{ translateY: hasCard ? -Math.max(0, overlap) : 0 }] };
  });

  return (
    <>
      <Animated.View style={[styles.recentre, { bottom }, offsetStyle]}>
        <IconButton
          icon="locate"
          variant="surface"
          label={t('map.recentre')}
          onPress={onRecentre}
          style={{ boxShadow: getOverlayShadow(theme, 'floating') }}
        />
      </Animated.View>
      {selectedPin && (
        <PinCard
          pin={selectedPin}
          animatedTop={cardTop}
          onResize={onCardResize}
          onClose={onCardClose}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  recentre: { position: 'absolute', right: spacing.lg },
});
