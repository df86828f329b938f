import { remapCalendarEventRows } from '@/db/calendarEventRepository';
import { deleteAccountRows, writeRows } from '@/db/rowRepository';
import { writeAccountId } from '@/db/syncStateRepository';
import { buildUploadChanges, reassignIds } from '@/domain/accountMerge';
import { splitIntoChunks } from '@/domain/arrays';
import { pickChangedFields, type SettingsChange } from '@/domain/changes';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createTaskTree } from '@/domain/tree/createTaskTree';

import {
  buildSettingsChange,
  OLDEST_TIMESTAMP,
  type SettingsState,
  type SettingsStore,
} from './settingsStore';
import type { StoreDependencies } from './storeDependencies';
import type { TaskState, TaskStore } from './taskStore';

// These functions change the stores and enqueue their writes synchronously, so no edit can come between two steps.

const CHANGES_PER_WRITE = 2000;

export interface AccountDataDependencies extends StoreDependencies {
  taskStore: TaskStore;
  settingsStore: SettingsStore;
}

function replaceTaskState(
  { taskStore, changeQueue }: AccountDataDependencies,
  state: Pick<TaskState, 'tree' | 'newIdsByOldId' | 'accountId'>,
): void {
  taskStore.setState(({ revision }) => ({
    ...state,
    revision: revision + 1,
    memberships: new Map(),
    unsentCount: changeQueue.getChangeCount(),
  }));
}

/** Uploads only settings that differ from the defaults. The list order applies only if the account has none. */
function buildSettingsUpload(
  accountId: string,
  { settings, settingsUpdatedAt }: SettingsState,
): SettingsChange[] {
  const { listOrder = [], ...fields } = pickChangedFields(DEFAULT_SETTINGS, settings);
  const changes: SettingsChange[] = [];
  if (listOrder.length > 0)
    changes.push(buildSettingsChange(accountId, { listOrder, updatedAt: OLDEST_TIMESTAMP }));
  if (Object.keys(fields).length > 0)
    changes.push(buildSettingsChange(accountId, { ...fields, updatedAt: settingsUpdatedAt }));
  return changes;
}

/** A kill before the last write leaves a local profile with all its data, which can be merged again. */
export function startAccountMerge(
  dependencies: AccountDataDependencies,
  accountId: string,
  onProgress?: (fraction: number) => void,
): void {
  const { taskStore, settingsStore, writer, changeQueue, createId, getNow } = dependencies;
  const { settings, settingsUpdatedAt: updatedAt, storeSettings } = settingsStore.getState();
  const { rows, newIdsByOldId } = reassignIds(taskStore.getState().tree, createId);
  const listOrder = settings.listOrder.flatMap((id) => newIdsByOldId.get(id) ?? []);
  const obsoleteQueueKeys = changeQueue.clearChanges();

  // Step 1: give all rows new ids. Meanwhile the list order names both ids, so it is valid before and after.
  storeSettings({ listOrder: [...listOrder, ...settings.listOrder], updatedAt });
  writer.enqueue({
    async transaction(database) {
      await deleteAccountRows(database);
      await writeRows(database, rows);
      await remapCalendarEventRows(database, newIdsByOldId);
    },
  });
  writer.enqueue({ removedKeys: obsoleteQueueKeys });
  storeSettings({ listOrder, updatedAt });

  // Step 2: queue a create for each row.
  const changes = [...buildUploadChanges(rows), ...buildSettingsUpload(accountId, settingsStore.getState())];
  splitIntoChunks(changes, CHANGES_PER_WRITE).forEach((chunk, index, chunks) => {
    writer.enqueue({
      pairs: changeQueue.appendChanges(chunk, getNow()),
      onStored: () => onProgress?.((index + 1) / chunks.length),
    });
  });

  // Step 3: store the account id.
  writer.enqueue({ transaction: (database) => writeAccountId(database, accountId) });
  replaceTaskState(dependencies, { tree: createTaskTree(rows), newIdsByOldId, accountId });
}

/** Keeps preferences such as theme and language on the device, but they no longer win over an account's. */
export function startAccountClear(dependencies: AccountDataDependencies): void {
  const { settingsStore, writer, changeQueue } = dependencies;
  const { storeSettings, updateDeviceSettings } = settingsStore.getState();
  updateDeviceSettings({ recentSearches: [] });
  writer.enqueue({ transaction: deleteAccountRows });
  writer.enqueue({ removedKeys: changeQueue.clearChanges() });
  storeSettings({ listOrder: [], updatedAt: OLDEST_TIMESTAMP });
  replaceTaskState(dependencies, { tree: createTaskTree(), newIdsByOldId: new Map(), accountId: null });
}
