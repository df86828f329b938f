import { createIdToken, goOffline, goOnline, signIn } from './support/account';
import { test as base, expect } from './support/fixtures';

const HOME_LIST = { title: 'Home', children: [{ title: 'Paint', children: ['Sand'] }, 'Tiles'] };

const test = base.extend({
  /** Two devices of one account, both showing the list "Home". */
  devices: async ({ createDevice }, provide) => {
    const idToken = createIdToken();
    const devices = [];
    for (const lists of [[HOME_LIST], []]) {
      const device = await createDevice();
      await device.launch({ lists });
      await signIn(device, idToken);
      await device.openLevel('Home');
      devices.push(device);
    }
    await provide(devices);
  },
});

test('acceptance 06: a task created offline reaches a second device within 10 s of reconnecting', async ({
  devices: [phone, tablet],
}) => {
  await goOffline(phone);
  await phone.addTask('Buy brushes');
  await expect(phone.getText('Offline')).toBeVisible();
  await expect(tablet.getRow('Buy brushes')).toBeHidden();

  await goOnline(phone);

  await expect(tablet.getRow('Buy brushes')).toBeVisible({ timeout: 10_000 });
  await expect(phone.getText('Offline')).toBeHidden();
});

test('an unsent task survives a restart and then syncs', async ({ devices: [phone, tablet] }) => {
  await phone.page.route('**/sync/push', (route) => route.abort());
  await phone.addTask('Buy brushes');
  await phone.restart();
  await expect(phone.getText('Offline')).toBeVisible();

  await phone.page.unroute('**/sync/push');

  await expect(tablet.getRow('Buy brushes')).toBeVisible();
});

test('a remote change leaves the text and the focus of quick add alone', async ({
  devices: [phone, tablet],
}) => {
  await tablet.getTextbox('New task').fill('Half a tho');

  await phone.addTask('Buy brushes');

  await expect(tablet.getRow('Buy brushes')).toBeVisible();
  await expect(tablet.getTextbox('New task')).toHaveValue('Half a tho');
  await expect(tablet.getTextbox('New task')).toBeFocused();
});

test('a remote rename and notes typed in an open editor are both kept', async ({
  devices: [phone, tablet],
}) => {
  for (const device of [phone, tablet]) {
    await device.openLevel('Tiles');
    await device.tapButton('Edit task');
  }
  await tablet.getTextbox('Notes').fill('Matte white');
  await phone.getTextbox('Title').fill('Wall tiles');
  await phone.tapButton('Save');
  await expect(tablet.page.getByText('Wall tiles').first()).toBeAttached();

  await tablet.tapButton('Save');

  for (const device of [phone, tablet]) {
    await expect(device.getHeading('Wall tiles')).toBeVisible();
    await expect(device.getText('Matte white')).toHaveCount(1);
  }
});

test('a level that is deleted elsewhere closes with a message', async ({ devices: [phone, tablet] }) => {
  await tablet.openLevel('Paint');

  await phone.touch.swipeLeft(phone.getRow('Paint'));

  await expect(tablet.getText('“Paint” was deleted.')).toBeVisible();
  await expect(tablet.getHeading('Home')).toBeVisible();
});
