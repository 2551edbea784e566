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

/** Returns the street address and its place, or only the place if the viewer may not see more. */
export function formatAddress({ address, placeLabel }: Job): string {
  return address ? `${address}, ${placeLabel}` : placeLabel;
}

/** Returns a link that hands the address to the phone's maps app. */
export function buildDirectionsUrl(job: Job, platform: string): string {
  const address = encodeURIComponent(formatAddress(job));
  return platform === 'android'
    ? `geo:${formatCoordinates(getApproximatePoint(job))}?q=${address}`
    : `https://maps.apple.com/?daddr=${address}`;
}
