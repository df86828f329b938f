import { randomUUID } from 'node:crypto';

import { createLists } from '@/domain/edits';
import { createTestStorage } from '@test/storage';

import { commitInBatches } from './commitInBatches';

const TASK_COUNT = 1999;

async function importList() {
  const storage = await createTestStorage();
  const { taskStore } = await storage.openStores();
  const children = Array.from({ length: TASK_COUNT }, () => ({ title: 'Step' }));
  const onProgress = jest.fn();
  const undo = await commitInBatches(
    taskStore,
    (context) => createLists(context, [{ title: 'Trip', children }]),
    {
      createId: randomUUID,
      onProgress,
    },
  );
  return { storage, tree: taskStore.getState().tree, onProgress, undo };
}

test('has stored every batch when it resolves', async () => {
  const { storage } = await importList();

  const { tree } = (await storage.openStores()).taskStore.getState();

  expect(tree.getAllRows().tasks).toHaveLength(TASK_COUNT);
});

test('reports progress after each batch', async () => {
  const { onProgress } = await importList();

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('undoes all batches by deleting only the root', async () => {
  const { tree, undo } = await importList();

  undo();

  expect(tree.getDeletedRoots()).toMatchObject([{ kind: 'list', descendantCount: TASK_COUNT }]);
});
