import type { SharingResult } from '@/api/sharing';

import type { PaywallReason } from './types';
import { usePaywall } from './usePaywall';

type RequestWithPaywall = <Data>(
  reason: PaywallReason,
  sendRequest: () => Promise<SharingResult<Data>>,
) => Promise<SharingResult<Data> | null>;

/**
 * Returns a function that calls `sendRequest`, opens the Paywall if the free limit blocks it, and calls it
 * again once the user has Premium. It resolves with null if the user closes the Paywall instead.
 */
export function useLimitPaywall(): RequestWithPaywall {
  const openPaywall = usePaywall();

  return async (reason, sendRequest) => {
    const result = await sendRequest();
    if (result.error !== 'shared_list_limit') return result;
    return (await openPaywall(reason)) ? sendRequest() : null;
  };
}
