import { SAMPLE_LISTS } from '../../dev/sampleData/sampleLists';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

for (const theme of ['light', 'dark']) {
  test(`the editor in the ${theme} theme`, async ({ device }) => {
    await device.launch({ lists: SAMPLE_LISTS, settings: { theme } });
    await device.openLevel('New flat', 'Kitchen', 'Paint');
    await device.tapButton('Edit task');
    await captureScreen(device, `editor/${theme}`);
    await device.getRow('Inside').tap();
    await captureScreen(device, `editor/parent-picker-${theme}`);
    await device.tapButton('Paint');
    await device.tapButton('Move here');
    await captureScreen(device, `editor/move-blocked-${theme}`);
  });

  test(`Search in the ${theme} theme`, async ({ device }) => {
    await device.launch({ lists: SAMPLE_LISTS, settings: { theme } });
    await device.tapButton('Search');
    await device.page.getByRole('searchbox').fill('paint');
    await captureScreen(device, `search/results-${theme}`);
    await device.getRow('Buy ceiling paint').tap();
    await captureScreen(device, `search/highlight-${theme}`);
  });
}

test('the editor of a plain task', async ({ device }) => {
  await device.launch({ lists: SAMPLE_LISTS });
  await device.openLevel('Thesis', 'Chapter 4');
  await device.tapButton('Edit task');
  await captureScreen(device, 'editor/plain');
  await device.getTextbox('Title').fill('');
  await device.tapButton('Pick a date');
  await device.page.getByLabel('date picker').fill('1999-12-31');
  await captureScreen(device, 'editor/errors');
});

test('the other states of Search', async ({ device }) => {
  const children = Array.from({ length: 250 }, (_, index) => `Box ${index + 1}`);
  await device.launch({ lists: [{ title: 'Boxes', color: 'blue', children }] });
  await device.tapButton('Search');
  await captureScreen(device, 'search/first-use');
  const searchBox = device.page.getByRole('searchbox');
  await searchBox.fill('box');
  await searchBox.press('Enter');
  await captureScreen(device, 'search/capped');
  await searchBox.fill('zebra');
  await captureScreen(device, 'search/no-results');
  await device.tapButton('Clear search');
  await captureScreen(device, 'search/recent');
});
