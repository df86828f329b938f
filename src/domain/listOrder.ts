/** Sorts `listIds` by `listOrder`. Ids that `listOrder` lacks come last, in their given order. */
export function sortListIds(listIds: readonly string[], listOrder: readonly string[]): string[] {
  const existingIds = new Set(listIds);
  return [...new Set([...listOrder.filter((id) => existingIds.has(id)), ...listIds])];
}
