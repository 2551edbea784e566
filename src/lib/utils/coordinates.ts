export interface Coordinates {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371.0088;
const KM_PER_MILE = 1.609344;

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function convertToWholeMiles(distanceKm: number): number {
  return Math.round(distanceKm / KM_PER_MILE);
}

/** Returns the haversine distance between two points. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const lngTerm = Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  const lngWeight = Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat));
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(latTerm + lngWeight * lngTerm)));
}

/** Returns the distance in whole km, at least 1, because a job's public point is approximate. */
export function getDisplayDistanceKm(from: Coordinates, to: Coordinates): number {
  return Math.max(1, Math.round(getDistanceKm(from, to)));
}

/** Rounds to 2 decimals (about 1 km), so that a search never sends an exact position. */
export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Math.round(lat * 100) / 100, lng: Math.round(lng * 100) / 100 };
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat},${lng}`;
}
