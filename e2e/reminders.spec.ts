import { installClock, runReconcilers, setPermission, setReminder } from './support/deviceFeatures';
import { expect, test } from './support/fixtures';

const getNotification = ({ page }) => page.getByRole('alertdialog', { name: 'Paint' });
const getCalendarEvents = ({ page }) =>
  page.evaluate(() => window.stepwell.services.deviceCalendar.getEvents());
const getCalendarSwitch = ({ page }) => page.getByRole('switch', { name: 'Add to device calendar' });
const pauseClockAt = ({ page }, time) => page.clock.pauseAt(new Date(`2027-12-15T${time}+01:00`));

async function saveReminder(device, deadlineTime, permissionChoice = 'Allow') {
  await setReminder(device, deadlineTime, '5 min before');
  await device.tapButton('Save');
  await device.tapButton(permissionChoice);
  await runReconcilers(device);
}

test.beforeEach(async ({ device }) => {
  await installClock(device);
  await device.launch({ lists: [{ title: 'Home', children: ['Paint'] }] });
  await device.openLevel('Home', 'Paint');
  await device.tapButton('Edit task');
});

test('acceptance 07: a deadline 10 min ahead with a 5 min offset notifies at 5 min', async ({ device }) => {
  await saveReminder(device, '09:10');

  await pauseClockAt(device, '09:04:59');
  await expect(getNotification(device)).toBeHidden();
  await pauseClockAt(device, '09:05:01');
  await expect(getNotification(device)).toContainText(/Home · Due: Today 0?9:10/);
});

test('a deadline 60 min ahead with a 5 min offset notifies at 55 min', async ({ device }) => {
  await saveReminder(device, '10:00');

  await pauseClockAt(device, '09:54:59');
  await expect(getNotification(device)).toBeHidden();
  await pauseClockAt(device, '09:55:01');
  await expect(getNotification(device)).toBeVisible();
});

test('the Complete action of a notification completes its task', async ({ device }) => {
  await saveReminder(device, '09:10');
  await device.page.clock.fastForward('05:00');

  await getNotification(device).getByRole('button', { name: 'Complete' }).tap();

  await expect(device.getCheckbox('Paint')).toBeChecked();
});

test('denied notifications show a banner until they are allowed in the system settings', async ({
  device,
}) => {
  await saveReminder(device, '10:00', 'Don’t allow');

  await device.tapButton('Open settings');
  expect(await device.page.evaluate(() => window.stepwell.services.links.openedUrls)).toEqual([
    'app-settings:',
  ]);

  await setPermission(device, 'notifications', 'granted');
  await expect(device.getButton('Open settings')).toBeHidden();
});

test('the device calendar has one event while the switch is on', async ({ device }) => {
  await setPermission(device, 'notifications', 'granted');
  await device.tapButton('Tomorrow');
  await getCalendarSwitch(device).tap();
  await device.tapButton('Allow');
  await device.tapButton('Save');
  await expect
    .poll(() => getCalendarEvents(device))
    .toMatchObject([{ title: 'Paint', deadline: '2027-12-16T00:00:00.000Z' }]);

  await device.tapButton('Edit task');
  await getCalendarSwitch(device).tap();
  await device.tapButton('Save');
  await expect.poll(() => getCalendarEvents(device)).toEqual([]);
});

test('denied calendar access leaves the switch off and explains why', async ({ device }) => {
  await device.tapButton('Tomorrow');
  await getCalendarSwitch(device).tap();
  await device.tapButton('Don’t allow');

  await expect(device.page.getByText(/until you allow Stepwell to use your calendar/)).toBeVisible();
  await expect(getCalendarSwitch(device)).not.toBeChecked();
});
