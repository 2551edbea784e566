import { useCallback, useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';

import { useJobSearch } from '../../context/JobSearchContext';
import type { JobPin } from '../api/models';
import type { MapViewHandle } from '../services/map';
import { formatCoordinates } from '../utils/coordinates';
import { frameNearestPoints, getRegionAtZoom, type MapRegion } from '../utils/mapRegion';
import type { PinCluster } from '../utils/pinClusters';

interface MapViewport {
  mapRef: RefObject<MapViewHandle | null>;
  region: MapRegion;
  handleLoad: () => void;
  handleRegionChange: (region: MapRegion) => void;
  /** Frames the search centre. After "Search this area", returns to the device or home area. */
  recentreMap: () => void;
  expandCluster: (cluster: PinCluster) => void;
  /** Pans `pin` out of the lower part of the map, which its card covers. */
  revealPin: (pin: JobPin) => void;
}

// The card of a pin with several jobs reaches above the centre of the map.
const TALL_CARD_OFFSET_RATIO = 0.27;

/** Controls the camera of the Map tab. `pins` is undefined until the current search has results. */
export function useMapViewport(pins: JobPin[] | undefined): MapViewport {
  const { centre, filters, setArea } = useJobSearch();
  const { width } = useWindowDimensions();
  const mapRef = useRef<MapViewHandle>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [region, setRegion] = useState(() => frameNearestPoints(centre, pins ?? []));
  // Marker callbacks read the region from a ref, so that a pan does not render every marker.
  const regionRef = useRef(region);

  function frameResults(): void {
    mapRef.current?.moveToRegion(frameNearestPoints(centre, pins ?? []));
  }

  // Each new search is framed once. A refetch, and "Search this area", leave the camera alone.
  const handleSearchChange = useEffectEvent(() => {
    if (centre.source !== 'mapPoint') frameResults();
  });
  const centreKey = formatCoordinates(centre);
  const hasResults = pins !== undefined;
  useEffect(() => {
    if (isLoaded && hasResults) handleSearchChange();
  }, [isLoaded, hasResults, centreKey, filters]);

  const expandCluster = useCallback(
    (cluster: PinCluster) =>
      mapRef.current?.moveToRegion(getRegionAtZoom(cluster, cluster.expansionZoom, width)),
    [width],
  );

  const revealPin = useCallback((pin: JobPin) => {
    const { lat, latDelta } = regionRef.current;
    const maxCentreLat = pin.lat - (pin.jobCount > 1 ? latDelta * TALL_CARD_OFFSET_RATIO : 0);
    if (lat > maxCentreLat)
      mapRef.current?.moveToRegion({ ...regionRef.current, lat: maxCentreLat });
  }, []);

  return {
    mapRef,
    region,
    expandCluster,
    revealPin,
    handleLoad: () => setIsLoaded(true),
    handleRegionChange: (nextRegion) => {
      regionRef.current = nextRegion;
      setRegion(nextRegion);
    },
    recentreMap: () =>
      centre.source === 'mapPoint' ? setArea({ source: 'device' }) : frameResults(),
  };
}
