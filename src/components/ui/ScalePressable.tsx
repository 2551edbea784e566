import type { ReactElement } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { playPressHaptic } from '../../lib/haptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.8;
const PRESS_DURATION_MS = 100;

interface ScalePressableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. It dims while pressed, and also shrinks unless motion is reduced. */
export function ScalePressable({
  role = 'button',
  onPress,
  style,
  ...pressableProps
}: ScalePressableProps): ReactElement {
  const pressedScale = useReducedMotion() ? 1 : PRESSED_SCALE;
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));

  function handlePress(event: GestureResponderEvent): void {
    playPressHaptic();
    onPress?.(event);
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: PRESS_DURATION_MS }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: PRESS_DURATION_MS }))}
      style={[style, pressStyle]}
    />
  );
}
