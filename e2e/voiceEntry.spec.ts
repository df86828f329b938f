import { expect, test } from './support/fixtures';
import { openVoiceEntry } from './support/voiceEntry';

test('a corrected transcript becomes a task at the current level', async ({ device }) => {
  await openVoiceEntry(device, { permission: 'undetermined' });
  await device.tapButton('Allow');
  await device.tapButton('Keep speaking');
  await expect(device.getTextbox('Task title')).toHaveValue('Ask the plumber about the dishwasher valve');

  await device.getTextbox('Task title').fill('Ask the plumber');
  await device.tapButton('Add to Kitchen');

  await expect.poll(() => device.getTaskTitles()).toEqual(['Paint', 'Order worktop', 'Ask the plumber']);
});
