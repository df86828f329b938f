import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useReduceMotion } from '@/hooks/useReduceMotion';
import { opacities, scales, spring } from '@/theme';

import { useFocusReturn } from './sheet/FocusReturnContext';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'onPress'> {
  'aria-label': string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button that shrinks while pressed, or fades when Reduce Motion is on. */
export function PressableScale({ onPress, style, ...props }: PressableScaleProps): ReactElement {
  const isMotionReduced = useReduceMotion();
  const setFocusReturnTarget = useFocusReturn();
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
      onPress={(event) => {
        setFocusReturnTarget(event);
        onPress();
      }}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
