import * as Location from 'expo-location';

import { createLocationService } from './location';

jest.mock('expo-location', () => ({
  ...jest.requireActual<typeof Location>('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const { GRANTED, DENIED, UNDETERMINED } = Location.PermissionStatus;
const nativeLocation = jest.mocked(Location);
const service = createLocationService();

const POSITION: Location.LocationObject = {
  timestamp: 0,
  coords: {
    latitude: 41.8781,
    longitude: -87.6298,
    accuracy: 5,
    altitude: null,
    altitudeAccuracy: null,
    heading: null,
    speed: null,
  },
};

function buildPermission(
  status: Location.PermissionStatus,
  canAskAgain: boolean,
): Location.LocationPermissionResponse {
  return { status, canAskAgain, granted: status === GRANTED, expires: 'never' };
}

describe('permission', () => {
  it.each([
    [GRANTED, true, 'granted'],
    [UNDETERMINED, true, 'undetermined'],
    [DENIED, true, 'denied'],
    [DENIED, false, 'blocked'],
  ])('reads status %s with canAskAgain %s as %s', async (status, canAskAgain, expected) => {
    nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(
      buildPermission(status, canAskAgain),
    );

    expect(await service.getPermission()).toBe(expected);
  });

  it('requests the foreground permission', async () => {
    nativeLocation.requestForegroundPermissionsAsync.mockResolvedValue(
      buildPermission(GRANTED, true),
    );

    expect(await service.requestPermission()).toBe('granted');
  });
});

describe('getCurrentPosition', () => {
  it('returns the coordinates of the fix', async () => {
    nativeLocation.getCurrentPositionAsync.mockResolvedValue(POSITION);

    expect(await service.getCurrentPosition('precise')).toEqual({ lat: 41.8781, lng: -87.6298 });
  });

  it.each([
    ['precise', null],
    ['approximate', { lat: 41.8781, lng: -87.6298 }],
  ] as const)(
    'resolves a %s request whose fix has a 2 km error to %j',
    async (accuracy, expected) => {
      const coords = { ...POSITION.coords, accuracy: 2000 };
      nativeLocation.getCurrentPositionAsync.mockResolvedValue({ ...POSITION, coords });

      expect(await service.getCurrentPosition(accuracy)).toEqual(expected);
    },
  );

  it('shows no settings dialog for an approximate position', async () => {
    nativeLocation.getCurrentPositionAsync.mockResolvedValue(POSITION);

    await service.getCurrentPosition('approximate');

    expect(nativeLocation.getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    });
  });

  it('returns null when the request rejects', async () => {
    nativeLocation.getCurrentPositionAsync.mockRejectedValue(new Error('No location provider'));

    expect(await service.getCurrentPosition('approximate')).toBeNull();
  });

  it('returns null after 10 s when the request never settles', async () => {
    jest.useFakeTimers();
    nativeLocation.getCurrentPositionAsync.mockReturnValue(new Promise(jest.fn()));

    const position = service.getCurrentPosition('approximate');
    jest.advanceTimersByTime(10_000);

    expect(await position).toBeNull();
  });
});

describe('getLastKnownPosition', () => {
  it('returns null after 1 s when the request never settles', async () => {
    jest.useFakeTimers();
    nativeLocation.getLastKnownPositionAsync.mockReturnValue(new Promise(jest.fn()));

    const position = service.getLastKnownPosition();
    jest.advanceTimersByTime(1_000);

    expect(await position).toBeNull();
  });
});
