import { SAMPLE_LISTS } from '../../dev/sampleData/sampleLists';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { blockWrites, chooseFile } from '../support/importExport';
import { enableLargeText, SMALL_PHONE } from '../support/largeText';
import { deleteRow, openSettingsRow, tapOption } from '../support/screenActions';

const CAMPING_OUTLINE = `# Camping weekend
## Gear
- [x] Tent
- [ ] Sleeping bags due:2099-06-12
  - [ ] Air them out
    > They have been in the cellar since autumn
  - [x] Find the liners
## Food
- [ ] Buy gas due:someday
- [ ] Marshmallows`;

for (const theme of ['light', 'dark']) {
  test(`Up next and Recently deleted in the ${theme} theme`, async ({ device }) => {
    await device.launch({ lists: SAMPLE_LISTS, settings: { theme } });
    await captureScreen(device, `up-next/home-row-${theme}`);
    await device.getRow('Up next').tap();
    await captureScreen(device, `up-next/${theme}`);
    await deleteRow(device, 'Buy ceiling paint');
    await device.tapButton('Back');
    await deleteRow(device, 'Thesis');
    await device.openLevel('New flat');
    await deleteRow(device, 'Kitchen');
    await device.tapButton('Back');
    await openSettingsRow(device, 'Recently deleted');
    await captureScreen(device, `recently-deleted/${theme}`);
  });

  test(`the level menu and a paste in the ${theme} theme`, async ({ device }) => {
    await device.launch({ lists: SAMPLE_LISTS, settings: { theme } });
    await device.openLevel('Lisbon trip', 'Packing');
    await device.tapButton('More actions');
    await captureScreen(device, `level/menu-${theme}`);
    await tapOption(device, 'Export list');
    await captureScreen(device, `import-export/formats-${theme}`);
    await device.tapButton('Cancel');
    await device.getTextbox('New task').fill('Clothes\n  [x] Sandals\n  Rain jacket\nSunscreen');
    await captureScreen(device, `import-export/paste-${theme}`);
  });

  test(`a file import in the ${theme} theme`, async ({ device }) => {
    await device.launch({ lists: SAMPLE_LISTS, settings: { theme } });
    await openSettingsRow(device, 'Import and export');
    await captureScreen(device, `import-export/${theme}`);
    await chooseFile(device, 'budget.csv', 'Month,Amount\nMay,20');
    await captureScreen(device, `import-export/error-${theme}`);
    await device.tapButton('Cancel');
    await chooseFile(device, 'camping.md', CAMPING_OUTLINE);
    await captureScreen(device, `import-export/preview-${theme}`);
    await blockWrites(device);
    await device.tapButton('Add 8 tasks');
    await captureScreen(device, `import-export/progress-${theme}`);
  });

  test(`empty states in the ${theme} theme`, async ({ device }) => {
    await device.launch({ settings: { theme } });
    await openSettingsRow(device, 'Recently deleted');
    await captureScreen(device, `recently-deleted/empty-${theme}`);
    await device.tapButton('Back');
    await device.tapButton('Import and export');
    await captureScreen(device, `import-export/no-lists-${theme}`);
    await device.tapButton('Back');
    await device.tapButton('Back');
    await device.addList('Garden');
    await device.getRow('Up next').tap();
    await captureScreen(device, `up-next/empty-${theme}`);
  });
}

test('a deep outline with long titles on a narrow screen', async ({ createDevice }) => {
  const device = await createDevice(SMALL_PHONE);
  const lines = Array.from({ length: 9 }, (_, depth) => `${'\t'.repeat(depth)}Step ${depth + 1}`);
  await device.launch({ lists: SAMPLE_LISTS });
  await captureScreen(device, 'up-next/home-row-narrow');
  await device.openLevel('Thesis');
  await device.getTextbox('New task').fill(`${lines.join('\n')} ${'with a long title '.repeat(40)}`);
  await device.getText('Level 9').scrollIntoViewIfNeeded();
  await captureScreen(device, 'import-export/paste-narrow');
});

test('the largest text on a small phone', async ({ createDevice }) => {
  const device = await createDevice(SMALL_PHONE);
  await enableLargeText(device);
  await device.launch({ lists: SAMPLE_LISTS });
  await captureScreen(device, 'up-next/home-row-large-text');
  await device.getRow('Up next').tap();
  await captureScreen(device, 'up-next/large-text');
  await deleteRow(device, 'Order worktop');
  await device.restart();
  await openSettingsRow(device, 'Recently deleted');
  await captureScreen(device, 'recently-deleted/large-text');
  await device.tapButton('Back');
  await device.tapButton('Import and export');
  await captureScreen(device, 'import-export/large-text');
  await chooseFile(device, 'camping.md', CAMPING_OUTLINE);
  await captureScreen(device, 'import-export/preview-large-text');
});
