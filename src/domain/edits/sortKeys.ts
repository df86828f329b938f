import { generateNKeysBetween } from 'fractional-indexing';

import type { Change } from '@/domain/changes';

import { buildTaskChange } from './changeBuilders';
import type { EditContext } from './types';

const MAX_SORT_KEY_LENGTH = 100;

interface Insertion {
  parentNodeId: string;
  siblingIds: readonly string[];
  index: number;
  count: number;
}

interface SortKeyAllocation {
  sortKeys: string[];
  /** New keys for the siblings. Empty unless no valid key exists between the two adjacent keys. */
  siblingChanges: Change[];
}

/** Returns `count` keys between `lower` and `upper`, or null if the bounds are invalid or a key is too long. */
function generateKeys(lower: string | null, upper: string | null, count: number): string[] | null {
  try {
    const keys = generateNKeysBetween(lower, upper, count);
    return keys.every((key) => key.length <= MAX_SORT_KEY_LENGTH) ? keys : null;
  } catch {
    // The library throws if the bounds are equal or malformed.
    return null;
  }
}

/** Allocates ascending keys for `count` tasks that are inserted at `index` of `siblingIds`. */
export function allocateSortKeys(
  { tree, now }: EditContext,
  { parentNodeId, siblingIds, index, count }: Insertion,
): SortKeyAllocation {
  const getSortKey = (id: string | undefined): string | null => (id && tree.getTask(id)?.sortKey) ?? null;
  // The last position is also after the deleted siblings, so that a restored sibling keeps its position.
  const lower =
    index === siblingIds.length ? tree.getLastSortKey(parentNodeId) : getSortKey(siblingIds[index - 1]);
  const sortKeys = generateKeys(lower, getSortKey(siblingIds[index]), count);
  if (sortKeys) return { sortKeys, siblingChanges: [] };

  const siblingKeys = generateNKeysBetween(null, null, siblingIds.length + count);
  const insertedKeys = siblingKeys.splice(index, count);
  const siblingChanges = siblingIds.flatMap((id, siblingIndex) => {
    const sibling = tree.getTask(id);
    return sibling ? [buildTaskChange(now, sibling, { sortKey: siblingKeys[siblingIndex] })] : [];
  });
  return { sortKeys: insertedKeys, siblingChanges };
}
