/** "leading" is revealed by a swipe along the reading direction, "trailing" by the opposite swipe. */
export type SwipeSide = 'leading' | 'trailing';

const LEADING_THRESHOLD = 88;
// The trailing action is destructive, so it needs a longer swipe.
const TRAILING_THRESHOLD = 150;

/** Returns the side whose action a release at `offset` runs. A positive `offset` is along the reading direction. */
export function getArmedSide(offset: number): SwipeSide | null {
  'worklet';
  if (offset >= LEADING_THRESHOLD) return 'leading';
  return offset <= -TRAILING_THRESHOLD ? 'trailing' : null;
}
