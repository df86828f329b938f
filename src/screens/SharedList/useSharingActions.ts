import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SharingResult } from '@/api/sharing';
import { useConfirm } from '@/components/sheet/useConfirm';
import type { TaskList } from '@/domain/types';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowMessage } from '@/hooks/useSnackbar';
import { shortenTitle } from '@/i18n/shortenTitle';

import { useRequireAccount } from '../Account/useRequireAccount';
import { useLimitPaywall } from '../Paywall/useLimitPaywall';

type ConfirmedAction = 'replaceInvite' | 'removeMember' | 'stopSharing' | 'leaveList';

export interface SharingActions {
  runningAction: ConfirmedAction | 'createInvite' | null;
  createInvite(): Promise<void>;
  replaceInvite(): Promise<void>;
  removeMember(userId: string, name: string): Promise<void>;
  stopSharing(): Promise<void>;
  leaveList(userId: string): Promise<void>;
}

export function useSharingActions(list: TaskList): SharingActions {
  const { t } = useTranslation();
  const { sharingStore, taskStore } = useRuntime();
  const requireAccount = useRequireAccount();
  const requestWithPaywall = useLimitPaywall();
  const confirmAction = useConfirm();
  const showMessage = useShowMessage();
  const { isRunning: isCreatingInvite, runAction } = useExclusiveAction();
  const [confirmedAction, setConfirmedAction] = useState<ConfirmedAction | null>(null);
  const sharing = sharingStore.getState();

  async function createInvite(): Promise<void> {
    if (!(await requireAccount(t('sharing.signInReason')))) return;
    // Signing in has given a local list a new id.
    const listId = taskStore.getState().newIdsByOldId.get(list.id) ?? list.id;
    const result = await requestWithPaywall({ kind: 'share', listTitle: list.title }, () =>
      sharing.createInvite(listId),
    );
    if (result?.error) showMessage(t(`sharing.error.${result.error}`));
  }

  /** `subject` is the list's title or the member's name. */
  async function runConfirmed(
    action: ConfirmedAction,
    subject: string,
    sendRequest: () => Promise<SharingResult>,
  ): Promise<void> {
    const name = shortenTitle(subject);
    const isConfirmed = await confirmAction({
      title: t(`sharing.${action}.question`, { name }),
      message: t(`sharing.${action}.effect`),
      confirmLabel: t(`sharing.${action}.button`),
    });
    if (!isConfirmed) return;

    setConfirmedAction(action);
    const { error } = await sendRequest();
    setConfirmedAction(null);
    showMessage(error ? t(`sharing.error.${error}`) : t(`sharing.${action}.done`, { name }));
  }

  return {
    runningAction: isCreatingInvite ? 'createInvite' : confirmedAction,
    createInvite: () => runAction(createInvite),
    replaceInvite: () => runConfirmed('replaceInvite', list.title, () => sharing.createInvite(list.id)),
    removeMember: (userId, name) =>
      runConfirmed('removeMember', name, () => sharing.removeMember(list.id, userId)),
    stopSharing: () => runConfirmed('stopSharing', list.title, () => sharing.stopSharing(list.id)),
    leaveList: (userId) => runConfirmed('leaveList', list.title, () => sharing.leaveList(list.id, userId)),
  };
}
