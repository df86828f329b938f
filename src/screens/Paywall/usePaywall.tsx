import { useTranslation } from 'react-i18next';

import { useOpenSheet } from '@/components/sheet/SheetContext';
import { grantsPremium } from '@/domain/entitlement';
import { type BillingOutcome, isPurchaseError } from '@/domain/paywall';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowMessage } from '@/hooks/useSnackbar';

import { PaywallSheet } from './PaywallSheet';
import type { PaywallReason } from './types';

/** Returns the function that opens the Paywall. It resolves on close, with true if the user now has Premium. */
export function usePaywall(): (reason: PaywallReason) => Promise<boolean> {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const showMessage = useShowMessage();
  const { entitlementStore, purchaseStore } = useRuntime();

  function reportOutcomeAfterClose(outcome: BillingOutcome): void {
    if (isPurchaseError(outcome)) showMessage(t(`paywall.error.${outcome}`));
    else if (outcome !== 'cancelled') showMessage(t(`paywall.status.${outcome}.title`));
  }

  return async (reason) => {
    purchaseStore.getState().clearOutcome();
    await openSheet((close) => <PaywallSheet reason={reason} onClose={close} />);
    void purchaseStore.getState().runningAction?.then(reportOutcomeAfterClose);
    return grantsPremium(entitlementStore.getState().entitlement, new Date());
  };
}
