import { useCallback, useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';

import { useJobSearch } from '../../context/JobSearchContext';
import type { JobPin } from '../api/models';
import type { MapViewHandle } from '../services/map';
import { formatCoordinates } from '../utils/coordinates';
import {
  frameNearestPoints,
  getRegionAtZoom,
  resizeRegion,
  type MapRegion,
} from '../utils/mapRegion';
import type { PinCluster } from '../utils/pinClusters';

interface MapViewport {
  mapRef: RefObject<MapViewHandle | null>;
  region: MapRegion;
  handleLoad: () => void;
  handleRegionChange: (region: MapRegion) => void;
  /** Frames the search centre. After "Search this area", returns to the device or home area. */
  recentreMap: () => void;
  expandCluster: (cluster: PinCluster) => void;
}

interface MapViewportOptions {
  /** Undefined until the current search has results. */
  pins: JobPin[] | undefined;
  selectedPin: JobPin | undefined;
  bottomPadding: number;
}

// A map fits a region this flat by its width, so moving to it keeps the zoom level.
const FLAT_REGION_RATIO = 0.1;

/** Controls the camera of the Map tab. */
export function useMapViewport({
  pins,
  selectedPin,
  bottomPadding,
}: MapViewportOptions): MapViewport {
  const { centre, filters, setArea } = useJobSearch();
  const { width } = useWindowDimensions();
  const mapRef = useRef<MapViewHandle>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [region, setRegion] = useState(() => frameNearestPoints(centre, pins ?? []));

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

  // Keeps the selected pin in the middle of the area above its card, whose height can change.
  const centreOnLatitude = useEffectEvent((lat: number) => {
    mapRef.current?.moveToRegion(resizeRegion({ ...region, lat }, FLAT_REGION_RATIO));
  });
  const selectedLat = selectedPin?.lat;
  useEffect(() => {
    if (selectedLat !== undefined) centreOnLatitude(selectedLat);
  }, [selectedLat, bottomPadding]);

  return {
    mapRef,
    region,
    expandCluster,
    handleLoad: () => setIsLoaded(true),
    handleRegionChange: setRegion,
    recentreMap: () =>
      centre.source === 'mapPoint' ? setArea({ source: 'device' }) : frameResults(),
  };
}
