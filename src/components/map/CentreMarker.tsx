import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { radii, sizes } from '../../constants/theme';
import { useSearchCentre } from '../../context/JobSearchContext';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { useCentreLabel } from '../../lib/hooks/useSearchLabels';
import { AREA_ICONS } from '../jobSearch/AreaButton';
import { Icon } from '../ui/Icon';

/** Only the device's position is a plain dot, which on a map means "you are here". */
export const CentreMarker = memo(function CentreMarker(): ReactElement {
  const styles = useStyles();
  const { map } = useServices();
  const centre = useSearchCentre();
  const centreLabel = useCentreLabel();

  return (
    <map.Marker coordinates={centre} accessibilityLabel={centreLabel} zIndex={0}>
      <View collapsable={false} style={styles.bounds}>
        <View style={styles.halo} />
        {centre.source === 'device' ? (
          <View style={styles.dot} />
        ) : (
          <View style={[styles.dot, styles.iconDot]}>
            <Icon name={AREA_ICONS[centre.source]} size={12} color="onBrand" />
          </View>
        )}
      </View>
    </map.Marker>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  bounds: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.compactControl,
    height: sizes.compactControl,
  },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    opacity: 0.2,
  },
  dot: {
    width: 20,
    height: 20,
    borderWidth: 3,
    borderColor: colors.onBrand,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
  iconDot: { alignItems: 'center', justifyContent: 'center', width: 28, height: 28 },
}));
