import type { PressableProps } from 'react-native';

export const LONG_PRESS_DELAY_MS = 350;
// A scroll or a swipe usually takes over the touch within this time, so it shows no pressed highlight.
const HIGHLIGHT_DELAY_MS = 100;

/** The props of a row that can be swiped or dragged. Pressable adds the two delays to time a long press. */
export const ROW_PRESS_DELAYS = {
  unstable_pressDelay: HIGHLIGHT_DELAY_MS,
  delayLongPress: LONG_PRESS_DELAY_MS - HIGHLIGHT_DELAY_MS,
} satisfies PressableProps;
