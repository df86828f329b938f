import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/hooks/useRuntime';
import { useShowMessage } from '@/hooks/useSnackbar';

/** Reports Premium that starts outside a purchase or restore: after an approval, a retry, or on another device. */
export function usePremiumNotice(): void {
  const { t } = useTranslation();
  const { entitlementStore, purchaseStore } = useRuntime();
  const showMessage = useShowMessage();

  useEffect(
    () =>
      entitlementStore.subscribe(({ entitlement }, previous) => {
        const hasStarted = entitlement?.premium && previous.entitlement?.premium === false;
        if (hasStarted && purchaseStore.getState().phase === 'idle') showMessage(t('premium.nowActive'));
      }),
    [entitlementStore, purchaseStore, showMessage, t],
  );
}
