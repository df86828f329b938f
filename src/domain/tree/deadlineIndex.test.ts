import { addHours } from 'date-fns/addHours';

import { createDeadline } from '@/domain/deadline';
import { deleteTask, setTaskDone, updateTask } from '@/domain/edits';
import { applyEdit } from '@test/edits';
import { buildTree } from '@test/factories';

const JULY_20 = { start: new Date(2025, 6, 20), end: new Date(2025, 6, 21) };

const buildTimed = (hour, fields = {}) => ({
  $: { ...createDeadline(addHours(JULY_20.start, hour), false), ...fields },
});
const buildAllDay = (day, fields = {}) => ({
  $: { ...createDeadline(new Date(2025, 6, day), true), ...fields },
});
const getIds = (tasks) => tasks.map((task) => task.id);

describe('getOpenTasksByDeadline', () => {
  test('returns the tasks of one local day, timed ones first', () => {
    const tree = buildTree({
      Home: {
        DayBefore: buildAllDay(19),
        AllDay: buildAllDay(20),
        DayAfter: buildAllDay(21),
        Late: buildTimed(23),
        Midnight: buildTimed(0),
        NextMidnight: buildTimed(24),
      },
    });

    expect(getIds(tree.getOpenTasksByDeadline(JULY_20))).toEqual(['Midnight', 'Late', 'AllDay']);
  });

  test('returns all earlier tasks when the range has no start', () => {
    const tree = buildTree({ Home: { Today: buildAllDay(20), Overdue: buildTimed(-9000) } });

    expect(getIds(tree.getOpenTasksByDeadline({ end: JULY_20.start }))).toEqual(['Overdue']);
  });

  test.each([
    ['it is completed', (context) => setTaskDone(context, { taskId: 'Sand', done: true })],
    ['its deadline is removed', (context) => updateTask(context, { taskId: 'Sand', deadline: null })],
    ['its parent is deleted', (context) => deleteTask(context, { taskId: 'Paint' })],
  ])('leaves out a task after %s, until Undo', (_name, edit) => {
    const tree = buildTree({ Home: { Paint: { Sand: buildAllDay(20) } } });

    const { undo } = applyEdit(tree, edit);
    expect(tree.getOpenTasksByDeadline(JULY_20)).toEqual([]);

    undo();
    expect(getIds(tree.getOpenTasksByDeadline(JULY_20))).toEqual(['Sand']);
  });
});

describe('getNextReminders', () => {
  test('returns the soonest future reminders by fire time, not by deadline', () => {
    const tree = buildTree({
      Home: {
        Passed: buildTimed(1, { reminderOffsetMin: 120 }),
        NoReminder: buildTimed(2),
        Noon: buildTimed(12, { reminderOffsetMin: 0 }),
        AllDay: buildAllDay(20, { reminderOffsetMin: 0 }),
        NextWeek: buildTimed(7 * 24 + 3, { reminderOffsetMin: 7 * 24 * 60 }),
      },
    });

    expect(tree.getNextReminders(2, JULY_20.start)).toMatchObject([
      { task: { id: 'NextWeek' }, fireAt: new Date(2025, 6, 20, 3) },
      { task: { id: 'AllDay' }, fireAt: new Date(2025, 6, 20, 9) },
    ]);
  });
});

describe('getNextOpenTasks', () => {
  test('orders by deadline, undated last, then by priority', () => {
    const tree = buildTree({
      Home: {
        Plain: { Tomorrow: buildTimed(25), High: { $: { priority: 'high' } } },
        Today: buildAllDay(20),
      },
      Work: { TodayHigh: buildAllDay(20, { priority: 'high' }), Done: buildTimed(1, { done: true }) },
    });

    expect(getIds(tree.getNextOpenTasks(9))).toEqual(['TodayHigh', 'Today', 'Tomorrow', 'High', 'Plain']);
  });

  test('keeps display order among equal tasks', () => {
    const tree = buildTree({ Home: { A: { B: {}, C: {} }, D: {} } });

    expect(getIds(tree.getNextOpenTasks(3))).toEqual(['A', 'B', 'C']);
  });

  test('looks only in the given list', () => {
    const tree = buildTree({ Home: { Paint: buildAllDay(20) }, Work: { Report: {} } });

    expect(getIds(tree.getNextOpenTasks(1, 'Work'))).toEqual(['Report']);
  });
});
