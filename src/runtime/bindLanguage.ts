import type { CoreStores } from './coreStores';

export function bindLanguage(_stores: CoreStores): Promise<void> {
  return Promise.resolve();
}
