import type { User } from '@/api/types';
import type { Services } from '@/services/types';
import type { AccountStore } from '@/store/accountStore';
import type { PermissionStore } from '@/store/permissionStore';

interface PushRegistrationDependencies {
  services: Pick<Services, 'notifications' | 'pushGateway'>;
  accountStore: AccountStore;
  notificationPermissionStore: PermissionStore;
}

/**
 * Registers the push token once a user is signed in and notifications are allowed, in either order. It never
 * asks for the permission. Returns the function that stops it.
 */
export function startPushRegistration({
  services: { notifications, pushGateway },
  accountStore,
  notificationPermissionStore,
}: PushRegistrationDependencies): () => void {
  let registeredUser: User | null = null;

  async function registerDevice(): Promise<void> {
    const { user } = accountStore.getState();
    const isAllowed = notificationPermissionStore.getState().permission === 'granted';
    if (!pushGateway || !user || !isAllowed || user === registeredUser) return;
    registeredUser = user;
    try {
      await pushGateway.register(await notifications.getPushToken());
    } catch {
      // The app works without remote push, and the next start registers again.
      registeredUser = null;
    }
  }

  void registerDevice();
  const unsubscribeFunctions = [
    accountStore.subscribe(registerDevice),
    notificationPermissionStore.subscribe(registerDevice),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
