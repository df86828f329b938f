import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { createStyles, durations, opacities, radii, sizes, spacing } from '@/theme';

interface ProgressBarProps {
  /** One fraction from 0 to 1 per segment. */
  segments: readonly number[];
  /** Draws the larger bar for a tinted header. */
  isOnTint?: boolean;
}

/** A decorative bar: the caller states the progress in text. */
export function ProgressBar({ segments, isOnTint = false }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.bar, isOnTint && styles.largeBar]}>
      {segments.map((progress, index) => (
        <View key={index} style={styles.segment}>
          <View style={[StyleSheet.absoluteFill, isOnTint ? styles.tintedTrack : styles.track]} />
          <SegmentFill progress={progress} />
        </View>
      ))}
    </View>
  );
}

function SegmentFill({ progress }: { progress: number }): ReactElement {
  const styles = useStyles();
  const percent = useDerivedValue(() => withTiming(progress * 100, { duration: durations.long }));
  const widthStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));
  return <Animated.View style={[styles.fill, widthStyle]} />;
}

const useStyles = createStyles(({ colors, accent }) => ({
  bar: { flexDirection: 'row', gap: spacing.xs, height: sizes.progressBar },
  largeBar: { height: sizes.progressBarLarge },
  segment: { flex: 1, overflow: 'hidden', borderRadius: radii.round },
  track: { backgroundColor: colors.controlBackground },
  tintedTrack: { backgroundColor: accent.main, opacity: opacities.track },
  fill: { height: '100%', backgroundColor: accent.main },
}));
