import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { MapCircleProps, MapMarkerProps, MapService } from '../../src/lib/services/map';
import type { MapViewProps } from '../../src/lib/services/mapView';
import { formatCoordinates, type Coordinates } from '../../src/lib/utils/coordinates';
import type { MapRegion } from '../../src/lib/utils/mapRegion';

export interface FakeMapService extends MapService {
  moveToRegion: jest.Mock<void, [MapRegion]>;
  moveToPoint: jest.Mock<void, [Coordinates]>;
  /** Called with the marker's accessibility label. */
  onMarkerRender: jest.Mock<void, [string]>;
  onMarkerMount: jest.Mock<void, []>;
}

type MapFailure = 'missingKey' | 'neverLoads' | 'renderError';

/** A test pans the map with `fireEvent(screen.getByTestId('map'), 'regionChange', region)`. */
export function createFakeMapService(failure?: MapFailure): FakeMapService {
  const moveToRegion = jest.fn<void, [MapRegion]>();
  const moveToPoint = jest.fn<void, [Coordinates]>();
  const onMarkerRender = jest.fn<void, [string]>();
  const onMarkerMount = jest.fn<void, []>();

  function MapView({ ref, onLoad, onRegionChange, children }: MapViewProps): ReactElement {
    useImperativeHandle(ref, () => ({
      moveToRegion(region) {
        moveToRegion(region);
        onRegionChange?.(region);
      },
      moveToPoint,
    }));
    useEffect(() => {
      if (failure !== 'neverLoads') onLoad();
    }, [onLoad]);

    if (failure === 'renderError') throw new Error('MapView failed to render');
    return <View testID="map">{children}</View>;
  }

  function Marker({
    coordinates,
    accessibilityLabel,
    onPress,
    children,
  }: MapMarkerProps): ReactElement {
    useEffect(() => onMarkerMount(), []);
    useEffect(() => onMarkerRender(accessibilityLabel));
    return (
      <Pressable
        testID={`marker:${formatCoordinates(coordinates)}`}
        role={onPress ? 'button' : 'img'}
        aria-label={accessibilityLabel}
        onPress={onPress}
      >
        {children}
      </Pressable>
    );
  }

  function Circle({ centre }: MapCircleProps): ReactElement {
    return <View testID={`circle:${formatCoordinates(centre)}`} />;
  }

  const isConfigured = failure !== 'missingKey';
  return {
    isConfigured,
    MapView,
    Marker,
    Circle,
    moveToRegion,
    moveToPoint,
    onMarkerRender,
    onMarkerMount,
  };
}
