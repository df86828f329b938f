import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ReducedMotionConfig, ReduceMotion, useReducedMotion } from 'react-native-reanimated';

import { ReduceMotionContext } from '@/hooks/useReduceMotion';

/** Provides the system's Reduce Motion setting: its value at launch, then each change. */
export function ReduceMotionProvider({ children }: { children: ReactNode }): ReactElement {
  const wasReducedAtLaunch = useReducedMotion();
  const [isMotionReduced, setIsMotionReduced] = useState(wasReducedAtLaunch);

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => subscription.remove();
  }, []);

  return (
    <ReduceMotionContext value={isMotionReduced}>
      {/* Reanimated reads the setting only at launch. */}
      {isMotionReduced !== wasReducedAtLaunch && (
        <ReducedMotionConfig mode={isMotionReduced ? ReduceMotion.Always : ReduceMotion.Never} />
      )}
      {children}
    </ReduceMotionContext>
  );
}
