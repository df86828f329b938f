import { useTranslation } from 'react-i18next';

import { useOptionPicker } from '@/components/sheet/useOptionPicker';
import { useQuestion } from '@/components/sheet/useQuestion';
import { getDayKey } from '@/domain/deadline';
import { createExportFile, type ExportFormat } from '@/domain/outline/exportFile';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowMessage } from '@/hooks/useSnackbar';

import { LIMIT_VALUES } from './tryReadOutline';

/** Each function asks for the format, then opens the share sheet. */
interface ExportActions {
  exportList(listId: string): Promise<void>;
  exportAllLists(listIds: readonly string[]): Promise<void>;
}

export function useExport(): ExportActions {
  const { t } = useTranslation();
  const { taskStore, services } = useRuntime();
  const pickOption = useOptionPicker();
  const askQuestion = useQuestion();
  const showMessage = useShowMessage();

  function pickFormat(): Promise<ExportFormat | undefined> {
    return pickOption<ExportFormat>({
      title: t('export.chooseFormat'),
      options: [
        {
          value: 'opml',
          icon: 'archive-outline',
          label: t('import.format.opml'),
          detail: t('export.opmlDetail'),
        },
        {
          value: 'markdown',
          icon: 'document-text-outline',
          label: t('import.format.markdown'),
          detail: t('export.markdownDetail'),
        },
      ],
    });
  }

  function confirmOversizedExport(): Promise<true | undefined> {
    return askQuestion({
      title: t('export.tooLargeTitle'),
      message: t('export.tooLargeMessage', LIMIT_VALUES),
      answers: [{ value: true, label: t('export.exportAnyway') }],
    });
  }

  async function exportLists(listIds: readonly string[], title: string): Promise<void> {
    const format = await pickFormat();
    if (!format) return;
    const { file, isImportable } = createExportFile(taskStore.getState().tree, { listIds, title, format });
    if (!isImportable && !(await confirmOversizedExport())) return;
    await services.files.shareFile(file).catch(() => showMessage(t('export.failed')));
  }

  return {
    exportList: (listId) => exportLists([listId], taskStore.getState().tree.getList(listId)?.title ?? ''),
    exportAllLists: (listIds) => exportLists(listIds, `${t('common.appName')} ${getDayKey(new Date())}`),
  };
}
