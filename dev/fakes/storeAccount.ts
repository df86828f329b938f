import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import { PLAN_IDS } from '@/domain/plans';
import type { StoreTransaction } from '@/services/billing';

export type SubscriptionStatus = 'active' | 'grace' | 'expired' | 'refunded';

export interface Order {
  planId: string;
  accountId: string | null;
}

/** The app store's record of one customer. It is independent of the app's data and account. */
export interface StoreAccount {
  /** The identity of the customer's subscription, which all of its renewals share. */
  purchaseId: string;
  subscription: (Order & { transaction: StoreTransaction; isFinished: boolean }) | null;
  orderAwaitingApproval: Order | null;
}

const createRandomId = (): string => Math.random().toString(36).slice(2);

export function createStoreAccount(): StoreAccount {
  return { purchaseId: createRandomId(), subscription: null, orderAwaitingApproval: null };
}

function getExpiryDate(planId: string, status: SubscriptionStatus): Date {
  if (status === 'active') return addMonths(Date.now(), planId === PLAN_IDS.yearly ? 12 : 1);
  return addDays(Date.now(), status === 'grace' ? 10 : -10);
}

/** Returns a transaction whose receipt the dev server accepts. */
export function createTransaction(
  purchaseId: string,
  { planId, accountId }: Order,
  status: SubscriptionStatus,
): StoreTransaction {
  const expiresAtMs = getExpiryDate(planId, status).getTime();
  return {
    id: createRandomId(),
    receipt: `fake:${purchaseId}:${planId}:${status}:${expiresAtMs}`,
    accountId,
  };
}
