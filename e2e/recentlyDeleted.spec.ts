import { expect, test } from './support/fixtures';
import { deleteRow, openSettingsRow } from './support/screenActions';

const LISTS = [
  { title: 'Thesis', children: ['Intro', { title: 'Chapter 1', children: ['Method', 'Data'] }, 'Summary'] },
];

async function restoreFromSettings(device, title) {
  await openSettingsRow(device, 'Recently deleted');
  await device.tapButton(`Restore “${title}”`);
  await expect(device.getHeading('Nothing to restore')).toBeVisible();
}

test('a deleted subtree is restored at its position after a restart', async ({ device }) => {
  await device.launch({ lists: LISTS });
  await device.openLevel('Thesis');
  await deleteRow(device, 'Chapter 1');
  await device.restart();

  await restoreFromSettings(device, 'Chapter 1');

  await device.restart();
  await device.openLevel('Thesis');
  await expect.poll(() => device.getTaskTitles()).toEqual(['Intro', 'Chapter 1', 'Summary']);
  await expect(device.getRow('Chapter 1')).toContainText('0/2');
});

test('a deleted list is restored with its tasks', async ({ device }) => {
  await device.launch({ lists: LISTS });
  await deleteRow(device, 'Thesis');

  await restoreFromSettings(device, 'Thesis');

  await device.restart();
  await expect(device.getRow('Thesis')).toContainText('0 of 3 done');
});
