import { getNodeTitle } from '@/domain/tree/nodes';
import type { TaskTree } from '@/domain/tree/types';
import { isolateText } from '@/i18n/isolateText';
import { shortenTitle } from '@/i18n/shortenTitle';

import { useTaskStore } from './useTaskStore';

// The text engine mirrors this character in a right-to-left paragraph.
const PATH_SEPARATOR = ' › ';

function formatPath(tree: TaskTree, nodeId: string, maxLevelCount: number): string {
  const node = tree.getNode(nodeId);
  const nodes = node ? [...tree.getAncestors(nodeId), node] : [];
  const formatTitles = (start: number, end?: number): string[] =>
    nodes.slice(start, end).map((pathNode) => isolateText(shortenTitle(getNodeTitle(pathNode))));

  if (nodes.length <= maxLevelCount) return formatTitles(0).join(PATH_SEPARATOR);
  const edgeCount = Math.floor(maxLevelCount / 2);
  return [...formatTitles(0, edgeCount), '…', ...formatTitles(-edgeCount)].join(PATH_SEPARATOR);
}

/** Returns the titles from the list down to `nodeId`. Past `maxLevelCount` levels, "…" replaces the middle. */
export function usePathText(nodeId: string, maxLevelCount = 3): string {
  return useTaskStore(({ tree }) => formatPath(tree, nodeId, maxLevelCount));
}
