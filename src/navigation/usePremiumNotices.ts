import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';
import { useShowMessage } from '@/hooks/useSnackbar';
import { useLostListSheet } from '@/screens/SharedList/useLostListSheet';

function useLostListNotice(): void {
  const { lostList, forgetList } = useStore(useRuntime().lostListStore);
  const openLostListSheet = useEffectEvent(useLostListSheet());

  useEffect(() => {
    if (lostList) void openLostListSheet(lostList.title).then(() => forgetList(lostList.id));
  }, [lostList, forgetList]);
}

/** Reports Premium that starts outside a purchase or restore: after an approval, a retry, or on another device. */
function useLatePremiumNotice(): void {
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

export function usePremiumNotices(): void {
  useLostListNotice();
  useLatePremiumNotice();
}
