import { createContext, useContext } from 'react';
import type { GestureResponderEvent } from 'react-native';

type SetFocusReturnTarget = (pressEvent: GestureResponderEvent | undefined) => void;

export const FocusReturnContext = createContext<SetFocusReturnTarget>(() => undefined);

/** Returns the function that records a pressed control, so a sheet that it opens can return focus to it. */
export function useFocusReturn(): SetFocusReturnTarget {
  return useContext(FocusReturnContext);
}
