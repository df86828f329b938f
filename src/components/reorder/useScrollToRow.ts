import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import type { FlatList } from 'react-native';

// Rows near the target render and get their real heights during this time, which moves the target.
const TRACKING_DURATION_MS = 1_500;

interface ScrollToRowProps {
  ref: RefObject<FlatList<string> | null>;
  onContentSizeChange: () => void;
  onScrollBeginDrag: () => void;
}

/** Returns the list props that center the row `targetId` each time it changes, until the user scrolls. */
export function useScrollToRow(ids: readonly string[], targetId: string | undefined): ScrollToRowProps {
  const listRef = useRef<FlatList<string>>(null);
  const trackingEndsAt = useRef(0);

  function scrollToTarget(): void {
    if (targetId === undefined || Date.now() > trackingEndsAt.current) return;
    const index = ids.indexOf(targetId);
    if (index >= 0) listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }

  const startTracking = useEffectEvent(() => {
    trackingEndsAt.current = Date.now() + TRACKING_DURATION_MS;
    scrollToTarget();
  });
  useEffect(() => startTracking(), [targetId]);

  return {
    ref: listRef,
    onContentSizeChange: () => requestAnimationFrame(scrollToTarget),
    onScrollBeginDrag: () => {
      trackingEndsAt.current = 0;
    },
  };
}
