import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { TaskTree } from '@/domain/tree/types';
import { useTaskStore } from '@/hooks/useTaskStore';

import { ProgressBar } from './ProgressBar';

const MAX_SEGMENT_COUNT = 12;

function getSegments(tree: TaskTree, nodeId: string): number[] {
  const childIds = tree.getNode(nodeId)?.childIds ?? [];
  const segmentIds = childIds.length > 0 && childIds.length <= MAX_SEGMENT_COUNT ? childIds : [nodeId];
  return segmentIds.map((id) => tree.getNode(id)?.progress ?? 0);
}

interface NodeProgressBarProps {
  nodeId: string;
  isOnTint?: boolean;
}

/** One segment per child, each filled by that child's own progress. With many children it is one bar. */
export function NodeProgressBar({ nodeId, isOnTint }: NodeProgressBarProps): ReactElement {
  const segments = useTaskStore(useShallow(({ tree }) => getSegments(tree, nodeId)));
  return <ProgressBar segments={segments} isOnTint={isOnTint} />;
}
