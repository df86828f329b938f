import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/sheet/useConfirm';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowMessage } from '@/hooks/useSnackbar';

interface SignOutFlow {
  /** True while the unsent changes are pushed, before the confirmation. */
  isPushing: boolean;
  signOut(): Promise<void>;
}

export function useSignOut(): SignOutFlow {
  const { t } = useTranslation();
  const { accountStore, syncStore, syncStorage } = useRuntime();
  const confirmAction = useConfirm();
  const showMessage = useShowMessage();
  const [isPushing, setIsPushing] = useState(false);

  function confirmSignOut(unsentCount: number): Promise<boolean> {
    const warning = unsentCount > 0 ? t('account.signOut.unsentMessage', { count: unsentCount }) : null;
    if (accountStore.getState().isSessionExpired) {
      return confirmAction({
        title: t('account.expired.removeTitle'),
        message: warning ?? t('account.expired.removeMessage'),
        confirmLabel: t('account.expired.removeConfirm'),
      });
    }
    return confirmAction({
      title: t('account.signOut.title'),
      message: warning ?? t('account.signOut.message'),
      confirmLabel: warning ? t('account.signOut.confirmUnsent') : t('account.signOut.action'),
    });
  }

  async function signOut(): Promise<void> {
    if (isPushing) return;
    if (syncStorage.getUnsentCount() > 0) {
      setIsPushing(true);
      await syncStore.getState().syncNow();
      setIsPushing(false);
    }
    if (!(await confirmSignOut(syncStorage.getUnsentCount()))) return;
    await accountStore.getState().signOut();
    showMessage(t('account.signOut.done'));
  }

  return { isPushing, signOut };
}
