import { convertToRadians, type Coordinates } from '../../../src/lib/utils/coordinates';
import type { MapRegion } from '../../../src/lib/utils/mapRegion';

interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A Web Mercator viewport. `x` and `y` are its centre, in a world that spans 0 to 1. */
export interface Camera extends Point {
  worldSizePx: number;
}

export function projectCoordinates({ lat, lng }: Coordinates): Point {
  const y = 0.5 - Math.asinh(Math.tan(convertToRadians(lat))) / (2 * Math.PI);
  return { x: 0.5 + lng / 360, y };
}

function unprojectLatitude(y: number): number {
  return (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
}

export function fitCamera(region: MapRegion, size: Size): Camera {
  const projectedLatDelta = region.latDelta / Math.cos(convertToRadians(region.lat));
  const pixelsPerDegree = Math.min(size.width / region.lngDelta, size.height / projectedLatDelta);
  return { ...projectCoordinates(region), worldSizePx: 360 * pixelsPerDegree };
}

export function getVisibleRegion(camera: Camera, size: Size): MapRegion {
  const halfHeight = size.height / 2 / camera.worldSizePx;
  return {
    lat: unprojectLatitude(camera.y),
    lng: (camera.x - 0.5) * 360,
    latDelta: unprojectLatitude(camera.y - halfHeight) - unprojectLatitude(camera.y + halfHeight),
    lngDelta: (360 * size.width) / camera.worldSizePx,
  };
}

/** Returns the offset of `coordinates` from the camera's centre, in pixels. */
export function getPixelOffset(camera: Camera, coordinates: Coordinates): Point {
  const { x, y } = projectCoordinates(coordinates);
  return { x: (x - camera.x) * camera.worldSizePx, y: (y - camera.y) * camera.worldSizePx };
}
