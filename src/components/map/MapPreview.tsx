import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { formatCoordinates, type Coordinates } from '../../lib/utils/coordinates';
import { getRegionAround } from '../../lib/utils/mapRegion';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Tag } from '../ui/Tag';
import { TextLink } from '../ui/TextLink';
import { GuardedMap } from './GuardedMap';
import { LocationPin } from './LocationPin';
import { getOverlayShadow } from './overlayShadow';

interface MapPreviewProps {
  coordinates: Coordinates;
  /** Draws a pin at `coordinates` instead of a circle around them. */
  isExact: boolean;
}

// A point that is rounded to 2 decimals is at most 0.8 km from the real one.
const AREA_RADIUS_KM = 0.8;
const AREA_VIEW_RADIUS_KM = 1.7;
const EXACT_VIEW_RADIUS_KM = 0.6;

/** A small map that takes no gestures. */
export function MapPreview({ coordinates, isExact }: MapPreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { map } = useServices();
  const region = getRegionAround(coordinates, isExact ? EXACT_VIEW_RADIUS_KM : AREA_VIEW_RADIUS_KM);
  const label = isExact ? t('map.exactLocation') : t('map.approximateArea');

  function renderFallback(onRetry?: () => void): ReactElement {
    return (
      <View style={styles.fallback}>
        <Icon name="map-outline" size={36} color="inputBorder" />
        <AppText variant="small" color="textMuted">
          {t('map.failure.title')}
        </AppText>
        {onRetry && <TextLink label={t('map.reload')} onPress={onRetry} />}
      </View>
    );
  }

  return (
    <View style={styles.frame}>
      <GuardedMap
        key={formatCoordinates(coordinates)}
        initialRegion={region}
        isInteractive={false}
        overlay={
          <View style={styles.label}>
            <Tag tone="surface" label={label} />
          </View>
        }
        renderFallback={renderFallback}
      >
        {isExact ? (
          <map.Marker coordinates={coordinates} accessibilityLabel={label} zIndex={0}>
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
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  frame: {
    height: 164,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surfaceMuted,
    overflow: 'hidden',
  },
  fallback: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  label: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    borderRadius: radii.control,
    boxShadow: getOverlayShadow(theme, 'marker'),
  },
}));
