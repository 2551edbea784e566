import { convertToRadians, getDistanceKm, type Coordinates } from './coordinates';

/** A map viewport: its centre, and its height and width in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

const KM_PER_LAT_DEGREE = 111.2;
export const TILE_SIZE_PX = 256;
const FRAMED_POINT_COUNT = 5;
const FRAME_MARGIN_RATIO = 1.3;
const MIN_FRAME_RADIUS_KM = 3;
const MIN_PAN_DISTANCE_KM = 1.5;

/** Returns the smallest region that contains the circle of `radiusKm` around `centre`. */
export function getRegionAround(centre: Coordinates, radiusKm: number): MapRegion {
  const latDelta = (2 * radiusKm) / KM_PER_LAT_DEGREE;
  const lngDelta = latDelta / Math.cos(convertToRadians(centre.lat));
  return { lat: centre.lat, lng: centre.lng, latDelta, lngDelta };
}

/** Returns a region around `centre` that contains the FRAMED_POINT_COUNT nearest `points`. */
export function frameNearestPoints(centre: Coordinates, points: Coordinates[]): MapRegion {
  const nearestDistancesKm = points
    .map((point) => getDistanceKm(centre, point))
    .sort((first, second) => first - second)
    .slice(0, FRAMED_POINT_COUNT);
  const radiusKm = Math.max(0, ...nearestDistancesKm) * FRAME_MARGIN_RATIO;
  return getRegionAround(centre, Math.max(MIN_FRAME_RADIUS_KM, radiusKm));
}

/** Returns the fractional Web Mercator zoom level of `region` in a view of `widthPx`. */
export function getZoomLevel(region: MapRegion, widthPx: number): number {
  return Math.log2((360 * widthPx) / (TILE_SIZE_PX * region.lngDelta));
}

export function getRegionAtZoom(centre: Coordinates, zoom: number, widthPx: number): MapRegion {
  const lngDelta = (360 * widthPx) / (TILE_SIZE_PX * 2 ** zoom);
  const latDelta = lngDelta * Math.cos(convertToRadians(centre.lat));
  return { lat: centre.lat, lng: centre.lng, latDelta, lngDelta };
}

/** Keeps the centre and width of `region`, and sets its height to `heightRatio` times that width. */
export function resizeRegion(region: MapRegion, heightRatio: number): MapRegion {
  const latDelta = region.lngDelta * Math.cos(convertToRadians(region.lat)) * heightRatio;
  return { ...region, latDelta };
}

/** The threshold exceeds the rounding error of a search centre, which is at most 0.8 km. */
export function isPannedAway(region: MapRegion, centre: Coordinates): boolean {
  return getDistanceKm(region, centre) > MIN_PAN_DISTANCE_KM;
}
