import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../constants/theme';

/** Returns the distance from the screen's bottom edge at which a bar clears the home indicator. */
export function useBottomOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** Returns the bottom padding at which scrolled content clears the home indicator and tab bar. */
export function useBottomInset(): number {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return useBottomOffset() + (isInsideTabs ? sizes.tabBar : 0) + spacing.md;
}
