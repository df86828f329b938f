import { SAMPLE_LISTS } from '../../dev/sampleData/sampleLists';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test.use({ expectedConsoleMessage: /Start-up failed|Simulated/ });

test('unreadable storage', async ({ device }) => {
  await device.launch();
  await device.page.addInitScript(() => localStorage.setItem('settings', '{'));
  await device.restart();
  await expect(device.getButton('Try again')).toBeVisible();
  await captureScreen(device, 'recovery/storage');
});

test('a render crash', async ({ device }) => {
  await device.launch({ lists: SAMPLE_LISTS });
  await device.page.evaluate(async () => {
    const { taskStore } = await window.stepwell.getRuntime();
    taskStore.getState().tree.getDepth = () => {
      throw new Error('Simulated render failure');
    };
  });
  await device.openLevel('Thesis');
  await captureScreen(device, 'recovery/crash');
});

test('a full disk', async ({ device }) => {
  await device.launch({ lists: SAMPLE_LISTS });
  await device.openLevel('Thesis');
  await device.page.evaluate(async () => {
    const { database } = await window.stepwell.getRuntime();
    database.run = () => Promise.reject(new Error('Simulated full disk'));
  });
  await device.addTask('Print three copies');
  await captureScreen(device, 'recovery/write-failure');
});
