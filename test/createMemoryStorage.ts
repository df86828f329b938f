import type { FakeEnvironment } from '../dev/fakes/types';

export function createMemoryStorage(): FakeEnvironment['systemStorage'] {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: (key) => valuesByKey.get(key) ?? null,
    setItem: (key, value) => void valuesByKey.set(key, value),
    removeItem: (key) => void valuesByKey.delete(key),
  };
}
