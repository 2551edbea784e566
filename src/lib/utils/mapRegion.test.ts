import {
  frameNearestPoints,
  getRegionAround,
  getRegionAtZoom,
  getZoomLevel,
  isPannedAway,
} from './mapRegion';

const ORIGIN = { lat: 0, lng: 0 };

describe('getRegionAround', () => {
  it('doubles lngDelta at latitude 60', () => {
    const region = getRegionAround({ lat: 60, lng: 10 }, 55.6);

    expect(region.latDelta).toBeCloseTo(1);
    expect(region.lngDelta).toBeCloseTo(2);
  });
});

describe('frameNearestPoints', () => {
  it('contains a single distant point with a margin', () => {
    expect(frameNearestPoints(ORIGIN, [{ lat: 0, lng: 0.2 }]).lngDelta).toBeCloseTo(0.52);
  });

  it('ignores points beyond the nearest 5', () => {
    const nearPoints = Array.from({ length: 5 }, () => ({ lat: 0, lng: 0.05 }));

    const region = frameNearestPoints(ORIGIN, [{ lat: 0, lng: 0.4 }, ...nearPoints]);

    expect(region.lngDelta).toBeCloseTo(0.13);
  });

  it('spans 6 km when there is no point', () => {
    expect(frameNearestPoints(ORIGIN, []).latDelta).toBeCloseTo(0.054, 3);
  });
});

describe('getZoomLevel', () => {
  it('inverts getRegionAtZoom', () => {
    expect(getZoomLevel(getRegionAtZoom(ORIGIN, 12, 390), 390)).toBeCloseTo(12);
  });
});

describe('isPannedAway', () => {
  it.each([
    { offsetDegrees: 0.005, expected: false },
    { offsetDegrees: 0.02, expected: true },
  ])('returns $expected for an offset of $offsetDegrees degrees', ({ offsetDegrees, expected }) => {
    const region = getRegionAround({ lat: offsetDegrees, lng: offsetDegrees }, 5);

    expect(isPannedAway(region, ORIGIN)).toBe(expected);
  });
});
