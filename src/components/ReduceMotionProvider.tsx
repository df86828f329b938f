import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ReduceMotionContext } from '@/hooks/useReduceMotion';

/** Provides the system's Reduce Motion setting: its value at launch, then each change. */
export function ReduceMotionProvider({ children }: { children: ReactNode }): ReactElement {
  const [isMotionReduced, setIsMotionReduced] = useState(useReducedMotion());

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => subscription.remove();
  }, []);

  return <ReduceMotionContext value={isMotionReduced}>{children}</ReduceMotionContext>;
}
