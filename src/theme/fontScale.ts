const MAX_FONT_SCALE = 1.65;
// Above this size, one long word no longer fits a narrow phone.
const MAX_SCALED_FONT_SIZE = 30;

/** Returns the largest factor by which the system's text size may enlarge `fontSize`. */
export function getMaxFontScale(fontSize: number): number {
  return Math.max(1, Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / fontSize));
}
