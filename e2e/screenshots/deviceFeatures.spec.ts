import { SAMPLE_LISTS } from '../../dev/sampleData/sampleLists';
import { captureScreen } from '../support/captureScreen';
import { installClock, runReconcilers, setPermission, setReminder } from '../support/deviceFeatures';
import { test } from '../support/fixtures';
import { setDeviceLocale } from '../support/language';
import { enableLargeText, SMALL_PHONE } from '../support/largeText';
import { openVoiceEntry } from '../support/voiceEntry';

const VOICE_ERROR_CHOICES = {
  'no-speech': 'Stay silent',
  'no-network': 'No network',
  'no-recognizer': 'No recognizer',
  'no-language': 'Unsupported language',
  busy: 'Microphone busy',
};

test('Reminder and device calendar states', async ({ device }) => {
  await installClock(device);
  await device.launch({ lists: [{ title: 'Home', children: ['Paint'] }] });
  await setPermission(device, 'notifications', 'denied');
  await device.openLevel('Home', 'Paint');
  await device.tapButton('Edit task');
  await setReminder(device, '10:00', '2 hours before');
  await captureScreen(device, 'reminders/already-passed');
  await device.getRow('Remind me').tap();
  await captureScreen(device, 'reminders/picker');
  await device.page.getByRole('radio', { name: /^30 min/ }).tap();
  await device.page.getByRole('switch', { name: 'Add to device calendar' }).tap();
  await device.tapButton('Don’t allow');
  await captureScreen(device, 'reminders/editor-denied');
  await device.tapButton('Save');
  await captureScreen(device, 'reminders/level-denied');
  await device.restart();
  await device.tapButton('Settings');
  await device.getButton('Open settings').scrollIntoViewIfNeeded();
  await captureScreen(device, 'reminders/settings-calendar-denied');
});

test('Voice entry', async ({ device }) => {
  await openVoiceEntry(device, { settings: { theme: 'dark', speechLocale: 'en-US' } });
  await device.tapButton('Keep speaking');
  await captureScreen(device, 'voice/listening');
  await device.tapButton('Stop listening');
  await captureScreen(device, 'voice/stopped');
  await device.tapButton('Voice language: English');
  await captureScreen(device, 'voice/languages');
  await device.page.getByRole('radio', { name: /Turkish/ }).tap();
  await device.tapButton('Unsupported language');
  await device.tapButton('Speak and pause');
  await device.page.setViewportSize({ width: 320, height: 640 });
  await captureScreen(device, 'voice/language-fallback-narrow');
});

test('Voice entry errors', async ({ device }) => {
  await openVoiceEntry(device, { permission: 'denied' });
  await captureScreen(device, 'voice/denied');
  await setPermission(device, 'speech', 'granted');
  for (const [name, choice] of Object.entries(VOICE_ERROR_CHOICES)) {
    await device.tapButton('Try again');
    await device.tapButton(choice);
    await captureScreen(device, `voice/${name}`);
  }
});

test('Voice entry with large text on a small phone', async ({ createDevice }) => {
  const device = await createDevice(SMALL_PHONE);
  await enableLargeText(device);
  await openVoiceEntry(device);
  await device.tapButton('No network');
  await captureScreen(device, 'voice/large-text-error');
  await device.tapButton('Try again');
  await device.tapButton('Speak and pause');
  await captureScreen(device, 'voice/large-text');
});

const WIDGET_STATES = [
  { name: 'tasks', lists: SAMPLE_LISTS, languageTag: 'en-US' },
  { name: 'empty', lists: [], languageTag: 'en-US' },
  { name: 'arabic', lists: SAMPLE_LISTS, languageTag: 'ar-EG' },
];

for (const { name, lists, languageTag } of WIDGET_STATES) {
  test(`Widget preview: ${name}`, async ({ device }) => {
    await installClock(device);
    await setDeviceLocale(device, languageTag);
    await device.launch({ lists });
    await device.page.getByRole('heading').first().waitFor();
    await runReconcilers(device);
    await device.page.evaluate(() => window.stepwell.services.widget.showPreview());
    await captureScreen(device, `widget/${name}`);
  });
}
