import type { PullCursor, PullPage } from '@/db/syncStorage';
import type { PendingChange } from '@/domain/changes';
import type { Task, TaskList, Timestamp } from '@/domain/types';

import type { ApiClient } from './client';
import type { Schemas } from './types';

/** A full batch or page takes longer than other requests on a slow connection. */
const SYNC_TIMEOUT_MS = 60_000;

/** Rewrites a server time in the app's format, so that equal instants are equal strings. */
function normalizeTimestamp(timestamp: string): Timestamp {
  return new Date(timestamp).toISOString();
}

function convertListRow(row: Schemas['ListRow']): TaskList {
  return {
    ...row,
    createdAt: normalizeTimestamp(row.createdAt),
    updatedAt: normalizeTimestamp(row.updatedAt),
    deletedAt: row.deletedAt && normalizeTimestamp(row.deletedAt),
  };
}

function convertTaskRow({ depth, updatedBy, ...row }: Schemas['TaskRow']): Task {
  return {
    ...row,
    completedAt: row.completedAt && normalizeTimestamp(row.completedAt),
    deadline: row.deadline && normalizeTimestamp(row.deadline),
    updatedAt: normalizeTimestamp(row.updatedAt),
    deletedAt: row.deletedAt && normalizeTimestamp(row.deletedAt),
  };
}

/** Resolves with one result for each change, in the order of `changes`. */
export async function pushChanges(
  api: ApiClient,
  changes: readonly PendingChange[],
  signal: AbortSignal,
): Promise<Schemas['ChangeResult'][]> {
  const options = { signal, timeout: SYNC_TIMEOUT_MS };
  const { results } = await api.post<Schemas['PushResponse']>('/sync/push', changes, options);
  if (results.length !== changes.length) {
    throw new Error(`Expected ${changes.length} push results, received ${results.length}`);
  }
  return results;
}

export async function pullPage(
  api: ApiClient,
  cursor: PullCursor | null,
  signal: AbortSignal,
): Promise<PullPage & { hasMore: boolean }> {
  const options = { params: cursor, signal, timeout: SYNC_TIMEOUT_MS };
  const page = await api.get<Schemas['PullResponse']>('/sync/pull', options);
  return { ...page, lists: page.lists.map(convertListRow), tasks: page.tasks.map(convertTaskRow) };
}
