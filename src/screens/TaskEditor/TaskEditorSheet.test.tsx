import { act, fireEvent, screen } from '@testing-library/react-native';

import { updateTask } from '@/domain/edits';
import { enterText, finishTransitions, press, renderApp } from '@test/renderApp';
import { openLevel } from '@test/rows';

async function renderEditor(fields = {}) {
  const { runtime } = await renderApp({
    tree: { Flat: { Paint: { $: fields, Walls: { Sand: {} } } }, Trip: {} },
  });
  await openLevel('Flat', 'Paint');
  await press('Edit task');
  const { tree, commitEdit } = runtime.taskStore.getState();
  return { tree, commitEdit, getTask: () => tree.getTask('Paint') };
}

function pickValue(mode, value) {
  fireEvent(screen.getByLabelText(`${mode} picker`), 'change', { target: { value } });
}

async function moveToTrip() {
  for (const name of ['Inside, Flat', 'Up one level', 'Trip', 'Move here', 'Save']) await press(name);
}

test('Save stores the edited fields', async () => {
  const { getTask } = await renderEditor();
  await enterText('Title', ' Paint walls ');
  await enterText('Notes', 'Two coats');
  await press('High', 'radio');
  await press('Rose', 'radio');

  await press('Save');

  expect(getTask()).toMatchObject({
    title: 'Paint walls',
    notes: 'Two coats',
    priority: 'high',
    color: 'rose',
  });
});

test('Save keeps a field that changed elsewhere meanwhile', async () => {
  const { getTask, commitEdit } = await renderEditor();
  await enterText('Title', 'Paint walls');
  await act(async () =>
    commitEdit((context) => updateTask(context, { taskId: 'Paint', notes: 'Remote notes' })),
  );

  await press('Save');

  expect(getTask()).toMatchObject({ title: 'Paint walls', notes: 'Remote notes' });
});

test.each([
  ['Title', 'Enter a title.', ' '],
  ['Notes', 'Notes can have up to 5,000 characters.', 'x'.repeat(5001)],
])('an invalid %s blocks Save with "%s"', async (label, expectedMessage, text) => {
  const { getTask } = await renderEditor();
  await enterText(label, text);

  await press('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getTask()).toMatchObject({ title: 'Paint', notes: null });
});

describe('closing', () => {
  test('Cancel closes an unchanged editor at once', async () => {
    await renderEditor();

    await press('Cancel');

    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  test('"Keep editing" keeps the typed text', async () => {
    await renderEditor();
    await enterText('Title', 'Paint walls');
    await press('Cancel');

    await press('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Paint walls');
  });

  test("the screen reader's escape asks about unsaved changes", async () => {
    await renderEditor();
    await enterText('Title', 'Paint walls');

    fireEvent(screen.getByLabelText('Title'), 'accessibilityEscape');
    await finishTransitions();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('deadline', () => {
  test.each([
    ['Today', '2027-12-15T00:00:00.000Z'],
    ['Tomorrow', '2027-12-16T00:00:00.000Z'],
    ['Next week', '2027-12-22T00:00:00.000Z'],
  ])('%s sets an all-day deadline with the default reminder', async (shortcut, deadline) => {
    const { getTask } = await renderEditor();
    await press(shortcut);

    await press('Save');

    expect(getTask()).toMatchObject({ deadline, allDay: true, reminderOffsetMin: 30 });
  });

  test('a picked date and time give that local instant', async () => {
    const { getTask } = await renderEditor();
    await press('Pick a date');
    pickValue('date', '2028-03-04');
    await press('Add time');
    pickValue('time', '17:30');

    await press('Save');

    expect(getTask()).toMatchObject({ deadline: new Date(2028, 2, 4, 17, 30).toISOString(), allDay: false });
  });

  test('a year after 2100 is refused', async () => {
    await renderEditor();
    await press('Pick a date');

    pickValue('date', '2101-01-01');

    expect(screen.getByText('Pick a date between 2000 and 2100.')).toBeOnTheScreen();
  });

  test('removing the deadline removes its reminder', async () => {
    const { getTask } = await renderEditor({ deadline: '2028-01-01T10:00:00.000Z', reminderOffsetMin: 5 });
    await press('Remove deadline');

    await press('Save');

    expect(getTask()).toMatchObject({ deadline: null, reminderOffsetMin: null });
  });
});

describe('moving', () => {
  test('a task moves to another list with its subtree', async () => {
    const { tree } = await renderEditor();

    await moveToTrip();

    expect(tree.getListId('Sand')).toBe('Trip');
  });

  test('Undo moves the task back', async () => {
    const { tree } = await renderEditor();
    await moveToTrip();

    await press('Undo');

    expect(tree.getListId('Sand')).toBe('Flat');
  });

  test('a move under a descendant is blocked with a message', async () => {
    await renderEditor();
    for (const name of ['Inside, Flat', 'Paint', 'Walls']) await press(name);

    await press('Move here');

    expect(screen.getByText('A task can’t go inside itself or one of its own subtasks.')).toBeOnTheScreen();
  });
});
