import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import * as taskText from '@/i18n/taskText';
import { enterText, finishTransitions, press, renderApp } from '@test/renderApp';
import { getTaskTitles, openLevel, queryRow, runRowAction } from '@test/rows';

const DEEP_TREE = { Home: { A: { B: { C: { D: { E: { F: {} } } } } } } };

async function renderLevel(children = { Measure: {}, Paint: {}, Tile: {} }) {
  const app = await renderApp({ tree: { Home: children } });
  await openLevel('Home');
  return app;
}

async function openTaskLink(taskId) {
  const { services } = await renderApp({ tree: DEEP_TREE });
  await act(async () => services.links.receiveUrl(`stepwell://task/${taskId}`));
  await finishTransitions();
}

describe('navigation', () => {
  test('past four crumbs the trail hides its middle', async () => {
    await openTaskLink('F');

    const crumbs = within(screen.getByLabelText('Path')).getAllByRole('button');

    expect(crumbs.map((crumb) => crumb.props.accessibilityLabel)).toEqual([
      'Lists',
      'Home',
      'More levels',
      'C',
      'D',
    ]);
  });

  test('a hidden level opens from the menu', async () => {
    await openTaskLink('F');
    await press('More levels');

    await press('B, Level 2');

    expect(getTaskTitles()).toEqual(['C']);
  });

  test('Back goes to the parent, level after level, after a link', async () => {
    await openTaskLink('F');

    for (const expectedTitle of ['E', 'D', 'C', 'B', 'A']) {
      await press('Back');
      expect(getTaskTitles()).toEqual([expectedTitle]);
    }
  });

  test('three levels are mounted at any depth', async () => {
    await renderApp({ tree: DEEP_TREE });

    await openLevel('Home', 'A', 'B', 'C', 'D');

    expect(screen.getAllByLabelText('New task', { includeHiddenElements: true })).toHaveLength(3);
  });

  test('a link to an unknown task says so', async () => {
    await openTaskLink('unknown');

    expect(screen.getByText('That is no longer in your lists.')).toBeOnTheScreen();
  });
});

describe('rows', () => {
  test('a row reads its title, status, progress, depth, deadline and priority', async () => {
    await renderLevel({
      Paint: { $: { deadline: '2027-12-16T00:00:00.000Z', allDay: true, priority: 'high' } },
    });

    expect(queryRow('Paint')).toHaveAccessibleName(
      'Paint, Open, 0% done, Level 1, Due Tomorrow, High priority',
    );
  });

  test.each([
    ['moveUp', ['Paint', 'Measure', 'Tile']],
    ['moveDown', ['Measure', 'Tile', 'Paint']],
    ['delete', ['Measure', 'Tile']],
  ])('the screen reader action %s gives %j', async (actionName, expectedTitles) => {
    await renderLevel();

    await runRowAction('Paint', actionName);

    expect(getTaskTitles()).toEqual(expectedTitles);
  });

  test('the screen reader action complete checks the task', async () => {
    await renderLevel();

    await runRowAction('Paint', 'complete');

    expect(screen.getByRole('checkbox', { name: 'Paint' })).toBeChecked();
  });

  test('the screen reader action edit opens the editor', async () => {
    await renderLevel();

    await runRowAction('Paint', 'edit');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Paint');
  });

  test('completing a task re-renders no other row', async () => {
    await renderLevel();
    const describeTask = jest.spyOn(taskText, 'describeTask');

    await press('Paint', 'checkbox');

    expect(new Set(describeTask.mock.calls.map(([node]) => node.id))).toEqual(new Set(['Paint']));
  });
});

describe('with the keyboard open', () => {
  const setKeyboardVisible = (isVisible) =>
    jest.mocked(useKeyboardState).mockImplementation((selector) => selector({ isVisible }));
  const queryTitle = () => screen.queryByRole('heading', { name: 'Home' });

  beforeEach(() => setKeyboardVisible(true));
  afterEach(() => setKeyboardVisible(false));

  test('the header is hidden while quick add has the focus', async () => {
    await renderLevel();

    fireEvent(screen.getByLabelText('New task'), 'focus');

    expect(queryTitle()).toBeNull();
  });

  test('the header stays while another field has the focus', async () => {
    await renderLevel();

    expect(queryTitle()).toBeOnTheScreen();
  });
});

describe('quick add', () => {
  test('the return key adds a trimmed task last and empties the field', async () => {
    await renderLevel({ Paint: {} });
    await enterText('New task', '  Tile ');

    fireEvent(screen.getByLabelText('New task'), 'submitEditing');
    await finishTransitions();

    expect(getTaskTitles()).toEqual(['Paint', 'Tile']);
    expect(screen.getByLabelText('New task')).toHaveDisplayValue('');
  });

  test.each([
    ['Enter a title.', '   '],
    ['A title can have up to 500 characters.', 'x'.repeat(501)],
  ])('an invalid title shows "%s"', async (expectedMessage, title) => {
    await renderLevel({});
    await enterText('New task', title);

    await press('Add task');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('typed text is still there after leaving the level', async () => {
    await renderLevel();
    await enterText('New task', 'Buy ta');

    await press('Back');
    await openLevel('Home');

    expect(screen.getByLabelText('New task')).toHaveDisplayValue('Buy ta');
  });

  test('a task that cannot be stored shows a warning', async () => {
    const { storage } = await renderLevel();
    storage.failWrites();
    await enterText('New task', 'Grout');

    await press('Add task');

    expect(screen.getByText(/latest changes aren’t saved yet/)).toBeOnTheScreen();
  });
});
