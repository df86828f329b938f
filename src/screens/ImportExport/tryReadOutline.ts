import { t } from 'i18next';

import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_TASK_COUNT } from '@/domain/outline/limits';
import { OutlineError } from '@/domain/outline/OutlineError';
import type { Outline } from '@/domain/outline/types';

export const LIMIT_VALUES = { megabytes: MAX_IMPORT_MEGABYTES, taskLimit: MAX_IMPORT_TASK_COUNT };

export type ReadResult = { outline: Outline } | { errorMessage: string };

/** Runs `readOutline`, and returns either an outline that has nodes or the message that says why there is none. */
export async function tryReadOutline(readOutline: () => Outline | Promise<Outline>): Promise<ReadResult> {
  try {
    const outline = await readOutline();
    return outline.nodes.length > 0 ? { outline } : { errorMessage: t('import.error.empty') };
  } catch (error) {
    if (!(error instanceof OutlineError)) return { errorMessage: t('import.error.unreadable') };
    return {
      errorMessage: t(`import.error.${error.code}`, { ...LIMIT_VALUES, line: error.lineNumber ?? 1 }),
    };
  }
}
