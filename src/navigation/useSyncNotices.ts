import { t } from 'i18next';
import { useContext, useEffect } from 'react';

import { HasOpenSheetContext } from '@/components/sheet/SheetContext';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowMessage } from '@/hooks/useSnackbar';
import { useSyncStore } from '@/hooks/useSyncStore';
import { describeRejections } from '@/i18n/rejectionText';

/** Tells the user about rejected changes and an expired session, and tells a screen reader about going offline. */
export function useSyncNotices(): void {
  const { accountStore, syncStore, taskStore, services } = useRuntime();
  const showMessage = useShowMessage();
  const rejections = useSyncStore((state) => state.rejections);
  const isOffline = useSyncStore((state) => state.isOffline);
  const hasOpenSheet = useContext(HasOpenSheetContext);

  useEffect(() => {
    // A sheet covers the snackbar, so the message would expire unseen.
    if (rejections.length === 0 || hasOpenSheet) return;
    syncStore.getState().clearRejections();
    const message = describeRejections(taskStore.getState().tree, rejections);
    if (message) showMessage(message);
  }, [rejections, hasOpenSheet, showMessage, syncStore, taskStore]);

  useEffect(
    () =>
      accountStore.subscribe(({ isSessionExpired }, previous) => {
        if (isSessionExpired && !previous.isSessionExpired) showMessage(t('account.expired.notice'));
      }),
    [accountStore, showMessage],
  );

  useEffect(() => {
    if (isOffline) services.screenReader.announceMessage(t('sync.offline'));
  }, [isOffline, services]);
}
