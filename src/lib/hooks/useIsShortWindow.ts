import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** Returns true when the screen is too short for a full-size illustration above its content. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
