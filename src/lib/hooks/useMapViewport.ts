import { useCallback, useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';

import { useJobSearch } from '../../context/JobSearchContext';
import type { JobPin } from '../api/models';
import type { MapViewHandle } from '../services/mapView';
import { frameNearestPoints, getRegionAtZoom, type MapRegion } from '../utils/mapRegion';
import type { PinCluster } from '../utils/pinClusters';

interface MapViewport {
  mapRef: RefObject<MapViewHandle | null>;
  /** The region that the map last reported through `onRegionChange`. */
  region: MapRegion;
  onRegionChange: (region: MapRegion) => void;
  /** Frames the search centre. After "Search this area", returns to the device or home area. */
  recentreMap: () => void;
  expandCluster: (cluster: PinCluster) => void;
}

/** Controls the camera of the Map tab. `pins` is undefined until the current search has results. */
export function useMapViewport(pins: JobPin[] | undefined): MapViewport {
  const { centre, filters, setArea } = useJobSearch();
  const { width } = useWindowDimensions();
  const mapRef = useRef<MapViewHandle>(null);
  const [region, setRegion] = useState(() => frameNearestPoints(centre, pins ?? []));
  const isAreaPickedOnMap = centre.source === 'mapPoint';

  function frameResults(): void {
    mapRef.current?.moveToRegion(frameNearestPoints(centre, pins ?? []));
  }

  // Each new search is framed once. `pins` is no dependency, so a refetch does not move the camera.
  const shouldFrameResults = pins !== undefined && !isAreaPickedOnMap;
  const handleNewSearch = useEffectEvent(frameResults);
  useEffect(() => {
    if (shouldFrameResults) handleNewSearch();
  }, [shouldFrameResults, centre.lat, centre.lng, filters]);

  function recentreMap(): void {
    if (isAreaPickedOnMap) setArea({ source: 'device' });
    else frameResults();
  }

  const expandCluster = useCallback(
    (cluster: PinCluster) =>
      mapRef.current?.moveToRegion(getRegionAtZoom(cluster, cluster.expansionZoom, width)),
    [width],
  );

  return { mapRef, region, onRegionChange: setRegion, recentreMap, expandCluster };
}
