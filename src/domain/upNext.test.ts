import { buildTree } from '@test/factories';

import { createDeadline } from './deadline';
import { getUpNextTasks, UP_NEXT_SECTIONS } from './upNext';

const NOW = new Date(2027, 11, 15, 12);

function getNonEmptySections(literal) {
  const tree = buildTree({ Home: literal });
  return UP_NEXT_SECTIONS.filter((section) => getUpNextTasks(tree, section, NOW).length > 0);
}

test.each([
  ['yesterday', new Date(2027, 11, 14), true, ['overdue']],
  ['a minute ago', new Date(2027, 11, 15, 11, 59), false, ['overdue']],
  ['all day today', new Date(2027, 11, 15), true, ['today']],
  ['at the next midnight', new Date(2027, 11, 16), false, ['upcoming']],
  ['in 7 days', new Date(2027, 11, 22), true, ['upcoming']],
  ['in 8 days', new Date(2027, 11, 23), false, []],
])('assigns the section of a nested task due %s', (_description, date, allDay, expectedSections) => {
  expect(getNonEmptySections({ Paint: { Sand: { $: createDeadline(date, allDay) } } })).toEqual(
    expectedSections,
  );
});

test('omits a completed task', () => {
  expect(getNonEmptySections({ Paint: { $: { ...createDeadline(NOW, true), done: true } } })).toEqual([]);
});

test('omits a task below a deleted parent', () => {
  expect(
    getNonEmptySections({ Paint: { $: { deleted: true }, Sand: { $: createDeadline(NOW, true) } } }),
  ).toEqual([]);
});
