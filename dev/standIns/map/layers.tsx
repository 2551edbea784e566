import { createContext, useContext, type CSSProperties, type ReactElement } from 'react';
import { Image, Pressable, StyleSheet } from 'react-native';

import type { MapCircleProps, MapMarkerProps } from '../../../src/lib/services/map';
import { getRegionAround, type MapRegion } from '../../../src/lib/utils/mapRegion';
import chicagoImage from './chicago.png';
import { getPixelOffset, type Camera } from './projection';

const IMAGE_REGION = { lat: 41.8695, lng: -87.69285, latDelta: 0.1964, lngDelta: 0.2197 };
const LAND_COLOR = '#E9E6DF';
const STREET_COLOR = '#FAF9F6';
const STREET_GRID_SIZE_PX = 4000;
const STREET_SPACING_PX = 32;
const DARK_FILTER = 'invert(0.94) sepia(1) hue-rotate(168deg) saturate(1.6) brightness(0.8)';

export const CameraContext = createContext<Camera>({ x: 0, y: 0, worldSizePx: 0 });

function getRegionStyle(
  camera: Camera,
  { lat, lng, latDelta, lngDelta }: MapRegion,
): CSSProperties {
  const topLeft = getPixelOffset(camera, { lat: lat + latDelta / 2, lng: lng - lngDelta / 2 });
  const bottomRight = getPixelOffset(camera, { lat: lat - latDelta / 2, lng: lng + lngDelta / 2 });
  return {
    position: 'absolute',
    left: topLeft.x,
    top: topLeft.y,
    width: bottomRight.x - topLeft.x,
    height: bottomRight.y - topLeft.y,
  };
}

function getStreetGridStyle({ x, y, worldSizePx }: Camera): CSSProperties {
  const colorStops = `${STREET_COLOR} 1.5px, transparent 1.5px`;
  return {
    position: 'absolute',
    inset: -STREET_GRID_SIZE_PX / 2,
    backgroundColor: LAND_COLOR,
    backgroundImage: `linear-gradient(${colorStops}), linear-gradient(90deg, ${colorStops})`,
    backgroundSize: `${STREET_SPACING_PX}px ${STREET_SPACING_PX}px`,
    backgroundPositionX: (-x * worldSizePx) % STREET_SPACING_PX,
    backgroundPositionY: (-y * worldSizePx) % STREET_SPACING_PX,
  };
}

/** Draws an image of Chicago, and a generic street grid outside that image. */
export function Backdrop({
  isDark,
  onLoad,
}: {
  isDark: boolean;
  onLoad: () => void;
}): ReactElement {
  const camera = useContext(CameraContext);
  return (
    <div aria-hidden style={{ pointerEvents: 'none', filter: isDark ? DARK_FILTER : undefined }}>
      <div style={getStreetGridStyle(camera)} />
      <div style={getRegionStyle(camera, IMAGE_REGION)}>
        <Image source={chicagoImage} resizeMode="stretch" style={styles.image} onLoad={onLoad} />
      </div>
    </div>
  );
}

export function BrowserMarker({
  coordinates,
  accessibilityLabel,
  zIndex,
  onPress,
  children,
}: MapMarkerProps): ReactElement {
  const { x, y } = getPixelOffset(useContext(CameraContext), coordinates);
  return (
    <div
      data-lat={coordinates.lat}
      data-lng={coordinates.lng}
      style={{
        position: 'absolute',
        left: x,
        top: y,
        zIndex,
        width: 'max-content',
        translate: '-50% -50%',
      }}
    >
      <Pressable
        role={onPress ? 'button' : 'img'}
        aria-label={accessibilityLabel}
        onPress={onPress}
      >
        {children}
      </Pressable>
    </div>
  );
}

export function BrowserCircle({
  centre,
  radiusKm,
  fillColor,
  strokeColor,
}: MapCircleProps): ReactElement {
  const bounds = getRegionStyle(useContext(CameraContext), getRegionAround(centre, radiusKm));
  const outline = `2px solid ${strokeColor}`;
  return <div style={{ ...bounds, borderRadius: '50%', background: fillColor, outline }} />;
}

const styles = StyleSheet.create({ image: { width: '100%', height: '100%' } });
