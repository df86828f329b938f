import { useContext } from 'react';
import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

import { BlockSecondTapContext } from './DoubleTapGuard';
import { useFocusReturn } from './sheet/FocusReturnContext';

/** Returns the press handler of a control. A double tap calls `onPress` once, unless `isRepeatable` is true. */
export function usePressHandler(
  onPress: () => void,
  { isRepeatable = false }: { isRepeatable?: boolean } = {},
): (event?: GestureResponderEvent) => void {
  const setFocusReturnTarget = useFocusReturn();
  const blockSecondTap = useContext(BlockSecondTapContext);

  return (event) => {
    // A press from a screen reader or a keyboard has no position.
    const { pageX, pageY }: Partial<NativeTouchEvent> = event?.nativeEvent ?? {};
    if (!isRepeatable && pageX !== undefined && pageY !== undefined) blockSecondTap({ pageX, pageY });
    setFocusReturnTarget(event);
    onPress();
  };
}
