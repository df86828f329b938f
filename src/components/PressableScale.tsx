import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useReduceMotion } from '@/hooks/useReduceMotion';
import { opacities, scales, spring } from '@/theme';

import { usePressHandler } from './usePressHandler';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'onPress'> {
  'aria-label': string;
  onPress: () => void;
  /** Accepts both taps of a double tap. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button that shrinks while pressed, or fades when Reduce Motion is on. */
export function PressableScale({
  onPress,
  isRepeatable,
  style,
  ...props
}: PressableScaleProps): ReactElement {
  const isMotionReduced = useReduceMotion();
  const handlePress = usePressHandler(onPress, { isRepeatable });
  const pressProgress = useSharedValue(0);
  const restingOpacity = props.disabled ? opacities.disabled : 1;
  const pressedOpacity = isMotionReduced ? opacities.disabled : restingOpacity;
  const pressedScale = isMotionReduced ? 1 : scales.pressed;

  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [restingOpacity, pressedOpacity]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => pressProgress.set(withSpring(1, spring))}
      onPressOut={() => pressProgress.set(withSpring(0, spring))}
      onPress={handlePress}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
