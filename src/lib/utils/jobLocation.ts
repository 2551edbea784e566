import type { Job } from '../api/models';
import { formatCoordinates, type Coordinates } from './coordinates';

export function getApproximatePoint(job: Job): Coordinates {
  return { lat: job.approxLat, lng: job.approxLng };
}

/** Returns null when the employer set no pin, or when the viewer may not see it. */
export function getExactPoint({ hasExactLocation, lat, lng }: Job): Coordinates | null {
  return hasExactLocation && lat !== undefined && lng !== undefined ? { lat, lng } : null;
}

/** Returns "Logan Square" for the label "Logan Square, IL". */
export function getPlaceName({ placeLabel }: Pick<Job, 'placeLabel'>): string {
  return placeLabel.split(',')[0] ?? placeLabel;
}

/** Returns ["oak park", "il"] for "Oak Park, IL 60304". */
function splitAddress(address: string): string[] {
  return address.split(',').map((part) => part.replace(/[\d-]/g, '').trim().toLowerCase());
}

/** Returns the street address and its place, or only the place if the viewer may not see more. */
export function formatAddress({ address, placeLabel }: Job): string {
  if (!address) return placeLabel;

  // Autofill enters the town and the state after the street.
  const partsAfterStreet = splitAddress(address).slice(1);
  const includesPlace = splitAddress(placeLabel).some((part) => partsAfterStreet.includes(part));
  return includesPlace ? address : `${address}, ${placeLabel}`;
}

/** Returns a link that hands the address to the phone's maps app. */
export function buildDirectionsUrl(job: Job, platform: string): string {
  const address = encodeURIComponent(formatAddress(job));
  return platform === 'android'
    ? `geo:${formatCoordinates(getApproximatePoint(job))}?q=${address}`
    : `https://maps.apple.com/?daddr=${address}`;
}
