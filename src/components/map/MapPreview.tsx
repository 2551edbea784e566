import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import type { MapViewHandle } from '../../lib/services/map';
import { formatCoordinates, type Coordinates } from '../../lib/utils/coordinates';
import { getRegionAround } from '../../lib/utils/mapRegion';
import { Icon } from '../ui/Icon';
import { TextLink } from '../ui/TextLink';
import { GuardedMap } from './GuardedMap';
import { LocationPin } from './LocationPin';

interface MapPreviewProps {
  coordinates: Coordinates;
  /** Draws a pin at `coordinates` instead of a circle around them. */
  isExact: boolean;
  /** Drawn over the top of the map. */
  caption?: ReactNode;
}

// A point that is rounded to 2 decimals is at most 0.8 km from the real one.
const AREA_RADIUS_KM = 0.8;
const AREA_VIEW_RADIUS_KM = 1.05;
const EXACT_VIEW_RADIUS_KM = 0.5;
const CAPTION_PADDING = { top: 56, bottom: 0 };

/** A small map that takes no gestures. */
export function MapPreview({ coordinates, isExact, caption }: MapPreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { map } = useServices();
  const mapRef = useRef<MapViewHandle>(null);
  const region = getRegionAround(coordinates, isExact ? EXACT_VIEW_RADIUS_KM : AREA_VIEW_RADIUS_KM);

  return (
    <View style={[styles.frame, caption !== undefined && styles.captionedFrame]}>
      <GuardedMap
        key={formatCoordinates(coordinates)}
        ref={mapRef}
        initialRegion={region}
        // A native map fits initialRegion before its padding is applied.
        onLoad={() => mapRef.current?.moveToRegion(region)}
        isInteractive={false}
        padding={caption === undefined ? undefined : CAPTION_PADDING}
        renderFallback={(onRetry) => (
          <View style={styles.fallback}>
            <Icon
              name={isExact ? 'location-sharp' : 'map-outline'}
              size={40}
              color={isExact ? 'primary' : 'inputBorder'}
            />
            {onRetry && <TextLink label={t('map.reload')} onPress={onRetry} />}
          </View>
        )}
      >
        {isExact ? (
          <map.Marker
            coordinates={coordinates}
            accessibilityLabel={t('map.exactLocation')}
            zIndex={0}
          >
            <LocationPin />
          </map.Marker>
        ) : (
          <map.Circle
            centre={coordinates}
            radiusKm={AREA_RADIUS_KM}
            fillColor={colors.primaryOverlay}
            strokeColor={colors.primary}
          />
        )}
      </GuardedMap>
      {caption !== undefined && <View style={styles.caption}>{caption}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  frame: {
    height: 132,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  captionedFrame: { height: 176 },
  fallback: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingBottom: 36,
  },
  caption: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    maxWidth: '94%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
