import type { LocationPermission, LocationService } from '../../src/lib/services/location';
import type { Coordinates } from '../../src/lib/utils/coordinates';

export interface FakeLocationState {
  permission: LocationPermission;
  /** The user's answer to the system prompt. */
  promptResult: LocationPermission;
  isEnabled: boolean;
  lastKnownPosition: Coordinates | null;
  /** With 'pending', the position request never settles. */
  currentPosition: Coordinates | null | 'pending';
}

export interface FakeLocationService extends LocationService {
  state: FakeLocationState;
}

export function createFakeLocationService(
  overrides: Partial<FakeLocationState> = {},
): FakeLocationService {
  const state: FakeLocationState = {
    permission: 'undetermined',
    promptResult: 'granted',
    isEnabled: true,
    lastKnownPosition: null,
    currentPosition: null,
    ...overrides,
  };

  return {
    state,
    getPermission: () => Promise.resolve(state.permission),
    requestPermission() {
      const canPrompt = state.permission === 'undetermined' || state.permission === 'denied';
      if (canPrompt) state.permission = state.promptResult;
      return Promise.resolve(state.permission);
    },
    isEnabled: () => Promise.resolve(state.isEnabled),
    getLastKnownPosition: () => Promise.resolve(state.lastKnownPosition),
    getCurrentPosition: () =>
      new Promise((resolve) => {
        if (state.currentPosition !== 'pending') resolve(state.currentPosition);
      }),
  };
}
