import type { ReactElement, ReactNode } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '@/theme';

const UNLIMITED_HEIGHT = 100_000;
// Removing a collapsed row must still move the rows below it: the drag library learns indexes from layout events.
const COLLAPSED_HEIGHT = 1;

interface CollapsibleProps {
  isCollapsed: boolean;
  /** Receives the expanded height. */
  onMeasure?: (height: number) => void;
  children: ReactNode;
}

/** Collapses while `isCollapsed`, and takes no touch or focus meanwhile. */
export function Collapsible({ isCollapsed, onMeasure, children }: CollapsibleProps): ReactElement {
  const contentHeight = useSharedValue(0);
  const expansion = useDerivedValue(() => withTiming(isCollapsed ? 0 : 1, { duration: durations.medium }));
  const heightStyle = useAnimatedStyle(() => ({
    maxHeight:
      expansion.get() === 1
        ? UNLIMITED_HEIGHT
        : Math.max(COLLAPSED_HEIGHT, contentHeight.get() * expansion.get()),
  }));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    contentHeight.set(layout.height);
    onMeasure?.(layout.height);
  }

  return (
    <Animated.View aria-hidden={isCollapsed} style={[isCollapsed && styles.collapsed, heightStyle]}>
      <View onLayout={handleLayout}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  collapsed: { overflow: 'hidden', pointerEvents: 'none' },
});
