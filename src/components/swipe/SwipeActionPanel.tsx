import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { durations, spacing, useTheme } from '@/theme';

import type { CustomAction } from '../getCustomActionProps';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { getToneColors } from '../tone';
import type { SwipeSide } from './swipeThresholds';

export interface SwipeAction extends CustomAction {
  icon: IconName;
}

interface SwipeActionPanelProps {
  side: SwipeSide;
  action: SwipeAction;
  offset: SharedValue<number>;
  armedSide: SharedValue<SwipeSide | null>;
}

/** What a swipe reveals: tinted before the threshold, and in full color past it. */
export function SwipeActionPanel({ side, action, offset, armedSide }: SwipeActionPanelProps): ReactElement {
  const theme = useTheme();
  const isLeading = side === 'leading';
  const tint = getToneColors(theme, isLeading ? 'accent' : 'danger');
  const armedBackground = isLeading ? theme.accent.main : theme.colors.danger;

  const armedOpacity = useDerivedValue(() =>
    withTiming(armedSide.get() === side ? 1 : 0, { duration: durations.short }),
  );
  const armedStyle = useAnimatedStyle(() => ({ opacity: armedOpacity.get() }));
  const revealStyle = useAnimatedStyle(() => {
    const isRevealed = isLeading ? offset.get() > 0 : offset.get() < 0;
    return { opacity: isRevealed ? 1 : 0 };
  });

  const renderContent = (backgroundColor: string, color: string): ReactElement => (
    <View style={[styles.content, !isLeading && styles.reversed, { backgroundColor }]}>
      <Icon name={action.icon} color={color} />
      <Text variant="label" color={color} numberOfLines={1}>
        {action.label}
      </Text>
    </View>
  );

  return (
    <Animated.View aria-hidden testID={`swipe-${side}`} style={[StyleSheet.absoluteFill, revealStyle]}>
      {renderContent(tint.background, tint.content)}
      <Animated.View testID={`swipe-${side}-armed`} style={[StyleSheet.absoluteFill, armedStyle]}>
        {renderContent(armedBackground, theme.colors.onColor)}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  reversed: { flexDirection: 'row-reverse' },
});
