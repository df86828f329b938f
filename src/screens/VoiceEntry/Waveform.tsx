import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useReduceMotion } from '@/hooks/useReduceMotion';
import type { DictationStore } from '@/store/dictationStore';
import { createStyles, durations, radii, sizes, spacing } from '@/theme';

const BAR_WIDTH = 6;
// Each bar's share of the full height at the highest volume.
const BAR_SCALES = [
  0.14, 0.24, 0.44, 0.3, 0.66, 0.94, 0.54, 0.76, 1, 0.48, 0.7, 0.34, 0.54, 0.26, 0.16, 0.14,
];
const SILENT_AMPLITUDE = 0.3;

function Bar({ scale, volume }: { scale: number; volume: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const maxHeight = scale * sizes.fab;
  const heightStyle = useAnimatedStyle(() => ({
    height: Math.max(BAR_WIDTH, maxHeight * interpolate(volume.get(), [0, 1], [SILENT_AMPLITUDE, 1])),
  }));
  return <Animated.View style={[styles.bar, heightStyle]} />;
}

/** Bars that follow the input volume. They stay still when Reduce Motion is on. */
export function Waveform({ store }: { store: DictationStore }): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReduceMotion();
  const volume = useSharedValue(isMotionReduced ? 1 : 0);

  useEffect(() => {
    if (isMotionReduced) return undefined;
    return store.subscribe((state) => volume.set(withTiming(state.volume, { duration: durations.short })));
  }, [store, volume, isMotionReduced]);

  return (
    <View style={styles.bars}>
      {BAR_SCALES.map((scale, index) => (
        <Bar key={index} scale={scale} volume={volume} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ accent }) => ({
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    height: sizes.fab,
  },
  bar: { width: BAR_WIDTH, borderRadius: radii.round, backgroundColor: accent.main },
}));
