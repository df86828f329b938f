import type { PermissionResponse } from 'expo';

export type PermissionState = 'granted' | 'denied' | 'undetermined';

/** A device capability that the user must allow. */
export interface PermissionSource {
  getPermission(): Promise<PermissionState>;
  /** Shows the system prompt, unless the permission is granted or the system no longer asks for it. */
  requestPermission(): Promise<PermissionState>;
}

type NativePermissionCall = () => Promise<PermissionResponse>;

function getPermissionState({ granted, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  // Android can report the status "denied" before the first prompt, so `status` is not used.
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createPermissionSource(
  getNativePermission: NativePermissionCall,
  requestNativePermission: NativePermissionCall,
): PermissionSource {
  const getPermission = async (): Promise<PermissionState> => getPermissionState(await getNativePermission());
  return {
    getPermission,
    async requestPermission() {
      const state = await getPermission();
      if (state !== 'undetermined') return state;
      return (await requestNativePermission()).granted ? 'granted' : 'denied';
    },
  };
}
