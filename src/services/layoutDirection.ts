export interface LayoutDirection {
  isRtl: boolean;
}

export function createLayoutDirection(): LayoutDirection {
  return { isRtl: false };
}
