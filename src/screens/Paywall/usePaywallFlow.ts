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
  /** True during any of the three actions, including its sign-in. */
  isRunning: boolean;
  purchasePlan(planId: string): Promise<void>;
  restorePurchases(): Promise<void>;
  resendReceipts(): Promise<void>;
  showPlans(): void;
}

export function usePaywallFlow(onRestoreCancelled?: () => void): PaywallFlow {
  const { t } = useTranslation();
  const { purchaseStore, receiptStore, services } = useRuntime();
  const { phase, outcome, purchasePlan, restorePurchases, clearOutcome } = useStore(purchaseStore);
  const isPremium = useIsPremium();
  const hasUnverifiedReceipt = useHasUnverifiedReceipt();
  const requireAccount = useRequireAccount();
  const { isRunning, runAction } = useExclusiveAction();

  function runWithAccount(signInMessage: string, action: () => Promise<void>): Promise<void> {
    return runAction(async () => {
      if (await requireAccount(signInMessage)) await action();
    });
  }

  function playOutcomeHaptic(newOutcome: BillingOutcome): void {
    if (newOutcome === 'purchased' || newOutcome === 'restored') services.haptics.playEffect('success');
  }

  return {
    status: getPaywallStatus({ phase, outcome, isPremium, hasUnverifiedReceipt }),
    purchaseError: isPurchaseError(outcome) ? outcome : null,
    isPurchasing: phase === 'purchasing',
    isRunning,
    showPlans: clearOutcome,

    purchasePlan: (planId) =>
      runWithAccount(t('premium.signInToBuy'), async () => playOutcomeHaptic(await purchasePlan(planId))),

    restorePurchases: () =>
      runWithAccount(t('premium.signInToRestore'), async () => {
        const restoreOutcome = await restorePurchases();
        if (restoreOutcome === 'cancelled') onRestoreCancelled?.();
        playOutcomeHaptic(restoreOutcome);
      }),

    resendReceipts: () =>
      runWithAccount(t('premium.signInToRestore'), receiptStore.getState().resendReceipts),
  };
}
