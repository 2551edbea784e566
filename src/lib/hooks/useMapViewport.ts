import { useCallback, useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';

import { useJobSearch } from '../../context/JobSearchContext';
import type { MapViewHandle } from '../services/map';
import { formatCoordinates, type Coordinates } from '../utils/coordinates';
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
  /** Pans `point` out of the lower half of the map, which its card covers. */
  revealPoint: (point: Coordinates) => void;
}

/** Controls the camera of the Map tab. `pins` is undefined until the current search has results. */
export function useMapViewport(pins: Coordinates[] | undefined): MapViewport {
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

  const revealPoint = useCallback(({ lat }: Coordinates) => {
    if (lat < regionRef.current.lat) mapRef.current?.moveToRegion({ ...regionRef.current, lat });
  }, []);

  return {
    mapRef,
    region,
    expandCluster,
    revealPoint,
    handleLoad: () => setIsLoaded(true),
    handleRegionChange: (nextRegion) => {
      regionRef.current = nextRegion;
      setRegion(nextRegion);
    },
    recentreMap: () =>
      centre.source === 'mapPoint' ? setArea({ source: 'device' }) : frameResults(),
  };
}
