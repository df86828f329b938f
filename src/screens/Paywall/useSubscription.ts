import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SUBSCRIPTION_MANAGEMENT_URLS } from '@/domain/entitlement';
import { getPlanPeriod } from '@/domain/plans';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useFormatter } from '@/hooks/useFormatter';
import { useRuntime, useServices } from '@/hooks/useRuntime';
import { useTaskStore } from '@/hooks/useTaskStore';
import { hasUnverifiedReceipt } from '@/store/receiptStore';

interface Subscription {
  /** The plan with its renewal or end date. */
  summary: string;
  expiryDate: string;
  /** Set while the store retries a failed payment. */
  paymentWarning: string | null;
  /** Opens the subscriptions page of the store that sold the subscription. */
  openManagementPage(): Promise<void>;
}

/** Describes the account's current or last subscription. Returns null if it never had one. */
export function useSubscription(): Subscription | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { links } = useServices();
  const entitlement = useEntitlement();
  if (!entitlement?.expiresAt || !entitlement.store) return null;

  const { productId, status, store, willRenew } = entitlement;
  const period = getPlanPeriod(productId);
  const plan = period ? t(`premium.plan.${period}`) : t('premium.name');
  const date = formatDate(new Date(entitlement.expiresAt), 'long');
  const isOverdue = status === 'grace';

  return {
    summary: t(willRenew && !isOverdue ? 'premium.planRenews' : 'premium.planEnds', { plan, date }),
    expiryDate: date,
    paymentWarning: isOverdue ? t('premium.paymentOverdue', { date }) : null,
    openManagementPage: () => links.openUrl(SUBSCRIPTION_MANAGEMENT_URLS[store]),
  };
}

/** Returns true while the user has paid and the server has not answered, also if the session has expired. */
export function useHasUnverifiedReceipt(): boolean {
  const accountId = useTaskStore((state) => state.accountId);
  return useStore(useRuntime().receiptStore, (state) => hasUnverifiedReceipt(state, accountId));
}
