import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  type BillingOutcome,
  getPaywallStatus,
  isPurchaseError,
  type PaywallStatus,
  type PurchaseError,
} from '@/domain/paywall';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useRuntime } from '@/hooks/useRuntime';

import { useHasUnverifiedReceipt } from './useSubscription';
import { useRequireAccount } from '../Account/useRequireAccount';

export interface PaywallFlow {
  status: PaywallStatus | null;
  purchaseError: PurchaseError | null;
  isPurchasing: boolean;
  purchasePlan(planId: string): Promise<void>;
  restorePurchases(): Promise<void>;
  showPlans(): void;
}

export function usePaywallFlow(onRestoreCancelled?: () => void): PaywallFlow {
  const { t } = useTranslation();
  const { purchaseStore, services } = useRuntime();
  const { phase, purchasePlan, restorePurchases } = useStore(purchaseStore);
  const isPremium = useIsPremium();
  const hasUnverifiedReceipt = useHasUnverifiedReceipt();
  const requireAccount = useRequireAccount();
  const { runAction } = useExclusiveAction();
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);

  function showOutcome(newOutcome: BillingOutcome): void {
    if (newOutcome === 'purchased' || newOutcome === 'restored') services.haptics.play('success');
    setOutcome(newOutcome);
  }

  return {
    status: getPaywallStatus({ phase, outcome, isPremium, hasUnverifiedReceipt }),
    purchaseError: phase === 'idle' && isPurchaseError(outcome) ? outcome : null,
    isPurchasing: phase === 'purchasing',
    showPlans: () => setOutcome(null),

    purchasePlan: (planId) =>
      runAction(async () => {
        if (await requireAccount(t('premium.signInToBuy'))) showOutcome(await purchasePlan(planId));
      }),

    restorePurchases: () =>
      runAction(async () => {
        if (!(await requireAccount(t('premium.signInToRestore')))) return;
        const restoreOutcome = await restorePurchases();
        if (restoreOutcome === 'cancelled') onRestoreCancelled?.();
        showOutcome(restoreOutcome);
      }),
  };
}
