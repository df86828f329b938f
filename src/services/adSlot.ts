export type AdSlot = object;

export function createAdSlot(): AdSlot {
  return {};
}
