import { expect, test } from './support/fixtures';

function createChain(...titles) {
  return titles.reduceRight((children, title) => [{ title, children }], []);
}

test('acceptance 01: a fresh install adds a list and a task offline', async ({ device }) => {
  await device.launch({ showOnboarding: true });
  await device.tapButton('Use offline');
  await device.page.context().setOffline(true);

  await device.addList('Home');
  await device.openLevel('Home');
  await device.addTask('Paint');

  await expect(device.getRow('Paint')).toBeVisible();
  await device.tapButton('Back');
  await expect(device.getRow('Home').getByText('0%', { exact: true })).toBeVisible();
});

test('acceptance 02: one of two subtasks gives 50% at every level', async ({ device }) => {
  await device.launch({
    lists: [{ title: 'Home', children: [{ title: 'Paint', children: ['Walls', 'Doors'] }] }],
  });
  await device.openLevel('Home', 'Paint');

  await device.touch.swipeRight(device.getRow('Walls'));

  await device.tapButton('Back');
  await expect(device.getRow('Paint')).toHaveAccessibleName(/50% done/);
  await device.tapButton('Back');
  await expect(device.getRow('Home')).toContainText('50%');
});

test('acceptance 03: the second crumb opens its level from depth 5', async ({ device }) => {
  const titles = ['Home', 'One', 'Two', 'Three', 'Four', 'Five'];
  await device.launch({ lists: createChain(...titles) });
  await device.openLevel(...titles);

  await device.page.getByRole('navigation').getByRole('button').nth(1).tap();

  await expect(device.getHeading('Home')).toBeVisible();
});

test('acceptance 04: Undo brings back a deleted parent and its 3 children', async ({ device }) => {
  const children = ['Walls', 'Doors', 'Ceiling'];
  await device.launch({ lists: [{ title: 'Home', children: [{ title: 'Paint', children }] }] });
  await device.openLevel('Home');
  await device.touch.swipeLeft(device.getRow('Paint'));
  await expect(device.getRow('Paint')).toBeHidden();

  await device.tapButton('Undo');

  await device.openLevel('Paint');
  await expect.poll(() => device.getTaskTitles()).toEqual(children);
});

test('acceptance 05: a move under a grandchild is blocked with an error', async ({ device }) => {
  await device.launch({ lists: createChain('Home', 'A', 'Child', 'Grandchild') });
  await device.openLevel('Home', 'A');
  for (const name of ['Edit task', 'Inside, Home', 'A', 'Child', 'Grandchild']) await device.tapButton(name);

  await device.tapButton('Move here');

  await expect(device.getText('A task can’t go inside itself or one of its own subtasks.')).toBeVisible();
});

test('acceptance 11: a result at depth 4 shows its path and opens highlighted', async ({ device }) => {
  await device.launch({ lists: createChain('Home', 'Bedroom', 'Walls', 'Supplies', 'Buy paint') });
  await device.tapButton('Search');
  await device.page.getByRole('searchbox').fill('paint');
  await expect(device.getRow('Buy paint')).toContainText('Home › Bedroom › Walls › Supplies');

  await device.getRow('Buy paint').tap();

  await expect(device.getHeading('Supplies')).toBeVisible();
  await expect(device.getRow('Buy paint').getByTestId('row-highlight')).toBeVisible();
});

test('edits are still there after a restart', async ({ device }) => {
  await device.launch();
  await device.addList('Home');
  await device.openLevel('Home');
  await device.addTask('Paint');
  await device.getCheckbox('Paint').tap();

  await device.restart();

  await device.openLevel('Home');
  await expect(device.getCheckbox('Paint')).toBeChecked();
});

test('quick add keeps the focus after the return key', async ({ device }) => {
  await device.launch({ lists: [{ title: 'Home' }] });
  await device.openLevel('Home');
  await device.getTextbox('New task').tap();

  await device.page.keyboard.type('Paint\nTile\n');

  await expect.poll(() => device.getTaskTitles()).toEqual(['Paint', 'Tile']);
});
