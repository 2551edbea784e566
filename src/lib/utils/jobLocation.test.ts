import { buildJob } from '../../../test/builders';
import { buildDirectionsUrl, formatAddress, getExactPoint } from './jobLocation';

describe('getExactPoint', () => {
  it.each([
    [
      { hasExactLocation: true, lat: 41.9231, lng: -87.7012 },
      { lat: 41.9231, lng: -87.7012 },
    ],
    [{ hasExactLocation: false, lat: 41.9231, lng: -87.7012 }, null],
    [{ hasExactLocation: true }, null],
  ])('maps %j to %j', (fields, expected) => {
    expect(getExactPoint(buildJob(fields))).toEqual(expected);
  });
});

describe('formatAddress', () => {
  it.each([
    [undefined, 'Oak Park, IL'],
    ['100 Oak Park Ave', '100 Oak Park Ave, Oak Park, IL'],
    ['100 Oak Park, Unit 2', '100 Oak Park, Unit 2, Oak Park, IL'],
    ['812 Elm Ave, oak park', '812 Elm Ave, oak park'],
    ['812 Elm Ave, Chicago, IL 60304', '812 Elm Ave, Chicago, IL 60304'],
  ])('formats the address %p in Oak Park, IL', (address, expected) => {
    expect(formatAddress(buildJob({ address, placeLabel: 'Oak Park, IL' }))).toBe(expected);
  });
});

describe('buildDirectionsUrl', () => {
  it.each([
    ['ios', 'https://maps.apple.com/?daddr=1%20Elm%20%232%2C%20Cicero%2C%20IL'],
    ['android', 'geo:41.85,-87.75?q=1%20Elm%20%232%2C%20Cicero%2C%20IL'],
  ])('encodes the address for %s', (platform, expectedUrl) => {
    const job = buildJob({
      address: '1 Elm #2',
      placeLabel: 'Cicero, IL',
      approxLat: 41.85,
      approxLng: -87.75,
    });

    expect(buildDirectionsUrl(job, platform)).toBe(expectedUrl);
  });
});
