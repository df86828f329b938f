import type { PermissionSource, PermissionState } from '@/services/permission';

import type { FakeEnvironment } from './types';

export interface FakePermission extends PermissionSource {
  /** Changes the permission, as the system settings would. */
  setPermission(state: PermissionState): void;
}

export function createFakePermission(
  { showPrompt, systemStorage }: FakeEnvironment,
  capability: string,
): FakePermission {
  const storageKey = `permission:${capability}`;
  const readState = (): PermissionState =>
    (systemStorage.getItem(storageKey) as PermissionState | null) ?? 'undetermined';
  const setPermission = (state: PermissionState): void => systemStorage.setItem(storageKey, state);

  return {
    setPermission,
    getPermission: () => Promise.resolve(readState()),
    async requestPermission() {
      if (readState() === 'undetermined') {
        const choice = await showPrompt({
          title: `Allow Stepwell to use ${capability}?`,
          choices: ['Allow', 'Don’t allow'],
        });
        setPermission(choice === 'Allow' ? 'granted' : 'denied');
      }
      return readState();
    },
  };
}
