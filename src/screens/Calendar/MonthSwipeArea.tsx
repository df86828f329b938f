import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations, spacing, spring, useTheme } from '@/theme';

import type { MonthNavigation } from './useSelectedDate';

const ACTIVATION_DISTANCE = 14;
const SHIFT_THRESHOLD = 56;

interface MonthSwipeAreaProps extends Omit<MonthNavigation, 'month'> {
  children: ReactNode;
}

/** Moves `children` with the finger. A swipe against the reading direction shows the next month. */
export function MonthSwipeArea({ canShiftMonth, shiftMonth, children }: MonthSwipeAreaProps): ReactElement {
  const { isRtl } = useTheme();
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);

  function finishSwipe(translationX: number): void {
    const isForward = isRtl ? translationX > 0 : translationX < 0;
    const monthOffset = isForward ? 1 : -1;
    if (Math.abs(translationX) < SHIFT_THRESHOLD || !canShiftMonth(monthOffset)) {
      offset.set(withSpring(0, spring));
      return;
    }
    shiftMonth(monthOffset);
    const entryOffset = translationX - Math.sign(translationX) * width;
    offset.set(
      withSequence(withTiming(entryOffset, { duration: 0 }), withTiming(0, { duration: durations.medium })),
    );
  }

  const gesture = Gesture.Pan()
    .withTestId('swipe-month')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    // The screen's edges belong to the system's back gesture.
    .hitSlop({ horizontal: -spacing.lg })
    .onUpdate((event) => offset.set(event.translationX))
    .onEnd((event, isCompleted) => scheduleOnRN(finishSwipe, isCompleted ? event.translationX : 0));

  const contentStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offset.get()) / width,
    transform: [{ translateX: offset.get() }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
