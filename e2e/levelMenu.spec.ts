import { expect, test } from './support/fixtures';
import { selectLevelAction } from './support/screenActions';

const PACKING = {
  title: 'Packing',
  children: ['Socks', { title: 'Passport', done: true }, 'Hat', 'Charger'],
};

test.beforeEach(async ({ device }) => {
  await device.launch({ lists: [{ title: 'Trip', children: [PACKING] }] });
  await device.openLevel('Trip');
});

test('Duplicate copies a task, reopened, with Undo', async ({ device }) => {
  await device.openLevel('Packing');

  await selectLevelAction(device, 'Duplicate');
  await expect(device.getRow('Packing')).toContainText(['1/4', '0/4']);

  await device.tapButton('Undo');
  await expect(device.getRow('Packing')).toHaveCount(1);
});

test('Duplicate copies a list, with Undo', async ({ device }) => {
  await selectLevelAction(device, 'Duplicate');
  await expect(device.page.getByPlaceholder('Add to Trip (copy)')).toBeVisible();

  await device.tapButton('Undo');
  await expect(device.getRow('Trip')).toBeVisible();
  await expect(device.getRow('Trip (copy)')).toBeHidden();
});

test('Uncheck all reopens nested tasks, with Undo', async ({ device }) => {
  await selectLevelAction(device, 'Uncheck all');
  await expect(device.getRow('Packing')).toContainText('0/4');

  await device.tapButton('Undo');
  await expect(device.getRow('Packing')).toContainText('1/4');
});

test('Hide completed leaves the progress unchanged', async ({ device }) => {
  await device.openLevel('Packing');

  await selectLevelAction(device, 'Hide completed');

  await expect(device.getRow('Passport')).toBeHidden();
  await expect(device.page.getByText('1 of 4 done')).toBeVisible();
});

test('a drag works while completed tasks are hidden', async ({ device }) => {
  await device.openLevel('Packing');
  await selectLevelAction(device, 'Hide completed');
  await expect(device.page.getByText('Passport')).toHaveCount(0);

  await device.touch.drag(device.getRow('Socks'), 60);
  await expect.poll(() => device.getTaskTitles()).toEqual(['Hat', 'Socks', 'Charger']);

  await selectLevelAction(device, 'Show completed');
  await expect.poll(() => device.getTaskTitles()).toEqual(['Passport', 'Hat', 'Socks', 'Charger']);
});

test('Share as text opens the share sheet with the checklist', async ({ device }) => {
  await selectLevelAction(device, 'Share as text');

  await expect(device.page.getByText('☐ Packing ☐ Socks ☑ Passport')).toBeVisible();
});
