import type { ApiClient } from '@/api/client';
import { pullPage, pushChanges } from '@/api/sync';
import type { Schemas } from '@/api/types';
import type { SyncStorage } from '@/db/syncStorage';
import type { PendingChange } from '@/domain/changes';

export interface Rejection {
  change: PendingChange;
  code: NonNullable<Schemas['ChangeResult']['code']>;
}

interface SyncRun {
  api: ApiClient;
  syncStorage: SyncStorage;
  /** After an abort, nothing more is sent or stored. */
  signal: AbortSignal;
  onRejections(rejections: Rejection[]): void;
}

function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The sync run was aborted');
}

async function pushQueue({ api, syncStorage, signal, onRejections }: SyncRun): Promise<void> {
  while (true) {
    const batch = await syncStorage.readPushBatch();
    throwIfAborted(signal);
    if (batch.length === 0) return;

    const results = await pushChanges(api, batch, signal);
    throwIfAborted(signal);
    const rejections = batch.flatMap((change, index) => {
      const code = results[index]?.code;
      return code ? { change, code } : [];
    });
    if (rejections.length > 0) onRejections(rejections);
    await syncStorage.acknowledgePushBatch(batch);
  }
}

async function pullAllPages({ api, syncStorage, signal }: SyncRun): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const page = await pullPage(api, syncStorage.getCursor(), signal);
    throwIfAborted(signal);
    await syncStorage.applyPullPage(page);
    hasMore = page.hasMore;
  }
}

/** Pushes until the queue is empty, then pulls until the device is up to date. */
export async function runSync(run: SyncRun): Promise<void> {
  await pushQueue(run);
  await pullAllPages(run);
  throwIfAborted(run.signal);
}
