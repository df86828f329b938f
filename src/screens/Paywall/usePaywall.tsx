import { useOpenSheet } from '@/components/sheet/SheetContext';
import { grantsPremium } from '@/domain/entitlement';
import { useRuntime } from '@/hooks/useRuntime';

import { PaywallSheet } from './PaywallSheet';
import type { PaywallReason } from './types';

/** Returns the function that opens the Paywall. It resolves on close, with true if the user now has Premium. */
export function usePaywall(): (reason: PaywallReason) => Promise<boolean> {
  const openSheet = useOpenSheet();
  const { entitlementStore } = useRuntime();

  return async (reason) => {
    await openSheet((close) => <PaywallSheet reason={reason} onClose={close} />);
    return grantsPremium(entitlementStore.getState().entitlement, new Date());
  };
}
