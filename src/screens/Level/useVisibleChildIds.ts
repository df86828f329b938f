import { useShallow } from 'zustand/react/shallow';

import { useSettingsStore } from '@/hooks/useSettingsStore';
import { useTaskStore } from '@/hooks/useTaskStore';

const NO_IDS: readonly string[] = [];

interface VisibleChildren {
  visibleIds: readonly string[];
  hiddenCount: number;
}

/** Applies "Hide completed" to the children of `nodeId`. The row `highlightedId` is always visible. */
export function useVisibleChildIds(nodeId: string, highlightedId: string | undefined): VisibleChildren {
  const hideCompleted = useSettingsStore((state) => state.deviceSettings.hideCompleted);
  const childIds = useTaskStore(({ tree }) => tree.getNode(nodeId)?.childIds ?? NO_IDS);
  const visibleIds = useTaskStore(
    useShallow(({ tree }) =>
      hideCompleted ? childIds.filter((id) => id === highlightedId || !tree.getTask(id)?.done) : childIds,
    ),
  );
  return { visibleIds, hiddenCount: childIds.length - visibleIds.length };
}
