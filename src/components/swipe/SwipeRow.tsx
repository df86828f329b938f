import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/hooks/useRuntime';
import { createStyles, durations, radii, spacing, spring, useTheme } from '@/theme';

import { type SwipeAction, SwipeActionPanel } from './SwipeActionPanel';
import { getArmedSide, type SwipeSide } from './swipeThresholds';

const ACTIVATION_DISTANCE = 14;
const SCROLL_TOLERANCE = 10;
const RETURN_SPRING = { ...spring, overshootClamping: true };

interface SwipeRowProps {
  /** Identifies the gesture in tests. */
  id: string;
  leadingAction: SwipeAction;
  /** The destructive action. The row slides out, and returns if it is still rendered afterward. */
  trailingAction: SwipeAction;
  children: ReactNode;
}

/** A row that follows the finger and runs an action when released past that side's threshold. */
export function SwipeRow({ id, leadingAction, trailingAction, children }: SwipeRowProps): ReactElement {
  const styles = useStyles();
  const { isRtl } = useTheme();
  const { haptics } = useServices();
  const { width: windowWidth } = useWindowDimensions();
  const directionSign = isRtl ? -1 : 1;
  const offset = useSharedValue(0);
  const armedSide = useSharedValue<SwipeSide | null>(null);
  // Most rows are never swiped, so the panels mount on the first swipe.
  const [hasBeenSwiped, setHasBeenSwiped] = useState(false);
  // Completing a task turns its leading action into "Reopen". The closing panel still names the action that ran.
  const [triggeredLeadingAction, setTriggeredLeadingAction] = useState<SwipeAction | null>(null);

  function showPanels(): void {
    setHasBeenSwiped(true);
    setTriggeredLeadingAction(null);
  }

  function playThresholdHaptic(): void {
    haptics.playEffect('light');
  }

  function triggerAction(side: SwipeSide): void {
    const action = side === 'leading' ? leadingAction : trailingAction;
    if (side === 'leading') setTriggeredLeadingAction(action);
    requestAnimationFrame(() => action.onTrigger());
  }

  const gesture = Gesture.Pan()
    .withTestId(`swipe-${id}`)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_TOLERANCE, SCROLL_TOLERANCE])
    // The screen's edges belong to the system's back gesture.
    .hitSlop({ horizontal: -spacing.lg })
    .onStart(() => scheduleOnRN(showPanels))
    .onUpdate((event) => {
      offset.set(event.translationX * directionSign);
      const side = getArmedSide(offset.get());
      if (side !== null && side !== armedSide.get()) scheduleOnRN(playThresholdHaptic);
      armedSide.set(side);
    })
    .onEnd((_event, isCompleted) => {
      const side = isCompleted ? getArmedSide(offset.get()) : null;
      const slideBack = withSpring(0, RETURN_SPRING, () => armedSide.set(null));
      if (side === 'trailing') {
        const slideOut = withTiming(-windowWidth, { duration: durations.short });
        offset.set(withSequence(slideOut, withDelay(durations.medium, slideBack)));
      } else {
        offset.set(slideBack);
      }
      if (side !== null) scheduleOnRN(triggerAction, side);
    });

  const contentStyle = useAnimatedStyle(() => ({
    borderRadius: Math.min(Math.abs(offset.get()), radii.control),
    transform: [{ translateX: offset.get() * directionSign }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.clip}>
        {hasBeenSwiped && (
          <>
            <SwipeActionPanel
              side="leading"
              action={triggeredLeadingAction ?? leadingAction}
              offset={offset}
              armedSide={armedSide}
            />
            <SwipeActionPanel side="trailing" action={trailingAction} offset={offset} armedSide={armedSide} />
          </>
        )}
        <Animated.View style={[styles.content, contentStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  clip: { overflow: 'hidden' },
  content: { overflow: 'hidden', backgroundColor: colors.card },
}));
