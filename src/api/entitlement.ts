import type { Entitlement } from '@/domain/entitlement';

import type { ApiClient } from './client';
import { type ApiResult, settleRequest } from './result';
import type { Schemas } from './types';

const ERROR_CODES = ['invalid_receipt', 'receipt_in_use', 'store_unavailable'] as const;

export type EntitlementResult = ApiResult<Entitlement, (typeof ERROR_CODES)[number]>;
export type ReceiptSource = NonNullable<Schemas['VerifyReceiptRequest']['source']>;

export interface EntitlementApi {
  getEntitlement(): Promise<EntitlementResult>;
  /** Resolves with the account's best entitlement, which need not be the one of `receipt`. */
  verifyReceipt(receipt: string, source: ReceiptSource): Promise<EntitlementResult>;
}

export function createEntitlementApi(api: ApiClient): EntitlementApi {
  return {
    getEntitlement: () => settleRequest(api.get<Schemas['Entitlement']>('/entitlement'), ERROR_CODES),
    verifyReceipt: (receipt, source) =>
      settleRequest(
        api.post<Schemas['Entitlement']>('/entitlement/verify', { receipt, source }),
        ERROR_CODES,
      ),
  };
}
