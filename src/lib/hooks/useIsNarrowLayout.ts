import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** Returns true when a small screen or large text leaves no room for side-by-side content. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
