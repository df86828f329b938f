// Keeps floating-point error from rounding 29 of 100 down to 28%.
const ROUNDING_TOLERANCE = 1e-9;

/** Converts `fraction`, where 1 is 100%, to a whole percentage, rounded down. */
export function floorToPercent(fraction: number): number {
  return Math.floor(fraction * 100 + ROUNDING_TOLERANCE);
}
