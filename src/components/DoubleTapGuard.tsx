import { createContext, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, useTheme } from '@/theme';

const DOUBLE_TAP_TIMEOUT_MS = 300;
const BLOCKER_SIZE = sizes.touchTarget;

interface TapPosition {
  pageX: number;
  pageY: number;
}

export const BlockSecondTapContext = createContext<(position: TapPosition) => void>(() => undefined);

function TouchBlocker({ pageX, pageY }: TapPosition): ReactElement {
  const { width: windowWidth } = useWindowDimensions();
  const distanceFromStart = useTheme().isRtl ? windowWidth - pageX : pageX;
  const position = { start: distanceFromStart - BLOCKER_SIZE / 2, top: pageY - BLOCKER_SIZE / 2 };
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View collapsable={false} style={[styles.blocker, position]} />
    </View>
  );
}

/**
 * Covers the position of a press for DOUBLE_TAP_TIMEOUT_MS. A press often puts another control at that position,
 * and the second tap of a double tap must not reach it.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [tapPosition, setTapPosition] = useState<TapPosition | null>(null);

  useEffect(() => {
    if (!tapPosition) return;
    const timeout = setTimeout(() => setTapPosition(null), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [tapPosition]);

  return (
    <BlockSecondTapContext value={setTapPosition}>
      {children}
      {tapPosition && <TouchBlocker {...tapPosition} />}
    </BlockSecondTapContext>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'box-none' },
  blocker: { position: 'absolute', width: BLOCKER_SIZE, height: BLOCKER_SIZE },
});
