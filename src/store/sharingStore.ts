import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SharingApi, SharingResult } from '@/api/sharing';
import type { Invite } from '@/domain/invites';

import type { EntitlementStore } from './entitlementStore';
import type { RemovedListStore } from './removedListStore';
import type { SyncStore } from './syncStore';

/** Each action that succeeds resolves after a sync, so the lists and memberships show its effect. */
interface SharingState {
  /** Null for a list without a valid code; absent until loaded. */
  invitesByListId: Record<string, Invite | null>;
  /** The code of the last join if the free limit blocked it, so that it need not be typed again. */
  blockedInviteCode: string | null;
  loadInvite(listId: string): Promise<SharingResult<Invite | null>>;
  /** Shares the list if it is private, and replaces its code. */
  createInvite(listId: string): Promise<SharingResult<Invite>>;
  joinList(code: string): Promise<SharingResult<{ listId: string }>>;
  removeMember(listId: string, userId: string): Promise<SharingResult>;
  leaveList(listId: string, userId: string): Promise<SharingResult>;
  stopSharing(listId: string): Promise<SharingResult>;
}

export type SharingStore = StoreApi<SharingState>;

interface SharingDependencies {
  api: SharingApi;
  entitlementStore: EntitlementStore;
  removedListStore: RemovedListStore;
  syncStore: SyncStore;
}

export function createSharingStore({
  api,
  entitlementStore,
  removedListStore,
  syncStore,
}: SharingDependencies): SharingStore {
  const { syncNow } = syncStore.getState();

  /** Syncs after a success, and after a 402, which means that the entitlement or the shared lists may be stale. */
  async function syncAfterRequest<Data>(result: SharingResult<Data>): Promise<SharingResult<Data>> {
    const isOverLimit = result.error === 'shared_list_limit';
    if (isOverLimit) await entitlementStore.getState().refreshEntitlement();
    if (isOverLimit || !result.error) await syncNow();
    return result;
  }

  return createStore<SharingState>((set, get) => {
    // A code gives access to a list, so the next account must not see it.
    entitlementStore.subscribe(({ accountId }, previous) => {
      if (accountId !== previous.accountId) set({ invitesByListId: {}, blockedInviteCode: null });
    });

    function setInvite(listId: string, invite: Invite | null): void {
      set({ invitesByListId: { ...get().invitesByListId, [listId]: invite } });
    }

    return {
      invitesByListId: {},
      blockedInviteCode: null,

      async loadInvite(listId) {
        const previousInvite = get().invitesByListId[listId];
        const result = await api.getCurrentInvite(listId);
        const isStale = get().invitesByListId[listId] !== previousInvite;
        if (!result.error && !isStale) setInvite(listId, result.data);
        return result;
      },

      async createInvite(listId) {
        // The queue can hold the list itself, or the deletion that frees the user's shared list.
        await syncNow();
        const result = await api.createInvite(listId);
        if (!result.error) setInvite(listId, result.data);
        return syncAfterRequest(result);
      },

      async joinList(code) {
        await syncNow();
        const result = await api.joinList(code);
        set({ blockedInviteCode: result.error === 'shared_list_limit' ? code : null });
        return syncAfterRequest(result);
      },

      async removeMember(listId, userId) {
        const result = await api.deleteMember(listId, userId);
        // The server has revoked the code, which that member knows.
        if (!result.error) setInvite(listId, null);
        return syncAfterRequest(result);
      },

      stopSharing: async (listId) => syncAfterRequest(await api.stopSharing(listId)),

      leaveList: (listId, userId) =>
        removedListStore.getState().suppressReport<SharingResult>(listId, async () => {
          // The server rejects edits that arrive after the membership has ended.
          if (!(await syncNow())) return { error: syncStore.getState().isOffline ? 'offline' : 'failed' };
          return syncAfterRequest(await api.deleteMember(listId, userId));
        }),
    };
  });
}
