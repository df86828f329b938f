import { type ReactElement, useEffect, useRef } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { createStyles, durations, opacities, radii, scales, sizes, spring, useTheme } from '@/theme';

const INNER_SIZE = sizes.checkbox - 2 * sizes.borderStrong;

interface CheckboxProps {
  isChecked: boolean;
  /** From 0 to 1. An unchecked box fills from the bottom by this fraction. */
  progress?: number;
}

/** Draws a checkbox. The caller provides the control around it. */
export function Checkbox({ isChecked, progress = 0 }: CheckboxProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const scale = useSharedValue(1);
  const wasChecked = useRef(isChecked);

  useEffect(() => {
    if (isChecked && !wasChecked.current) {
      scale.set(
        withSequence(withTiming(scales.checked, { duration: durations.short }), withSpring(1, spring)),
      );
    }
    wasChecked.current = isChecked;
  }, [isChecked, scale]);

  const popStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const fillStyle = useAnimatedStyle(() => ({
    height: withTiming(INNER_SIZE * progress, { duration: durations.medium }),
  }));

  return (
    <Animated.View
      style={[styles.box, progress > 0 && styles.started, isChecked && styles.checked, popStyle]}
    >
      {isChecked ? (
        <Svg width={INNER_SIZE} height={INNER_SIZE} viewBox="0 0 22 22">
          <Path
            d="M6 11.5l3.4 3.4L16 7.8"
            fill="none"
            stroke={colors.onColor}
            strokeWidth={2.4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Animated.View style={[styles.fill, fillStyle]} />
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, accent }) => ({
  box: {
    width: sizes.checkbox,
    height: sizes.checkbox,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.checkbox,
    borderWidth: sizes.borderStrong,
    borderColor: colors.controlBorder,
  },
  started: { borderColor: accent.main },
  checked: { borderColor: accent.main, backgroundColor: accent.main },
  fill: { backgroundColor: accent.main, opacity: opacities.partialFill },
}));
