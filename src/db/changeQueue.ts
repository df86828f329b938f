import { appendToGroup } from '@/domain/arrays';
import type { Change, PendingChange, SettingsChange } from '@/domain/changes';

import type { KeyValuePair, KeyValueStorage } from './types';

const KEY_PREFIX = 'queue:';
const SEQUENCE_DIGITS = 12;
const MAX_CHANGE_COUNT = 500;
const MAX_SEGMENT_BYTES = 1_000_000;
const MAX_BATCH_BYTES = 10_000_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** The changes under one storage key: one user action, or a part of a large one. */
interface Segment {
  key: string;
  changes: PendingChange[];
  maxByteCount: number;
}

/**
 * The unsent changes, oldest first. Each method changes the queue in memory at once, and returns the pairs to
 * store or the keys to remove, which the caller passes to the `Writer`.
 */
export interface ChangeQueue {
  loadChanges(): Promise<void>;
  getChangeCount(): number;
  getAllChanges(): PendingChange[];
  getEntityChanges(entityId: string): readonly PendingChange[];
  /** Returns the oldest changes that fit in one push. */
  getBatch(): PendingChange[];
  appendChanges(changes: readonly (Change | SettingsChange)[], now: Date): KeyValuePair[];
  /** Removes a result of `getBatch`. Changes that are no longer queued are ignored. */
  removeBatch(batch: readonly PendingChange[]): string[];
  clearChanges(): string[];
}

function getMaxByteCount(json: string): number {
  return json.length * MAX_UTF8_BYTES_PER_CODE_UNIT;
}

export function createChangeQueue({
  keyValueStorage,
  createId,
}: {
  keyValueStorage: KeyValueStorage;
  createId: () => string;
}): ChangeQueue {
  const segments: Segment[] = [];
  const changesByEntityId = new Map<string, PendingChange[]>();
  let changeCount = 0;
  let lastSequence = 0;

  function addSegment(segment: Segment): void {
    segments.push(segment);
    changeCount += segment.changes.length;
    for (const change of segment.changes) appendToGroup(changesByEntityId, change.entityId, change);
  }

  function removeOldestSegments(segmentCount: number): string[] {
    const removedSegments = segments.splice(0, segmentCount);
    for (const { entityId } of removedSegments.flatMap((segment) => segment.changes)) {
      const entityChanges = changesByEntityId.get(entityId);
      entityChanges?.shift();
      if (entityChanges?.length === 0) changesByEntityId.delete(entityId);
      changeCount -= 1;
    }
    return removedSegments.map((segment) => segment.key);
  }

  function createNextKey(): string {
    lastSequence += 1;
    return KEY_PREFIX + String(lastSequence).padStart(SEQUENCE_DIGITS, '0');
  }

  return {
    async loadChanges() {
      const keys = (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX)).sort();
      const jsonByKey = new Map(keys.length > 0 ? await keyValueStorage.multiGet(keys) : []);
      for (const key of keys) {
        const json = jsonByKey.get(key) ?? '[]';
        addSegment({
          key,
          changes: JSON.parse(json) as PendingChange[],
          maxByteCount: getMaxByteCount(json),
        });
        lastSequence = Number(key.slice(KEY_PREFIX.length));
      }
    },

    getChangeCount: () => changeCount,
    getAllChanges: () => segments.flatMap((segment) => segment.changes),
    getEntityChanges: (entityId) => changesByEntityId.get(entityId) ?? [],

    getBatch() {
      const batch: PendingChange[] = [];
      let byteCount = 0;
      for (const { changes, maxByteCount } of segments) {
        byteCount += maxByteCount;
        if (batch.length + changes.length > MAX_CHANGE_COUNT || byteCount > MAX_BATCH_BYTES) break;
        batch.push(...changes);
      }
      return batch;
    },

    appendChanges(changes, now) {
      const createdAt = now.toISOString();
      const drafts: (Segment & { jsonItems: string[] })[] = [];
      for (const change of changes) {
        const pendingChange = { id: createId(), createdAt, attempts: 0, ...change };
        const json = JSON.stringify(pendingChange);
        const byteCount = getMaxByteCount(json);
        let draft = drafts.at(-1);
        if (
          !draft ||
          draft.changes.length === MAX_CHANGE_COUNT ||
          draft.maxByteCount + byteCount > MAX_SEGMENT_BYTES
        ) {
          draft = { key: createNextKey(), changes: [], maxByteCount: 0, jsonItems: [] };
          drafts.push(draft);
        }
        draft.changes.push(pendingChange);
        draft.jsonItems.push(json);
        draft.maxByteCount += byteCount;
      }
      return drafts.map(({ jsonItems, ...segment }) => {
        addSegment(segment);
        return [segment.key, `[${jsonItems.join(',')}]`];
      });
    },

    removeBatch(batch) {
      const sentIds = new Set(batch.map((change) => change.id));
      const firstUnsentIndex = segments.findIndex(({ changes }) =>
        changes.some(({ id }) => !sentIds.has(id)),
      );
      return removeOldestSegments(firstUnsentIndex === -1 ? segments.length : firstUnsentIndex);
    },

    clearChanges: () => removeOldestSegments(segments.length),
  };
}
