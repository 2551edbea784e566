import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, type ReactElement } from 'react';
import type * as ReactNative from 'react-native';
import { Platform, Text } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';

import { MAP_STYLES } from '../../constants/mapStyles';
import { createMapService } from './map';
import type { MapViewHandle, MapViewProps } from './mapView';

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
const OTHER_REGION = { ...REGION, lat: 34.05, lng: -118.24 };
const PADDING = { top: 50, bottom: 100 };
const googleMap = createMapService({ provider: 'google', isConfigured: true });

function buildMap(props: Partial<MapViewProps> = {}, service = googleMap): ReactElement {
  return (
    <service.MapView
      initialRegion={REGION}
      colorScheme="light"
      isInteractive
      isScreenFocused
      isMotionReduced={false}
      onLoad={jest.fn()}
      {...props}
    />
  );
}

/** Renders a map and fires the native event after which react-native-maps mounts its children. */
function renderReadyMap(props: Partial<MapViewProps> = {}, service = googleMap): void {
  render(buildMap(props, service));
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

beforeEach(() => jest.useFakeTimers());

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

  it('sets no padding before the map is ready', () => {
    render(buildMap({ padding: PADDING }));

    expect(screen.root).not.toHaveProp('mapPadding', expect.anything());
  });

  it('sets the padding of a ready map', () => {
    renderReadyMap({ padding: PADDING });

    expect(screen.root).toHaveProp('mapPadding', { top: 50, bottom: 100, left: 0, right: 0 });
  });
});

describe('MapView on a screen that loses focus', () => {
  it('unmounts the native map only on Android', () => {
    renderReadyMap();

    screen.rerender(buildMap({ isScreenFocused: false }));

    expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(Platform.OS === 'android' ? 0 : 1);
  });

  it('opens on the last visible region when the focus returns', () => {
    renderReadyMap({ initialRegion: OTHER_REGION });
    fireEvent(screen.root, 'regionChangeComplete', { nativeEvent: { region: NATIVE_REGION } });
    screen.rerender(buildMap({ initialRegion: OTHER_REGION, isScreenFocused: false }));

    screen.rerender(buildMap({ initialRegion: OTHER_REGION }));

    expect(screen.root).toHaveProp('initialRegion', NATIVE_REGION);
  });

  it('sets no padding on the new Android map before it is ready', () => {
    renderReadyMap({ padding: PADDING });
    screen.rerender(buildMap({ padding: PADDING, isScreenFocused: false }));

    screen.rerender(buildMap({ padding: PADDING }));

    expect(screen.root.props.mapPadding === undefined).toBe(Platform.OS === 'android');
  });
});

describe('MapViewHandle', () => {
  const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation();
  const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera').mockImplementation();
  const setCamera = jest.spyOn(MapView.prototype, 'setCamera').mockImplementation();
  const ref = createRef<MapViewHandle>();

  it.each([
    { isMotionReduced: false, expectedMs: 300 },
    { isMotionReduced: true, expectedMs: 0 },
  ])(
    'moves to a region in $expectedMs ms when isMotionReduced is $isMotionReduced',
    ({ isMotionReduced, expectedMs }) => {
      renderReadyMap({ ref, isMotionReduced });

      act(() => ref.current?.moveToRegion(REGION));
      jest.runOnlyPendingTimers();

      expect(animateToRegion).toHaveBeenCalledWith(NATIVE_REGION, expectedMs);
    },
  );

  it('opens on a region that was requested before the map was ready', () => {
    render(buildMap({ ref, initialRegion: OTHER_REGION }));

    act(() => ref.current?.moveToRegion(REGION));

    expect(screen.root).toHaveProp('initialRegion', NATIVE_REGION);
  });

  it('animates only the centre in moveToPoint', () => {
    renderReadyMap({ ref });

    ref.current?.moveToPoint({ lat: 41.92, lng: -87.7 });
    jest.runOnlyPendingTimers();

    expect(animateCamera).toHaveBeenCalledWith(
      { center: { latitude: 41.92, longitude: -87.7 } },
      { duration: 300 },
    );
  });

  it('sends no command in the frame of the call', () => {
    renderReadyMap({ ref });

    ref.current?.moveToPoint({ lat: 41.92, lng: -87.7 });

    expect(animateCamera).not.toHaveBeenCalled();
  });

  it('moves to a point without animation when motion is reduced', () => {
    renderReadyMap({ ref, isMotionReduced: true });

    ref.current?.moveToPoint({ lat: 41.92, lng: -87.7 });
    jest.runOnlyPendingTimers();

    expect(setCamera).toHaveBeenCalledWith({ center: { latitude: 41.92, longitude: -87.7 } });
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

  it("stops a press from bubbling to the map's onPress", () => {
    const stopPropagation = jest.fn();
    renderMarker();

    fireEvent.press(screen.getByLabelText('Moving'), { stopPropagation });

    expect(stopPropagation).toHaveBeenCalledTimes(1);
  });

  it.each([
    [499, true],
    [500, false],
  ])('after %i ms has tracksViewChanges %s', (elapsedMs, expected) => {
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
