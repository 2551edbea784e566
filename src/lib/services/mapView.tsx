import {
  Fragment,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type LatLng, type Region } from 'react-native-maps';

import { MAP_STYLES } from '../../constants/mapStyles';
import type { Coordinates } from '../utils/coordinates';
import type { MapRegion } from '../utils/mapRegion';

export interface MapViewHandle {
  /** May be called before the map has loaded, and while its screen is not focused. */
  moveToRegion(region: MapRegion): void;
  /** Centres `point` and keeps the zoom level. */
  moveToPoint(point: Coordinates): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialRegion: MapRegion;
  colorScheme: 'light' | 'dark';
  isInteractive: boolean;
  isScreenFocused: boolean;
  isMotionReduced: boolean;
  /** The edges that overlays cover. Regions and the attribution stay inside the padding. */
  padding?: { top: number; bottom: number };
  /** May be called more than once. */
  onLoad: () => void;
  /** Called with the visible region when a gesture or a move ends. */
  onRegionChange?: (region: MapRegion) => void;
  /** Called for a press outside every marker. */
  onPress?: () => void;
  /** A new child must follow the mounted ones; see `useAppendOnlyOrder`. */
  children?: ReactNode;
}

const MOVE_DURATION_MS = 300;

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertToNativeRegion(region: MapRegion): Region {
  return {
    ...convertToLatLng(region),
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lngDelta,
  };
}

function convertFromNativeRegion(region: Region): MapRegion {
  return {
    lat: region.latitude,
    lng: region.longitude,
    latDelta: region.latitudeDelta,
    lngDelta: region.longitudeDelta,
  };
}

export function NativeMapView({
  ref,
  isGoogle,
  initialRegion,
  colorScheme,
  isInteractive,
  isScreenFocused,
  isMotionReduced,
  padding,
  onLoad,
  onRegionChange,
  onPress,
  children,
}: MapViewProps & { isGoogle: boolean }): ReactElement | null {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  // A native map ignores camera commands until it is ready, and then opens on this region.
  const [latestRegion, setLatestRegion] = useState(convertToNativeRegion(initialRegion));

  // A move waits for the next frame: Android runs a command before the prop updates of its own
  // frame, and a new mapPadding would then stop the animation.
  useImperativeHandle(ref, () => ({
    moveToRegion(region) {
      const nativeRegion = convertToNativeRegion(region);
      setLatestRegion(nativeRegion);
      requestAnimationFrame(() => {
        mapRef.current?.animateToRegion(nativeRegion, isMotionReduced ? 0 : MOVE_DURATION_MS);
      });
    },
    moveToPoint(point) {
      const camera = { center: convertToLatLng(point) };
      requestAnimationFrame(() => {
        if (isMotionReduced) mapRef.current?.setCamera(camera);
        else mapRef.current?.animateCamera(camera, { duration: MOVE_DURATION_MS });
      });
    },
  }));

  function handleMapReady(): void {
    setIsReady(true);
    // Google is also ready with a rejected key, so it counts as loaded only once tiles are drawn.
    if (!isGoogle) onLoad();
  }

  function handleRegionChange(nativeRegion: Region): void {
    setLatestRegion(nativeRegion);
    onRegionChange?.(convertFromNativeRegion(nativeRegion));
  }

  // Android detaches a screen that loses focus. A detached map misses the removal of its markers,
  // and creates another renderer each time that it is attached again.
  if (Platform.OS === 'android' && !isScreenFocused) {
    if (isReady) setIsReady(false);
    return null;
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={isGoogle ? 'google' : undefined}
      initialRegion={latestRegion}
      customMapStyle={MAP_STYLES[colorScheme]}
      // Android throws when mapPadding is set before its GoogleMap exists.
      mapPadding={isReady && padding ? { ...padding, left: 0, right: 0 } : undefined}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handleMapReady}
      onMapLoaded={onLoad}
      onRegionChangeComplete={handleRegionChange}
      onPress={onPress}
    >
      {/* Android keeps a marker's bitmap when only its colours change. */}
      <Fragment key={colorScheme}>{children}</Fragment>
    </MapView>
  );
}
