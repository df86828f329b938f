import { applyEdit, EDIT_TIME } from '@test/edits';
import { buildTree } from '@test/factories';

import { updateTask } from './updateTask';

const DEADLINE = '2025-07-20T00:00:00Z';

function getPayloads(details) {
  const tree = buildTree({ Home: { Paint: { $: { deadline: DEADLINE, allDay: true } } } });
  return applyEdit(tree, (context) => updateTask(context, { taskId: 'Paint', ...details })).changes.map(
    (change) => change.payload,
  );
}

test('the payload has only the fields that changed', () => {
  expect(getPayloads({ title: 'Paint ', notes: '', priority: 'high' })).toEqual([
    { priority: 'high', updatedAt: EDIT_TIME },
  ]);
});

test('changes nothing for the same deadline in another format', () => {
  expect(getPayloads({ deadline: '2025-07-20T00:00:00.000Z', allDay: true })).toEqual([]);
});

test('the payload has the deadline together with a changed allDay', () => {
  expect(getPayloads({ allDay: false })).toEqual([
    { deadline: DEADLINE, allDay: false, updatedAt: EDIT_TIME },
  ]);
});

test('clears allDay with the deadline', () => {
  expect(getPayloads({ deadline: null })).toEqual([{ deadline: null, allDay: false, updatedAt: EDIT_TIME }]);
});
