import { splitIntoChunks } from '@/domain/arrays';
import { createUndoEdit, type Edit } from '@/domain/edits';

import type { TaskStore } from './taskStore';

const MIN_BATCH_SIZE = 1000;
// Each batch rolls up the parents that it extends, so a fixed maximum keeps the total time linear.
const MAX_BATCH_COUNT = 20;

interface BatchOptions {
  createId: () => string;
  /** Receives the committed fraction, from 0 to 1. */
  onProgress: (progress: number) => void;
}

/** Resolves after pending renders and touches have been handled. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Commits an edit that creates many rows, parents first, and lets the screen render between batches. Resolves
 * with the function that undoes the whole edit, or with null if the tree was replaced meanwhile.
 */
export async function commitInBatches(
  taskStore: TaskStore,
  edit: Edit,
  { createId, onProgress }: BatchOptions,
): Promise<(() => void) | null> {
  await yieldToEventLoop();
  const { tree, accountId, commitChanges, commitEdit, retryWrites } = taskStore.getState();
  const isTreeCurrent = (): boolean => taskStore.getState().tree === tree;
  const changes = edit({ tree, accountId, now: new Date(), createId });
  const undoEdit = createUndoEdit(tree, changes);

  const batches = splitIntoChunks(
    changes,
    Math.max(MIN_BATCH_SIZE, Math.ceil(changes.length / MAX_BATCH_COUNT)),
  );
  for (const [index, batch] of batches.entries()) {
    if (!isTreeCurrent()) return null;
    commitChanges(batch);
    // A failed write does not stop the import: the store keeps the rows and reports the failure.
    await retryWrites();
    onProgress((index + 1) / batches.length);
    await yieldToEventLoop();
  }

  return () => {
    if (isTreeCurrent()) commitEdit(undoEdit);
  };
}
