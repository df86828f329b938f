import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useSyncStore } from '@/hooks/useSyncStore';
import { useTaskStore } from '@/hooks/useTaskStore';

interface LastSyncTexts {
  /** Follows the label "Last sync". */
  value: string;
  /** Stands alone. */
  summary: string;
}

export function useLastSyncTexts(): LastSyncTexts {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime } = useFormatter();
  const now = useNow();
  const lastSyncedAt = useSyncStore((state) => state.lastSyncedAt);
  if (lastSyncedAt === null) return { value: t('sync.never'), summary: t('sync.status.never') };

  const date = new Date(lastSyncedAt);
  if (differenceInMinutes(now, date) < 1)
    return { value: t('sync.justNow'), summary: t('sync.status.justNow') };
  const time = t('date.dayWithTime', { day: formatRelativeDay(date, now), time: formatTime(date) });
  return { value: time, summary: t('sync.status.syncedAt', { time }) };
}

/** Returns the state of sync in one line. */
export function useSyncStatus(): string {
  const { t } = useTranslation();
  const { summary } = useLastSyncTexts();
  const isSyncing = useSyncStore((state) => state.isSyncing && !state.hasFailed);
  const unsentCount = useTaskStore((state) => state.unsentCount);

  if (isSyncing) return t('sync.status.syncing');
  return unsentCount > 0 ? t('sync.status.unsent', { count: unsentCount }) : summary;
}
