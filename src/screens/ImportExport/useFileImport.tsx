import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenSheet } from '@/components/sheet/SheetContext';
import { useQuestion } from '@/components/sheet/useQuestion';
import { parseListsFile } from '@/domain/outline/importFile';
import { MAX_IMPORT_BYTES } from '@/domain/outline/limits';
import { OutlineError } from '@/domain/outline/OutlineError';
import type { Outline } from '@/domain/outline/types';
import { useServices } from '@/hooks/useRuntime';
import type { PickedFile } from '@/services/files';

import { OutlinePreviewSheet } from './OutlinePreviewSheet';
import { type ReadResult, tryReadOutline } from './tryReadOutline';

interface FileImport {
  /** True from opening the file picker until the file is parsed. */
  isReading: boolean;
  /** Picks a file, previews it, and goes to Home once its lists were added. */
  importFile: () => Promise<void>;
}

export function useFileImport(): FileImport {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useServices();
  const openSheet = useOpenSheet();
  const askQuestion = useQuestion();
  const [isReading, setIsReading] = useState(false);

  async function readFile(file: PickedFile): Promise<Outline> {
    if (file.byteCount > MAX_IMPORT_BYTES) throw new OutlineError('too_large');
    return parseListsFile(await file.readBytes(), file.name, t('import.defaultListTitle'));
  }

  async function pickOutline(): Promise<ReadResult | null> {
    try {
      const file = await files.pickFile();
      return file && (await tryReadOutline(() => readFile(file)));
    } catch {
      return { errorMessage: t('import.error.unreadable') };
    }
  }

  async function showPreview(outline: Outline): Promise<void> {
    const wasAdded = await openSheet<boolean>((close) => (
      <OutlinePreviewSheet outline={outline} parentNodeId={null} onClose={close} />
    ));
    if (wasAdded) navigation.dispatch(StackActions.popTo('Home'));
  }

  async function showError(message: string): Promise<void> {
    const shouldRetry = await askQuestion({
      title: t('import.fileErrorTitle'),
      message,
      answers: [{ value: true, label: t('import.chooseAnotherFile') }],
    });
    if (shouldRetry) await importFile();
  }

  async function importFile(): Promise<void> {
    setIsReading(true);
    const result = await pickOutline();
    setIsReading(false);
    if (result) await ('outline' in result ? showPreview(result.outline) : showError(result.errorMessage));
  }

  return { isReading, importFile };
}
