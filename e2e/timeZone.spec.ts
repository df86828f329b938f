import { runReconcilers, setPermission } from './support/deviceFeatures';
import { expect, test } from './support/fixtures';

// Chromium allows one time zone override at a time.
test.use({ timezoneId: '' });

test('an all-day reminder stays at 09:00 local time after the time zone changes', async ({ device }) => {
  const task = { title: 'Paint', deadline: '2090-07-20T00:00:00.000Z', allDay: true, reminderOffsetMin: 0 };
  await device.launch({ lists: [{ title: 'Home', children: [task] }] });
  await setPermission(device, 'notifications', 'granted');

  async function getFireTime(timezoneId) {
    await device.session.send('Emulation.setTimezoneOverride', { timezoneId });
    await runReconcilers(device);
    return device.page.evaluate(
      () => window.stepwell.services.notifications.getScheduledReminders()[0].fireAt,
    );
  }

  expect(await getFireTime('Europe/Berlin')).toEqual(new Date('2090-07-20T09:00+02:00'));
  expect(await getFireTime('Asia/Tokyo')).toEqual(new Date('2090-07-20T09:00+09:00'));
});
