import { SAMPLE_LISTS } from '../../dev/sampleData/sampleLists';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('Home without lists', async ({ device }) => {
  await device.launch();
  await captureScreen(device, 'home/empty');
  await device.tapButton('Add a list');
  await device.tapButton('Create list');
  await captureScreen(device, 'home/new-list-error');
  await device.getTextbox('List name').fill('Garden');
  await device.tapButton('Cancel');
  await captureScreen(device, 'home/discard-changes');
  await device.tapButton('Keep editing');
  await device.tapButton('Create list');
  await device.openLevel('Garden');
  await captureScreen(device, 'level/empty-list');
});

for (const theme of ['light', 'dark', 'black']) {
  test(`Home and a level in the ${theme} theme`, async ({ device }) => {
    await device.launch({ lists: SAMPLE_LISTS, settings: { theme } });
    await captureScreen(device, `home/${theme}`);
    await device.openLevel('New flat', 'Kitchen');
    await captureScreen(device, `level/${theme}`);
    await device.touch.swipeLeft(device.getRow('Lighting'));
    await captureScreen(device, `level/undo-${theme}`);
    await device.getCheckbox('Paint').tap();
    await captureScreen(device, `level/complete-all-${theme}`);
  });
}

test('list actions', async ({ device }) => {
  await device.launch({ lists: SAMPLE_LISTS });
  await device.touch.swipeRight(device.getRow('Thesis'));
  await captureScreen(device, 'home/edit-list');
  await device.tapButton('Delete list');
  await captureScreen(device, 'home/undo');
});

for (const [name, distance] of Object.entries({
  'complete-armed': 150,
  'delete-unarmed': -130,
  'delete-armed': -190,
})) {
  test(`swipe: ${name}`, async ({ device }) => {
    await device.launch({ lists: SAMPLE_LISTS });
    await device.openLevel('New flat', 'Kitchen');
    await device.touch.press(device.getRow('Order worktop'));
    await device.touch.moveBy(distance);
    await captureScreen(device, `level/swipe-${name}`);
  });
}

test('a dragged row', async ({ device }) => {
  await device.launch({ lists: SAMPLE_LISTS });
  await device.openLevel('New flat', 'Kitchen');
  await device.touch.longPress(device.getRow('Lighting'));
  await device.touch.moveBy(0, -95);
  await captureScreen(device, 'level/drag');
});

test('level details', async ({ device }) => {
  await device.launch({ lists: SAMPLE_LISTS });
  await device.openLevel('New flat', 'Kitchen', 'Paint');
  await captureScreen(device, 'level/with-notes');
  await device.tapButton('New flat');
  await device.openLevel('Bedroom', 'Walls and ceiling', 'Supplies', 'Hardware store', 'Rollers and trays');
  await captureScreen(device, 'level/deep-leaf');
  await device.tapButton('More levels');
  await captureScreen(device, 'level/hidden-levels');
});

test('a long title and many rows', async ({ device }) => {
  const longTitle = 'Ask the building manager about the lift. '.repeat(13).slice(0, 500).trim();
  const children = Array.from({ length: 40 }, (_, index) => ({
    title: `Box ${index + 1}`,
    done: index % 3 === 0,
  }));
  await device.launch({ lists: [{ title: longTitle, color: 'blue', children: [longTitle, ...children] }] });
  await captureScreen(device, 'home/long-title');
  await device.openLevel(longTitle);
  await captureScreen(device, 'level/long-title');
  await device.addTask('One more box');
  await device.addTask(`${longTitle} and the stairs`);
  await captureScreen(device, 'level/collapsed-header');
});
