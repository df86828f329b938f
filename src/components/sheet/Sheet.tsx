import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/hooks/useRuntime';
import { createStyles, radii, spacing, spring } from '@/theme';

import { Text } from '../Text';
import { SheetModal, type SheetModalProps } from './SheetModal';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 900;

interface SheetProps extends SheetModalProps {
  /** Replaces the visible title. */
  header?: ReactNode;
  isFullHeight?: boolean;
  /** Set when `children` bring their own scroll view and padding. */
  hasCustomBody?: boolean;
}

/** A bottom sheet that stays above the keyboard. Render it from `useOpenSheet`. */
export function Sheet({
  title,
  header,
  isFullHeight,
  hasCustomBody,
  onDismiss,
  onShown,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { screenReader } = useServices();
  const headingRef = useRef<View>(null);
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event, isCompleted) => {
      if (isCompleted && (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY)) {
        scheduleOnRN(onDismiss);
      }
      dragOffset.set(withSpring(0, spring));
    });

  function handleShown(): void {
    if (headingRef.current) screenReader.moveFocus(headingRef.current);
    onShown?.();
  }

  return (
    <SheetModal title={title} onDismiss={onDismiss} onShown={handleShown}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.sm }]}
      >
        <Animated.View
          style={[
            styles.panel,
            isFullHeight && styles.fullHeight,
            { paddingBottom: insets.bottom },
            dragStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View ref={headingRef} accessible role="heading" aria-label={title}>
                <View style={styles.handle} />
                {!header && (
                  <Text variant="titleSmall" numberOfLines={4} style={styles.title}>
                    {title}
                  </Text>
                )}
              </View>
              {header}
            </View>
          </GestureDetector>
          {hasCustomBody ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.body}
            >
              {children}
            </ScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </SheetModal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.separator}`,
  },
  fullHeight: { flexGrow: 1 },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.controlBorder,
  },
  title: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  body: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
}));
