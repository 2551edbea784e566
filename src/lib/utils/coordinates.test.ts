import { getDisplayDistanceKm, getDistanceKm, roundCoordinates } from './coordinates';

describe('getDistanceKm', () => {
  it.each([
    { from: { lat: 34.1, lng: -118.3 }, to: { lat: 34.05, lng: -118.24 }, expectedKm: 7.8 },
    { from: { lat: 0, lng: 179.99 }, to: { lat: 0, lng: -179.99 }, expectedKm: 2.2 },
    { from: { lat: 41.88, lng: -87.63 }, to: { lat: 41.88, lng: -87.63 }, expectedKm: 0 },
  ])('returns $expectedKm km from $from to $to', ({ from, to, expectedKm }) => {
    expect(getDistanceKm(from, to)).toBeCloseTo(expectedKm, 1);
  });
});

describe('getDisplayDistanceKm', () => {
  it('rounds to whole km', () => {
    expect(getDisplayDistanceKm({ lat: 34.1, lng: -118.3 }, { lat: 34.05, lng: -118.24 })).toBe(8);
  });

  it('returns 1 for identical points', () => {
    expect(getDisplayDistanceKm({ lat: 34.1, lng: -118.3 }, { lat: 34.1, lng: -118.3 })).toBe(1);
  });
});

describe('roundCoordinates', () => {
  it.each([
    { lat: 34.0522, lng: -118.2437 },
    { lat: 34.0478, lng: -118.2361 },
  ])('rounds ($lat, $lng) to 2 decimals', (coordinates) => {
    expect(roundCoordinates(coordinates)).toEqual({ lat: 34.05, lng: -118.24 });
  });
});
