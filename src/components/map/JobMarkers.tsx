import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import type { JobPin } from '../../lib/api/models';
import { useJobText } from '../../lib/hooks/useJobText';
import { resizeRegion, type MapRegion } from '../../lib/utils/mapRegion';
import { createPinIndex, getVisibleMarkers, type PinCluster } from '../../lib/utils/pinClusters';
import { CategoryGlyph } from '../categories/CategoryGlyph';
import { Icon } from '../ui/Icon';
import { MapPill } from './MapPill';
import { useAppendOnlyOrder } from './useAppendOnlyOrder';

interface JobMarkersProps {
  pins: JobPin[];
  region: MapRegion;
  selectedPin: JobPin | undefined;
  onPinPress: (pin: JobPin) => void;
  onClusterPress: (cluster: PinCluster) => void;
}

interface PinMarkerProps {
  pin: JobPin;
  isSelected: boolean;
  onPress: (pin: JobPin) => void;
}

interface ClusterMarkerProps {
  cluster: PinCluster;
  onPress: (cluster: PinCluster) => void;
}

// Above the marker of the search centre.
const Z_INDEX = 1;

const PinMarker = memo(function PinMarker({
  pin,
  isSelected,
  onPress,
}: PinMarkerProps): ReactElement {
  const { t } = useTranslation();
  const { map } = useServices();
  const { formatPay } = useJobText();
  const { job, jobCount } = pin;
  const label = job ? formatPay(job) : String(jobCount);
  const accessibilityLabel = job
    ? `${t(`categories.${job.category}`)}, ${label}`
    : t('map.jobCount', { count: jobCount });
  const iconColor = isSelected ? 'onPrimary' : undefined;

  return (
    <map.Marker
      coordinates={pin}
      accessibilityLabel={accessibilityLabel}
      zIndex={Z_INDEX}
      onPress={() => onPress(pin)}
    >
      <MapPill
        label={label}
        variant={isSelected ? 'selected' : 'pin'}
        leading={
          job ? (
            <CategoryGlyph category={job.category} size={16} color={iconColor} />
          ) : (
            <Icon name="layers" size={16} color={iconColor} />
          )
        }
      />
    </map.Marker>
  );
});

const ClusterMarker = memo(function ClusterMarker({
  cluster,
  onPress,
}: ClusterMarkerProps): ReactElement {
  const { t } = useTranslation();
  const { map } = useServices();

  return (
    <map.Marker
      coordinates={cluster}
      accessibilityLabel={t('map.clusterLabel', { count: cluster.jobCount })}
      zIndex={Z_INDEX}
      onPress={() => onPress(cluster)}
    >
      <MapPill label={t('map.jobCount', { count: cluster.jobCount })} variant="cluster" />
    </map.Marker>
  );
});

/** The markers are memoized and keyed by position, so a selection renders at most two of them. */
export function JobMarkers({
  pins,
  region,
  selectedPin,
  onPinPress,
  onClusterPress,
}: JobMarkersProps): ReactElement[] {
  const { width, height } = useWindowDimensions();
  const pinIndex = useMemo(() => createPinIndex(pins), [pins]);
  // `region` excludes the map's padding. Markers beneath the pin card must stay mounted too.
  const visibleMarkers = useMemo(
    () => getVisibleMarkers(pinIndex, resizeRegion(region, height / width), width),
    [pinIndex, region, width, height],
  );
  const markers = useAppendOnlyOrder(visibleMarkers);

  return markers.map((marker) =>
    marker.kind === 'pin' ? (
      <PinMarker
        key={marker.key}
        pin={marker.pin}
        isSelected={marker.pin === selectedPin}
        onPress={onPinPress}
      />
    ) : (
      <ClusterMarker key={marker.key} cluster={marker.cluster} onPress={onClusterPress} />
    ),
  );
}
