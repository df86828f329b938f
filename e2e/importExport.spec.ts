import { expect, test } from './support/fixtures';
import { blockWrites, chooseFile, downloadExport } from './support/importExport';
import { openSettingsRow, tapOption } from './support/screenActions';
import { SAMPLE_LISTS } from '../dev/sampleData/sampleLists';

async function exportBackup(device) {
  await openSettingsRow(device, 'Import and export');
  await tapOption(device, 'Export everything');
  return downloadExport(device, 'OPML');
}

test('a pasted outline is previewed, added with one tap, and undone', async ({ device }) => {
  await device.launch({ lists: [{ title: 'Trip', children: ['Book'] }] });
  await device.openLevel('Trip');

  await device.getTextbox('New task').fill('- Pack\n  - [x] Socks\n  - [ ] Hat\n- Leave');
  await device.tapButton('Add 4 tasks');
  await expect(device.getRow('Pack')).toContainText('1/2');

  await device.tapButton('Undo');
  await expect.poll(() => device.getTaskTitles()).toEqual(['Book']);
});

test('a Todoist file becomes a list with its sections as parents', async ({ device }) => {
  await device.launch();
  await openSettingsRow(device, 'Import and export');

  await chooseFile(device, 'Trip.csv', 'TYPE;CONTENT;PRIORITY\r\nsection;Packing;\r\ntask;Passport;1\r\n');
  await device.tapButton('Add 2 tasks');

  await device.openLevel('Trip', 'Packing');
  await expect(device.getRow('Passport')).toHaveAccessibleName(/High priority/);
});

test('a damaged file gets a message that names the line', async ({ device }) => {
  await device.launch();
  await openSettingsRow(device, 'Import and export');

  await chooseFile(device, 'Trip.opml', '<opml>\n<body>\n<outline text="Pack">');

  await expect(device.page.getByText('damaged or cut off at line 3')).toBeVisible();
});

test('a large import shows progress', async ({ device }) => {
  await device.launch();
  await openSettingsRow(device, 'Import and export');
  await chooseFile(device, 'Archive.txt', `Box\n${'\tItem\n'.repeat(99)}`.repeat(50));
  const unblockWrites = await blockWrites(device);

  await device.tapButton('Add 5,000 tasks');
  await expect(device.page.getByRole('progressbar', { name: 'Adding tasks…' })).toBeVisible();

  await unblockWrites();
  await expect(device.getRow('Archive')).toContainText('0 of 50 done');
});

test('one list exports as Markdown', async ({ device }) => {
  await device.launch({ lists: [{ title: 'Work' }, { title: 'Trip', children: ['Pack'] }] });
  await openSettingsRow(device, 'Import and export');

  await device.tapButton('Export one list');
  await device.tapButton('Trip');

  expect(await downloadExport(device, 'Markdown')).toEqual({
    name: 'Trip.md',
    text: '# Trip\n\n- [ ] Pack\n',
  });
});

test('an OPML backup restores all lists on another device', async ({ device, createDevice }) => {
  await device.launch({ lists: SAMPLE_LISTS });
  const backup = await exportBackup(device);
  const newDevice = await createDevice();
  await newDevice.launch();

  await openSettingsRow(newDevice, 'Import and export');
  await chooseFile(newDevice, backup.name, backup.text);
  await tapOption(newDevice, 'Add \\d+ tasks');

  const getBody = ({ text }) => text.slice(text.indexOf('<body>'));
  expect(getBody(await exportBackup(newDevice))).toBe(getBody(backup));
});
