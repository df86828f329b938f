import { act, screen } from '@testing-library/react-native';

import { signInTestUser } from '@test/account';
import { enterText, press, renderApp } from '@test/renderApp';

const PREMIUM = { premium: true, status: 'active', expiresAt: '2099-01-01T00:00:00Z' };

async function openVoiceEntry({ isPremium = true, permission = 'granted' } = {}) {
  const app = await renderApp({
    tree: { Home: {} },
    prepareServices({ network, speech }) {
      speech.setPermission(permission);
      if (isPremium) network.setRoute('GET /entitlement', PREMIUM);
    },
    prepareRuntime: signInTestUser,
  });
  await press(/^Home,/);
  await press('Add by voice');
  return app;
}

test('shows the Paywall to a free user and leaves the microphone off', async () => {
  const { services } = await openVoiceEntry({ isPremium: false });

  expect(screen.getByRole('button', { name: /Restore/ })).toBeOnTheScreen();
  expect(services.speech.isMicrophoneOn()).toBe(false);
});

test('adds the transcript at the current level', async () => {
  await openVoiceEntry();

  await press('Add to Home');

  expect(screen.getByRole('checkbox', { name: /^Ask the plumber/ })).toBeOnTheScreen();
});

test.each([
  ['Cancel', () => press('Cancel')],
  ['the background', ({ appState }) => act(async () => appState.setForeground(false))],
  ['a correction', () => enterText('Task title', 'Call the plumber')],
])('stops the microphone on %s', async (_, performAction) => {
  const { services } = await openVoiceEntry();
  expect(services.speech.isMicrophoneOn()).toBe(true);

  await performAction(services);

  expect(services.speech.isMicrophoneOn()).toBe(false);
});

test('listens again in the chosen language', async () => {
  const { showPrompt } = await openVoiceEntry();

  await press('Voice language: Device default');
  await press(/Italian/, 'radio');

  expect(showPrompt).toHaveBeenLastCalledWith(expect.objectContaining({ message: 'Locale: it-IT' }));
});

test('links to the system settings when the permission is denied', async () => {
  const { services } = await openVoiceEntry({ permission: 'denied' });

  await press('Open settings');

  expect(services.links.openedUrls).toEqual(['app-settings:']);
});
