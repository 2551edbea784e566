import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { CategoryGlyph } from '../categories/CategoryGlyph';
import { IconCircle } from '../ui/IconCircle';

const RING_DIAMETERS = [96, 190, 290];

/** Offsets from the centre, each on one of the rings. */
const PINS = [
  { category: 'landscaping', x: -89, y: -33 },
  { category: 'painting', x: 89, y: 33 },
  { category: 'moving', x: -141, y: 32 },
  { category: 'construction', x: 141, y: -32 },
] as const;

/** A home with jobs around it. */
export function NearbyJobsIllustration(): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.frame}>
      {RING_DIAMETERS.map((diameter) => (
        <View key={diameter} style={[styles.ring, { width: diameter, height: diameter }]} />
      ))}
      {PINS.map(({ category, x, y }) => (
        <View
          key={category}
          style={[styles.pin, { transform: [{ translateX: x }, { translateY: y }] }]}
        >
          <CategoryGlyph category={category} size={22} />
        </View>
      ))}
      <IconCircle icon="home" size={52} tone="accent" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 148,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
    overflow: 'hidden',
  },
  ring: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryOverlay,
    opacity: 0.4,
  },
  pin: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: 42,
    height: 42,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
