/** Returns `previous` if it has the same items as `next`, so that unchanged arrays keep their reference. */
export function reuseIfEqual<Item>(previous: readonly Item[], next: readonly Item[]): readonly Item[] {
  const isEqual = previous.length === next.length && previous.every((item, index) => item === next[index]);
  return isEqual ? previous : next;
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  const chunks: Item[][] = [];
  for (let start = 0; start < items.length; start += chunkSize) {
    chunks.push(items.slice(start, start + chunkSize));
  }
  return chunks;
}

export function appendToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}
