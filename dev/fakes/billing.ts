import { type Plan, PLAN_IDS } from '@/domain/plans';
import type { Billing, StoreTransaction } from '@/services/billing';

import { createEmitter } from './createEmitter';
import {
  createStoreAccount,
  createTransaction,
  type Order,
  type StoreAccount,
  type SubscriptionStatus,
} from './storeAccount';
import type { FakeFactory } from './types';

const STORAGE_KEY = 'fake/storeAccount';

const PLANS: Plan[] = [
  { id: PLAN_IDS.yearly, period: 'yearly', price: 19.99, currencyCode: 'USD', displayPrice: '$19.99' },
  { id: PLAN_IDS.monthly, period: 'monthly', price: 2.99, currencyCode: 'USD', displayPrice: '$2.99' },
];

const DEFAULT_ORDER: Order = { planId: PLAN_IDS.yearly, accountId: null };

const STATUS_BY_CHOICE = {
  Renewed: 'active',
  'Payment overdue': 'grace',
  Expired: 'expired',
  Refunded: 'refunded',
} as const;

interface FakeBilling extends Billing {
  getStoreAccount(): StoreAccount;
  /** Signs this device in to `account`, which may come from another device. */
  setStoreAccount(account: StoreAccount): void;
  /** Changes the subscription in the store without telling the app. Starts a yearly one if there is none. */
  setSubscriptionStatus(status: SubscriptionStatus): void;
  approvePurchase(): void;
}

export const createFakeBilling: FakeFactory<FakeBilling> = ({ showPrompt, systemStorage }) => {
  const transactions = createEmitter<StoreTransaction>();
  const storedAccount = systemStorage.getItem(STORAGE_KEY);
  let account = storedAccount ? (JSON.parse(storedAccount) as StoreAccount) : createStoreAccount();
  let hasOutage = false;

  function updateAccount(fields: Partial<StoreAccount>): void {
    account = { ...account, ...fields };
    systemStorage.setItem(STORAGE_KEY, JSON.stringify(account));
  }

  function chargeOrder(order: Order): StoreTransaction {
    const transaction = createTransaction(account.purchaseId, order, 'active');
    updateAccount({
      subscription: { ...order, transaction, isFinished: false },
      orderAwaitingApproval: null,
    });
    return transaction;
  }

  function setSubscriptionStatus(status: SubscriptionStatus): void {
    const order = account.subscription ?? DEFAULT_ORDER;
    const transaction = createTransaction(account.purchaseId, order, status);
    updateAccount({ subscription: { ...order, transaction, isFinished: true } });
  }

  function getLatestTransactions(): Promise<StoreTransaction[]> {
    return Promise.resolve(account.subscription ? [account.subscription.transaction] : []);
  }

  function approvePurchase(): void {
    if (account.orderAwaitingApproval) transactions.emit(chargeOrder(account.orderAwaitingApproval));
  }

  async function requestApproval(): Promise<void> {
    const choice = await showPrompt({ title: 'Ask to Buy', choices: ['Decide at next launch', 'Approve'] });
    if (choice === 'Approve') approvePurchase();
  }

  return {
    getStoreAccount: () => account,
    setStoreAccount: updateAccount,
    setSubscriptionStatus,
    approvePurchase,
    getLatestTransactions,

    async getPlans() {
      if (hasOutage) {
        const choice = await showPrompt({ title: 'Test store', choices: ['Stay unavailable', 'End outage'] });
        hasOutage = choice === 'Stay unavailable';
      }
      return hasOutage ? [] : PLANS;
    },

    async purchase(planId, accountId) {
      const choices = ['Buy', 'Ask to Buy', 'Decline payment', 'Start outage', 'Cancel purchase'] as const;
      switch (await showPrompt({ title: 'Test store', message: planId, choices })) {
        case 'Buy':
          return { status: 'purchased', transaction: chargeOrder({ planId, accountId }) };
        case 'Ask to Buy':
          updateAccount({ orderAwaitingApproval: { planId, accountId } });
          void requestApproval();
          return { status: 'pending' };
        case 'Decline payment':
          return { status: 'declined' };
        case 'Start outage':
          hasOutage = true;
          return { status: 'failed' };
        case 'Cancel purchase':
          return { status: 'cancelled' };
      }
    },

    async restore() {
      const choice = await showPrompt({
        title: 'Test store',
        message: 'Choose the state of the subscription to restore.',
        choices: ['Unchanged', 'Renewed', 'Payment overdue', 'Expired', 'Refunded', 'Fail', 'Cancel restore'],
      });
      if (choice === 'Fail') return { status: 'failed' };
      if (choice === 'Cancel restore') return { status: 'cancelled' };
      if (choice !== 'Unchanged') setSubscriptionStatus(STATUS_BY_CHOICE[choice]);
      return { status: 'restored', transactions: await getLatestTransactions() };
    },

    finishTransaction(transactionId) {
      const { subscription } = account;
      if (subscription?.transaction.id === transactionId) {
        updateAccount({ subscription: { ...subscription, isFinished: true } });
      }
      return Promise.resolve();
    },

    subscribe(listener) {
      const { subscription, orderAwaitingApproval } = account;
      if (subscription && !subscription.isFinished) listener(subscription.transaction);
      if (orderAwaitingApproval) void requestApproval();
      return transactions.subscribe(listener);
    },
  };
};
