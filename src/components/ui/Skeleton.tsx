import type { ReactElement } from 'react';
import type { DimensionValue, ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { radii } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

const PULSE_ANIMATION: CSSAnimationProperties<ViewStyle> = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function Skeleton({
  width = '100%',
  height,
  radius = radii.small,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.border },
        !isMotionReduced && PULSE_ANIMATION,
      ]}
    />
  );
}
