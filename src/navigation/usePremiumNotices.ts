import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';
import { useShowMessage } from '@/hooks/useSnackbar';
import { useRemovedListSheet } from '@/screens/SharedList/useRemovedListSheet';

function useRemovedListNotice(): void {
  const { removedList, acknowledgeRemoval } = useStore(useRuntime().removedListStore);
  const openRemovedListSheet = useEffectEvent(useRemovedListSheet());

  useEffect(() => {
    if (removedList)
      void openRemovedListSheet(removedList.title).then(() => acknowledgeRemoval(removedList.id));
  }, [removedList, acknowledgeRemoval]);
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
  useRemovedListNotice();
  useLatePremiumNotice();
}
