import {
  Fragment,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, type LatLng, type Region } from 'react-native-maps';

import { MAP_STYLES } from '../../constants/mapStyles';
import type { Coordinates } from '../utils/coordinates';
import type { MapRegion } from '../utils/mapRegion';

export interface MapViewHandle {
  moveToRegion(region: MapRegion): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialRegion: MapRegion;
  colorScheme: 'light' | 'dark';
  isInteractive: boolean;
  /** The edges that overlays cover. Regions and the attribution stay inside the padding. */
  padding?: { top: number; bottom: number };
  onLoad: () => void;
  /** Called with the visible region when a gesture or `moveToRegion` ends. */
  onRegionChange?: (region: MapRegion) => void;
  /** Called for a press outside every marker. */
  onPress?: () => void;
  children?: ReactNode;
}

export interface MapMarkerProps {
  coordinates: Coordinates;
  accessibilityLabel: string;
  zIndex: number;
  onPress?: () => void;
  /** Drawn centred on `coordinates`. */
  children: ReactNode;
}

export interface MapCircleProps {
  centre: Coordinates;
  radiusKm: number;
  fillColor: string;
  strokeColor: string;
}

/** Draws a map and positions its children. Clustering and selection belong to the caller. */
export interface MapService {
  /** False when the build has no API key. Mounting MapView would then crash on Android. */
  isConfigured: boolean;
  MapView: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Circle: ComponentType<MapCircleProps>;
}

interface MapServiceOptions {
  /** 'default' is Apple Maps on iOS, the only provider that Expo Go has there. */
  provider: 'google' | 'default';
  isConfigured: boolean;
}

const MOVE_DURATION_MS = 300;
const MARKER_TRACKING_MS = 500;
const MARKER_ANCHOR = { x: 0.5, y: 0.5 };
const CIRCLE_STROKE_WIDTH = 2;

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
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

function NativeMapView({
  ref,
  isGoogle,
  initialRegion,
  colorScheme,
  isInteractive,
  padding,
  onLoad,
  onRegionChange,
  onPress,
  children,
}: MapViewProps & { isGoogle: boolean }): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);

  useImperativeHandle(ref, () => ({
    moveToRegion: (region) =>
      mapRef.current?.animateToRegion(convertToNativeRegion(region), MOVE_DURATION_MS),
  }));

  function handleMapReady(): void {
    setIsReady(true);
    // Google is also ready with a rejected key, so it counts as loaded only once tiles are drawn.
    if (!isGoogle) onLoad();
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={isGoogle ? 'google' : undefined}
      initialRegion={convertToNativeRegion(initialRegion)}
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
      onRegionChangeComplete={(region) => onRegionChange?.(convertFromNativeRegion(region))}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress?.();
      }}
    >
      {/* Android keeps a marker's bitmap when only its colours change. */}
      <Fragment key={colorScheme}>{children}</Fragment>
    </MapView>
  );
}

function NativeMarker({
  coordinates,
  accessibilityLabel,
  zIndex,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  // Google redraws a tracked marker's bitmap continuously, so tracking ends soon after a change.
  const [drawnChildren, setDrawnChildren] = useState<ReactNode>(null);
  useEffect(() => {
    const timer = setTimeout(() => setDrawnChildren(children), MARKER_TRACKING_MS);
    return () => clearTimeout(timer);
  }, [children]);

  return (
    <Marker
      coordinate={convertToLatLng(coordinates)}
      anchor={MARKER_ANCHOR}
      accessibilityLabel={accessibilityLabel}
      zIndex={zIndex}
      tracksViewChanges={drawnChildren !== children}
      stopPropagation
      onPress={onPress}
    >
      {children}
    </Marker>
  );
}

function NativeCircle({ centre, radiusKm, fillColor, strokeColor }: MapCircleProps): ReactElement {
  return (
    <Circle
      center={convertToLatLng(centre)}
      radius={radiusKm * 1000}
      fillColor={fillColor}
      strokeColor={strokeColor}
      strokeWidth={CIRCLE_STROKE_WIDTH}
    />
  );
}

export function createMapService({ provider, isConfigured }: MapServiceOptions): MapService {
  return {
    isConfigured,
    MapView: (props) => <NativeMapView {...props} isGoogle={provider === 'google'} />,
    Marker: NativeMarker,
    Circle: NativeCircle,
  };
}
