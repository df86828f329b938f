import { useMemo } from 'react';

import type { TaskTree } from '@/domain/tree/types';

import { useTaskStore } from './useTaskStore';

/** Returns the result of `runQuery`, recomputed when the tree or `runQuery` changes. */
export function useTreeQuery<Result>(runQuery: (tree: TaskTree) => Result): Result {
  const tree = useTaskStore((state) => state.tree);
  const revision = useTaskStore((state) => state.revision);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `tree` changes in place, and `revision` says when.
  return useMemo(() => runQuery(tree), [runQuery, tree, revision]);
}
