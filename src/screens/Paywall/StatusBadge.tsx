import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Icon, type IconName } from '@/components/Icon';
import { createStyles, radii, spring, useTheme } from '@/theme';

const BADGE_SIZE = 96;
const INITIAL_SCALE = 0.6;

/** A large checkbox-shaped tile that springs in. A null `icon` shows a spinner. */
export function StatusBadge({ icon }: { icon: IconName | null }): ReactElement {
  const styles = useStyles();
  const { colors, accent } = useTheme();
  const scale = useSharedValue(INITIAL_SCALE);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => scale.set(withSpring(1, spring)), [scale]);

  if (icon === 'checkmark') {
    return (
      <Animated.View aria-hidden style={[styles.badge, styles.checked, scaleStyle]}>
        <Svg width={BADGE_SIZE} height={BADGE_SIZE} viewBox="0 0 96 96">
          <Path
            d="M31 49l12 12 22-25"
            fill="none"
            stroke={colors.onColor}
            strokeWidth={8}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
    );
  }

  return (
    <Animated.View aria-hidden style={[styles.badge, scaleStyle]}>
      {icon ? (
        <Icon name={icon} size="xl" color={accent.main} />
      ) : (
        <ActivityIndicator size="large" color={accent.main} />
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, accent }) => ({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  checked: { backgroundColor: accent.main },
}));
