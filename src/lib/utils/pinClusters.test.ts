import fc from 'fast-check';

import { buildJobPin } from '../../../test/builders';
import { getRegionAround, getRegionAtZoom } from './mapRegion';
import { createPinIndex, getVisibleMarkers } from './pinClusters';

const CENTRE = { lat: 41.88, lng: -87.63 };
const PHONE_WIDTH_PX = 390;
const ADJACENT_PINS = [
  buildJobPin({ ...CENTRE, jobCount: 2 }),
  buildJobPin({ lat: 41.88, lng: -87.64, jobCount: 3 }),
];

describe('getVisibleMarkers', () => {
  it('merges adjacent pins into a cluster with the sum of their jobs', () => {
    const markers = getVisibleMarkers(
      createPinIndex(ADJACENT_PINS),
      getRegionAround(CENTRE, 25),
      PHONE_WIDTH_PX,
    );

    expect(markers).toMatchObject([
      { kind: 'cluster', cluster: { jobCount: 5, expansionZoom: 14 } },
    ]);
  });

  it('splits a cluster at its expansion zoom', () => {
    const region = getRegionAtZoom(CENTRE, 14, PHONE_WIDTH_PX);

    const markers = getVisibleMarkers(createPinIndex(ADJACENT_PINS), region, PHONE_WIDTH_PX);

    expect(markers.map((marker) => marker.kind)).toEqual(['pin', 'pin']);
  });

  it('omits pins far outside the region', () => {
    const index = createPinIndex([buildJobPin({ lat: 42.3, lng: -87.63 })]);

    expect(getVisibleMarkers(index, getRegionAround(CENTRE, 5), PHONE_WIDTH_PX)).toEqual([]);
  });

  it('includes pins on both sides of the antimeridian', () => {
    const index = createPinIndex([
      buildJobPin({ lat: -16.8, lng: 179.95 }),
      buildJobPin({ lat: -16.8, lng: -179.95 }),
    ]);

    const markers = getVisibleMarkers(
      index,
      getRegionAround({ lat: -16.8, lng: 179.99 }, 10),
      PHONE_WIDTH_PX,
    );

    expect(markers).toHaveLength(2);
  });

  it('returns 1 to 59 markers for 5,000 pins at any zoom level and screen width', () => {
    const pins = Array.from({ length: 5000 }, (_, index) =>
      buildJobPin({ lat: 41.53 + (index % 71) / 100, lng: -87.98 + Math.floor(index / 71) / 100 }),
    );
    const index = createPinIndex(pins);

    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 200 }),
        fc.integer({ min: 320, max: 1400 }),
        (radiusKm, widthPx) => {
          const region = getRegionAround(CENTRE, radiusKm);
          const markers = getVisibleMarkers(
            index,
            { ...region, latDelta: region.latDelta * 2.2 },
            widthPx,
          );
          return markers.length >= 1 && markers.length <= 59;
        },
      ),
      { seed: 1 },
    );
  });
});
