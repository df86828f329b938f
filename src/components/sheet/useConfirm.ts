import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuestion } from './useQuestion';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

/** Returns a function that asks before a destructive action and resolves with true if the user agrees. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const askQuestion = useQuestion();
  return useCallback(
    async ({ confirmLabel, ...texts }) =>
      (await askQuestion({ ...texts, answers: [{ value: true, label: confirmLabel, variant: 'danger' }] })) ??
      false,
    [askQuestion],
  );
}

/** Returns a function that calls `close`, after a confirmation when `hasUnsavedChanges` is true. */
export function useGuardedClose(hasUnsavedChanges: boolean, close: () => void): () => Promise<void> {
  const { t } = useTranslation();
  const confirmAction = useConfirm();

  return async () => {
    const canClose =
      !hasUnsavedChanges ||
      (await confirmAction({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
      }));
    if (canClose) close();
  };
}
