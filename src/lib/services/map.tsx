import { useEffect, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { Circle, Marker } from 'react-native-maps';

import type { Coordinates } from '../utils/coordinates';
import { convertToLatLng, NativeMapView, type MapViewProps } from './mapView';

export interface MapMarkerProps {
  coordinates: Coordinates;
  accessibilityLabel: string;
  /** Must not change, or be below that of an earlier sibling: either reorders the native views. */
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

const MARKER_TRACKING_MS = 500;
const MARKER_ANCHOR = { x: 0.5, y: 0.5 };
const CIRCLE_STROKE_WIDTH = 2;

function NativeMarker({
  coordinates,
  accessibilityLabel,
  zIndex,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  // Google on iOS redraws a tracked marker on every frame, so tracking ends soon after a change.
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
      // The press would otherwise bubble to the map's onPress.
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
