import { useTranslation } from 'react-i18next';

import { useOpenSheet } from '@/components/sheet/SheetContext';
import { useLevelNavigation } from '@/hooks/useLevelNavigation';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowMessage } from '@/hooks/useSnackbar';

import { JoinSheet } from './JoinSheet';

/** Returns the function that asks for an invite code, or confirms `linkedCode`, and opens the joined list. */
export function useJoinList(): (linkedCode?: string) => Promise<void> {
  const { t } = useTranslation();
  const { taskStore } = useRuntime();
  const { openLevel } = useLevelNavigation();
  const openSheet = useOpenSheet();
  const showMessage = useShowMessage();

  return async (linkedCode) => {
    const listId = await openSheet<string>((close) => <JoinSheet linkedCode={linkedCode} onClose={close} />);
    if (!listId) return;
    if (taskStore.getState().tree.getList(listId)) openLevel(listId);
    else showMessage(t('join.awaitingSync'));
  };
}
