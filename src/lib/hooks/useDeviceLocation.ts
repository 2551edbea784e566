import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import type { LocationPermission, LocationService } from '../services/location';
import { roundCoordinates, type Coordinates } from '../utils/coordinates';

export type LocationStatus =
  Exclude<LocationPermission, 'granted'> | 'servicesOff' | 'locating' | 'noFix' | 'located';

interface DeviceLocation {
  /** False until the permission and the system's cached position have been read. */
  isChecked: boolean;
  status: LocationStatus;
  /** Rounded to about 1 km. Null unless `status` is 'located'. */
  position: Coordinates | null;
}

interface LocationAccess {
  permission: LocationPermission;
  /** True when the permission is granted and the device's location is switched on. */
  isAvailable: boolean;
  lastKnownPosition: Coordinates | null;
}

interface LocationPermissionControl {
  /** Undefined until it has been read. */
  permission: LocationPermission | undefined;
  requestPermission: () => Promise<LocationPermission>;
}

interface PrecisePositionControl {
  requestPosition: () => void;
  isLocating: boolean;
  /** Why the last request gave no position. */
  failure: LocationStatus | null;
  clearFailure: () => void;
}

const locationKeys = {
  all: ['location'],
  access: ['location', 'access'],
  position: ['location', 'position'],
} as const;

// These queries read the device, so they run offline too, and on each return to the foreground.
const DEVICE_QUERY_OPTIONS = { networkMode: 'always', staleTime: 0, retry: false } as const;

async function readLocationAccess(location: LocationService): Promise<LocationAccess> {
  const permission = await location.getPermission();
  const isAvailable = permission === 'granted' && (await location.isEnabled());
  const position = isAvailable ? await location.getLastKnownPosition() : null;
  return { permission, isAvailable, lastKnownPosition: position && roundCoordinates(position) };
}

function useLocationAccess(): UseQueryResult<LocationAccess> {
  const { location } = useServices();
  return useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: locationKeys.access,
    queryFn: () => readLocationAccess(location),
  });
}

export function useLocationPermission(): LocationPermissionControl {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const { data: access } = useLocationAccess();

  async function requestPermission(): Promise<LocationPermission> {
    const permission = await location.requestPermission();
    void queryClient.invalidateQueries({ queryKey: locationKeys.all });
    return permission;
  }

  return { permission: access?.permission, requestPermission };
}

/** Returns the system's cached position at once, then a new fix. It never shows a prompt. */
export function useDeviceLocation(): DeviceLocation {
  const { location } = useServices();
  const { data: access, isPending } = useLocationAccess();
  const positionQuery = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: locationKeys.position,
    queryFn: async () => {
      const position = await location.getCurrentPosition('approximate');
      return position && roundCoordinates(position);
    },
    enabled: access?.isAvailable === true,
  });

  const noPosition = { isChecked: !isPending, position: null };
  if (!access) return { ...noPosition, status: isPending ? 'locating' : 'noFix' };
  if (access.permission !== 'granted') return { ...noPosition, status: access.permission };
  if (!access.isAvailable) return { ...noPosition, status: 'servicesOff' };

  const position = positionQuery.data ?? access.lastKnownPosition;
  if (!position) return { ...noPosition, status: positionQuery.isFetching ? 'locating' : 'noFix' };
  return { isChecked: true, position, status: 'located' };
}

/** Reads the unrounded position on request, and asks for the permission if it is missing. */
export function usePrecisePosition(
  onPosition: (position: Coordinates) => void,
): PrecisePositionControl {
  const { location } = useServices();
  const { requestPermission } = useLocationPermission();

  async function readPosition(): Promise<Coordinates | LocationStatus> {
    const permission = await requestPermission();
    if (permission !== 'granted') return permission;
    const position = await location.getCurrentPosition('precise');
    return position ?? ((await location.isEnabled()) ? 'noFix' : 'servicesOff');
  }

  const { mutate, reset, isPending, data } = useMutation({
    networkMode: 'always',
    mutationFn: readPosition,
    onSuccess: (result) => {
      if (typeof result !== 'string') onPosition(result);
    },
  });

  return {
    requestPosition: mutate,
    isLocating: isPending,
    failure: typeof data === 'string' ? data : null,
    clearFailure: reset,
  };
}
