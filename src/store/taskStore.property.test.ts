import fc from 'fast-check';

import { getDueTimeMs } from '@/domain/deadline';
import { PRIORITIES } from '@/domain/types';
import { createEditFromStep, editStepArbitrary } from '@test/editArbitraries';
import { getAllNodes } from '@test/edits';
import { seedTree } from '@test/factories';
import { createTestStorage } from '@test/storage';

const undoStepArbitrary = fc.record({ undoIndex: fc.nat(1000) });
const stepsArbitrary = fc.array(fc.oneof({ arbitrary: editStepArbitrary, weight: 4 }, undoStepArbitrary), {
  minLength: 15,
  maxLength: 40,
});

/** Runs random edits and undos of any earlier edit. It calls `afterStep` after each, and `afterRun` at the end. */
function assertForRandomEdits({ afterStep = () => {}, afterRun = () => {} }) {
  const property = fc.asyncProperty(stepsArbitrary, fc.boolean(), async (steps, hasAccount) => {
    const storage = await createTestStorage();
    let idCount = 0;
    const { taskStore, syncStorage, writer } = await storage.openStores({
      createId: () => `id${idCount++}`,
      getNow: () => new Date(2099, 0),
    });
    if (hasAccount) await syncStorage.mergeIntoAccount('user');
    seedTree(taskStore, { Home: { A: { B: { C: {} }, D: {} }, E: {} }, Work: { F: { G: {} } } });

    const { tree, commitEdit } = taskStore.getState();
    const committedEdits = [];
    for (const step of steps) {
      if ('undoIndex' in step) committedEdits[step.undoIndex % committedEdits.length]?.undo();
      else committedEdits.push(commitEdit(createEditFromStep(step)));
      afterStep(tree);
    }
    await writer.flush();
    await afterRun(tree, storage);
  });
  return fc.assert(property, { seed: 1, numRuns: 60 });
}

function recomputeProgress(tasks, row) {
  const children = tasks.filter((task) => (task.parentId ?? task.listId) === row.id && !task.deleted);
  if (children.length === 0) return row.done ? 1 : 0;
  return children.reduce((sum, child) => sum + recomputeProgress(tasks, child), 0) / children.length;
}

test('incremental progress equals a recomputation', () =>
  assertForRandomEdits({
    afterStep(tree) {
      const { lists, tasks } = tree.getAllRows();
      const rows = [...lists, ...tasks];
      expect(rows.map((row) => tree.getNode(row.id).progress)).toEqual(
        rows.map((row) => recomputeProgress(tasks, row)),
      );
    },
  }));

test('the rows never form a cycle', () =>
  assertForRandomEdits({
    afterStep(tree) {
      const { tasks } = tree.getAllRows();
      const ids = tasks.map((task) => task.id);
      // Only rows without a cycle can be listed with every parent before its children.
      expect(tasks.filter((task, index) => ids.indexOf(task.parentId) >= index)).toEqual([]);
    },
  }));

test('the deadline indexes equal a scan of all tasks', () =>
  assertForRandomEdits({
    afterStep(tree) {
      const getSortValues = (task) => [
        task.deadline ? getDueTimeMs(task) : Number.MAX_VALUE,
        -PRIORITIES.indexOf(task.priority),
      ];
      const openTasks = tree.getAllRows().tasks.filter((task) => !task.done && !tree.isDeleted(task.id));
      const expected = openTasks
        .map(getSortValues)
        .sort((first, second) => first[0] - second[0] || first[1] - second[1]);
      const datedCount = openTasks.filter((task) => task.deadline).length;

      expect(tree.getNextOpenTasks(1).map(getSortValues)).toEqual(expected.slice(0, 1));
      expect(tree.getNextOpenTasks(4).map(getSortValues)).toEqual(expected.slice(0, 4));
      expect(tree.getOpenTasksByDeadline({ end: new Date(2100, 0) }).map(getSortValues)).toEqual(
        expected.slice(0, datedCount),
      );
    },
  }));

test('a reload gives the same tree', () =>
  assertForRandomEdits({
    async afterRun(tree, storage) {
      const { taskStore } = await storage.openStores();
      expect(getAllNodes(taskStore.getState().tree)).toEqual(getAllNodes(tree));
    },
  }));
