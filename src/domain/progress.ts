import { floorToPercent } from './percent';
import type { NodeTotals } from './tree/types';

/** Returns the progress as a whole percentage, rounded down, and at most 99 while any leaf is open. */
export function getProgressPercent(node: NodeTotals): number {
  const percent = floorToPercent(node.progress);
  return node.doneLeafCount < node.leafCount ? Math.min(percent, 99) : percent;
}
