import type { NodeTotals } from './tree/types';

// Keeps floating-point error from rounding 29 of 100 down to 28%.
const ROUNDING_TOLERANCE = 1e-9;

/** Returns the progress as a whole percentage, rounded down, and at most 99 while any leaf is open. */
export function getProgressPercent(node: NodeTotals): number {
  const percent = Math.floor(node.progress * 100 + ROUNDING_TOLERANCE);
  return node.doneLeafCount < node.leafCount ? Math.min(percent, 99) : percent;
}
