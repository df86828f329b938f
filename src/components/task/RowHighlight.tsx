import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { durations, useTheme } from '@/theme';

const HIGHLIGHT_DURATION_MS = 4_000;

/** Tints the row that a search result or a link leads to, then fades. */
export function RowHighlight(): ReactElement {
  const { accent } = useTheme();
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    // By default Reduce Motion skips the delay, which would hide the highlight at once.
    opacity.set(
      withDelay(HIGHLIGHT_DURATION_MS, withTiming(0, { duration: durations.long }), ReduceMotion.Never),
    );
  }, [opacity]);

  return (
    <Animated.View
      testID="row-highlight"
      style={[StyleSheet.absoluteFill, { backgroundColor: accent.tint }, fadeStyle]}
    />
  );
}
