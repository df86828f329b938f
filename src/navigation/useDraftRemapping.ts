import { useEffect } from 'react';

import { useRuntime } from '@/hooks/useRuntime';

/** Moves each quick add draft to the id that its level gets at a first sign-in. */
export function useDraftRemapping(): void {
  const { taskStore, draftsByNodeId } = useRuntime();

  useEffect(
    () =>
      taskStore.subscribe(({ newIdsByOldId }, previous) => {
        if (newIdsByOldId === previous.newIdsByOldId) return;
        const drafts = [...draftsByNodeId];
        draftsByNodeId.clear();
        for (const [nodeId, text] of drafts) draftsByNodeId.set(newIdsByOldId.get(nodeId) ?? nodeId, text);
      }),
    [taskStore, draftsByNodeId],
  );
}
