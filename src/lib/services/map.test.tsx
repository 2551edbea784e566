import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import type * as ReactNative from 'react-native';
import { Text } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';

import { MAP_STYLES } from '../../constants/mapStyles';
import { createMapService, type MapViewHandle, type MapViewProps } from './map';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
// On iOS the library checks at import whether the Google Maps SDK is linked.
jest.mock('react-native-maps', () => {
  const { UIManager } = jest.requireActual<typeof ReactNative>('react-native');
  jest.spyOn(UIManager, 'hasViewManagerConfig').mockReturnValue(true);
  return jest.requireActual<object>('react-native-maps');
});

const REGION = { lat: 41.88, lng: -87.63, latDelta: 0.1, lngDelta: 0.2 };
const NATIVE_REGION = {
  latitude: 41.88,
  longitude: -87.63,
  latitudeDelta: 0.1,
  longitudeDelta: 0.2,
};
const googleMap = createMapService({ provider: 'google', isConfigured: true });

/** Renders a map and fires the native event after which react-native-maps mounts its children. */
function renderReadyMap(props: Partial<MapViewProps> = {}, service = googleMap): void {
  render(
    <service.MapView
      initialRegion={REGION}
      colorScheme="light"
      isInteractive
      onLoad={jest.fn()}
      {...props}
    />,
  );
  fireEvent(screen.root, 'mapReady');
}

function renderMarker(onPress?: () => void): void {
  const marker = (
    <googleMap.Marker
      coordinates={{ lat: 41.92, lng: -87.7 }}
      accessibilityLabel="Moving"
      zIndex={1}
      onPress={onPress}
    >
      <Text>$25/hr</Text>
    </googleMap.Marker>
  );
  renderReadyMap({ children: marker });
}

describe('MapView', () => {
  it('opens the Google provider on initialRegion', () => {
    renderReadyMap();

    expect(screen.UNSAFE_getByType(MapView).props).toMatchObject({
      provider: 'google',
      initialRegion: NATIVE_REGION,
    });
  });

  it.each(['light', 'dark'] as const)('applies the %s style', (colorScheme) => {
    renderReadyMap({ colorScheme });

    expect(screen.root).toHaveProp('customMapStyleString', JSON.stringify(MAP_STYLES[colorScheme]));
  });

  it('does not call onLoad while a ready Google map has no tiles', () => {
    const onLoad = jest.fn();

    renderReadyMap({ onLoad });

    expect(onLoad).not.toHaveBeenCalled();
  });

  it('calls onLoad when a Google map has drawn its tiles', () => {
    const onLoad = jest.fn();
    renderReadyMap({ onLoad });

    fireEvent(screen.root, 'mapLoaded');

    expect(onLoad).toHaveBeenCalledTimes(1);
  });

  it('calls onLoad when a map of the default provider is ready', () => {
    const onLoad = jest.fn();

    renderReadyMap({ onLoad }, createMapService({ provider: 'default', isConfigured: true }));

    expect(onLoad).toHaveBeenCalledTimes(1);
  });

  it('reports the visible region after a gesture', () => {
    const onRegionChange = jest.fn();
    renderReadyMap({ onRegionChange });

    fireEvent(screen.root, 'regionChangeComplete', { nativeEvent: { region: NATIVE_REGION } });

    expect(onRegionChange).toHaveBeenCalledWith(REGION);
  });

  it.each([
    ['press', 1],
    ['marker-press', 0],
  ])('handles the native action %s with %i onPress calls', (action, expectedCallCount) => {
    const onPress = jest.fn();
    renderReadyMap({ onPress });

    fireEvent(screen.root, 'press', { nativeEvent: { action } });

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('animates the camera in moveToRegion', () => {
    const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();
    const ref = createRef<MapViewHandle>();
    renderReadyMap({ ref });

    ref.current?.moveToRegion(REGION);

    expect(animateToRegion).toHaveBeenCalledWith(NATIVE_REGION, 300);
  });
});

describe('Marker', () => {
  it('centres its children on the coordinates', () => {
    renderMarker();

    expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
      coordinate: { latitude: 41.92, longitude: -87.7 },
      anchor: { x: 0.5, y: 0.5 },
    });
  });

  it('calls onPress', () => {
    const onPress = jest.fn();
    renderMarker(onPress);

    fireEvent.press(screen.getByLabelText('Moving'), { stopPropagation: jest.fn() });

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it.each([
    [499, true],
    [500, false],
  ])('after %i ms has tracksViewChanges %s', (elapsedMs, expected) => {
    jest.useFakeTimers();
    renderMarker();

    act(() => jest.advanceTimersByTime(elapsedMs));

    expect(screen.getByLabelText('Moving')).toHaveProp('tracksViewChanges', expected);
  });
});

describe('Circle', () => {
  it('converts radiusKm to metres', () => {
    const circle = (
      <googleMap.Circle centre={REGION} radiusKm={0.8} fillColor="blue" strokeColor="blue" />
    );

    renderReadyMap({ children: circle });

    expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({ radius: 800 });
  });
});
