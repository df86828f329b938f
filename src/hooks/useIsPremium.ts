import { grantsPremium } from '@/domain/entitlement';

import { useEntitlement } from './useEntitlement';
import { useNow } from './useNow';

export function useIsPremium(): boolean {
  return grantsPremium(useEntitlement(), useNow());
}
