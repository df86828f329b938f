import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EntitlementApi, EntitlementResult, ReceiptSource } from '@/api/entitlement';
import type { KeyValueStorage } from '@/db/types';
import type { Entitlement } from '@/domain/entitlement';

import { createStoredValue } from './storedValue';

const STORAGE_KEY = 'premium/entitlement';

interface CachedEntitlement {
  /** The signed-in account. */
  accountId: string | null;
  /** Null until the server has answered for `accountId`. */
  entitlement: Entitlement | null;
}

interface EntitlementState extends CachedEntitlement {
  /** Clears the cached entitlement unless it belongs to `accountId`. */
  setAccountId(accountId: string | null): void;
  /** A failed request keeps the cached entitlement. */
  refreshEntitlement(): Promise<EntitlementResult>;
  /** Fails without a request unless `accountId` is the signed-in account. */
  verifyReceipt(accountId: string, receipt: string, source: ReceiptSource): Promise<EntitlementResult>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

const SIGNED_OUT_RESULT: EntitlementResult = { error: 'failed' };

export async function openEntitlementStore(
  api: EntitlementApi,
  keyValueStorage: KeyValueStorage,
): Promise<EntitlementStore> {
  const cache = createStoredValue<CachedEntitlement>(keyValueStorage, STORAGE_KEY);
  const cachedState = (await cache.read()) ?? { accountId: null, entitlement: null };
  let lastRequest = Promise.resolve(SIGNED_OUT_RESULT);

  return createStore<EntitlementState>((set, get) => {
    function saveState(state: CachedEntitlement): void {
      set(state);
      void cache.write(state);
    }

    /** Requests run one at a time, so a slow response cannot overwrite a newer one. */
    function enqueueRequest(
      accountId: string | null,
      sendRequest: () => Promise<EntitlementResult>,
    ): Promise<EntitlementResult> {
      const isSignedIn = (): boolean => accountId !== null && accountId === get().accountId;

      lastRequest = lastRequest.then(async () => {
        if (!isSignedIn()) return SIGNED_OUT_RESULT;
        const result = await sendRequest();
        if (!isSignedIn()) return SIGNED_OUT_RESULT;
        if (!result.error) saveState({ accountId, entitlement: result.data });
        return result;
      });
      return lastRequest;
    }

    return {
      ...cachedState,
      setAccountId(accountId) {
        if (accountId !== get().accountId) saveState({ accountId, entitlement: null });
      },
      refreshEntitlement: () => enqueueRequest(get().accountId, api.getEntitlement),
      verifyReceipt: (accountId, receipt, source) =>
        enqueueRequest(accountId, () => api.verifyReceipt(receipt, source)),
    };
  });
}
