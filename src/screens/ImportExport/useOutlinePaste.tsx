import { useTranslation } from 'react-i18next';

import { useOpenSheet } from '@/components/sheet/SheetContext';
import { useQuestion } from '@/components/sheet/useQuestion';
import { parseOutline } from '@/domain/outline/parseOutline';

import { OutlinePreviewSheet } from './OutlinePreviewSheet';
import { tryReadOutline } from './tryReadOutline';

/** Returns the function that previews pasted `text`. It resolves with true once the tasks were added. */
export function useOutlinePaste(): (parentNodeId: string, text: string) => Promise<boolean> {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const askQuestion = useQuestion();

  return async (parentNodeId, text) => {
    const result = await tryReadOutline(() => parseOutline(text, ''));
    if ('errorMessage' in result) {
      await askQuestion({
        title: t('import.pasteErrorTitle'),
        message: result.errorMessage,
        answers: [],
        cancelLabel: t('common.close'),
      });
      return false;
    }
    const wasAdded = await openSheet<boolean>((close) => (
      <OutlinePreviewSheet outline={result.outline} parentNodeId={parentNodeId} onClose={close} />
    ));
    return wasAdded ?? false;
  };
}
