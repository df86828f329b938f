import { millisecondsInDay } from 'date-fns/constants';

import type { Timestamp } from './types';

// The store may have renewed a subscription while the device was offline.
const OFFLINE_GRACE_PERIOD_MS = 3 * millisecondsInDay;

export const SUBSCRIPTION_MANAGEMENT_URLS = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  google_play: 'https://play.google.com/store/account/subscriptions',
} as const;

/** The account's best subscription, as the server last reported it. */
export interface Entitlement {
  premium: boolean;
  status: 'none' | 'active' | 'grace' | 'expired' | 'refunded';
  productId: string | null;
  expiresAt: Timestamp | null;
  willRenew: boolean;
  store: keyof typeof SUBSCRIPTION_MANAGEMENT_URLS | null;
}

export function grantsPremium(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.premium) return false;
  const { expiresAt } = entitlement;
  return expiresAt === null || now.getTime() < Date.parse(expiresAt) + OFFLINE_GRACE_PERIOD_MS;
}
