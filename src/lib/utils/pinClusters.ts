import Supercluster from 'supercluster';

import type { JobPin } from '../api/models';
import { formatCoordinates, type Coordinates } from './coordinates';
import { getZoomLevel, TILE_SIZE_PX, type MapRegion } from './mapRegion';

export interface PinCluster extends Coordinates {
  jobCount: number;
  /** The zoom level at which the cluster splits. */
  expansionZoom: number;
}

type JobMarker =
  { kind: 'pin'; key: string; pin: JobPin } | { kind: 'cluster'; key: string; cluster: PinCluster };

type PinIndex = Supercluster<JobPin, { jobCount: number }>;

// Custom markers are slow on Android. With the search centre's marker, at most 60 are mounted.
const MAX_MARKER_COUNT = 59;
const CLUSTER_RADIUS_PX = 64;
const MAX_CLUSTER_ZOOM = 14;
// Markers just outside the viewport are included, so that a short pan reveals no empty edge.
const VIEWPORT_HALF_SPAN_RATIO = 0.75;

export function createPinIndex(pins: JobPin[]): PinIndex {
  const index: PinIndex = new Supercluster({
    radius: CLUSTER_RADIUS_PX,
    extent: TILE_SIZE_PX,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: ({ jobCount }) => ({ jobCount }),
    reduce: (total, { jobCount }) => {
      total.jobCount += jobCount;
    },
  });
  return index.load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );
}

function getMarkersAtZoom(index: PinIndex, region: MapRegion, zoom: number): JobMarker[] {
  const latSpan = region.latDelta * VIEWPORT_HALF_SPAN_RATIO;
  const lngSpan = region.lngDelta * VIEWPORT_HALF_SPAN_RATIO;
  const features = index.getClusters(
    [region.lng - lngSpan, region.lat - latSpan, region.lng + lngSpan, region.lat + latSpan],
    zoom,
  );

  return features.map(({ properties, geometry }) => {
    if (!('cluster' in properties)) {
      return { kind: 'pin', key: formatCoordinates(properties), pin: properties };
    }
    const [lng = 0, lat = 0] = geometry.coordinates;
    const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
    const cluster = { lat, lng, jobCount: properties.jobCount, expansionZoom };
    return { kind: 'cluster', key: `cluster:${formatCoordinates(cluster)}`, cluster };
  });
}

/** Returns the markers for `region`, clustered at a lower zoom level while there are too many. */
export function getVisibleMarkers(
  index: PinIndex,
  region: MapRegion,
  widthPx: number,
): JobMarker[] {
  let zoom = Math.round(getZoomLevel(region, widthPx));
  let markers = getMarkersAtZoom(index, region, zoom);
  while (markers.length > MAX_MARKER_COUNT && zoom > 0) {
    zoom -= 1;
    markers = getMarkersAtZoom(index, region, zoom);
  }
  return markers;
}
