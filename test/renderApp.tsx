import { act, render, screen, userEvent } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { createApp } from '@/App';
import { getRuntime } from '@/runtime/createRuntime';

import { createFakeEnvironment, TEST_CONFIG, TEST_NOW } from './environment';
import { seedTree } from './factories';
import { createFakeNetwork } from './fakeNetwork';
import { connectStorageServices, createTestStorage } from './storage';
import { createFakes } from '../dev/fakes';

const TRANSITION_DURATION_MS = 500;

/** Returns the fake services of one device, with its storage and its `showPrompt` mock. */
export async function createTestServices(overrides = {}) {
  const storage = await createTestStorage();
  const environment = createFakeEnvironment();
  const services = {
    ...createFakes(environment),
    config: TEST_CONFIG,
    createId: randomUUID,
    ...connectStorageServices(storage),
    network: createFakeNetwork(),
    ...overrides,
  };
  return { services, storage, showPrompt: environment.showPrompt };
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets pending promises settle and transitions end. */
export async function finishTransitions() {
  await advanceTime(0);
  await advanceTime(TRANSITION_DURATION_MS);
}

/**
 * Renders the whole app on fake timers, with real stores and real SQLite, and waits for its first screen.
 * `tree` is a literal for `seedTree`. `prepareServices` runs before the runtime opens, `prepareRuntime` after it.
 */
export async function renderApp({
  tree = {},
  now = TEST_NOW,
  showOnboarding = false,
  prepareServices,
  prepareRuntime,
} = {}) {
  const device = await createTestServices();
  jest.useFakeTimers({ now });
  await prepareServices?.(device.services, device);

  const App = createApp(device.services);
  const runtime = await getRuntime(device.services);
  seedTree(runtime.taskStore, tree);
  runtime.settingsStore.getState().updateDeviceSettings({ hasCompletedOnboarding: !showOnboarding });
  await prepareRuntime?.(runtime);

  render(<App />);
  await finishTransitions();
  return { ...device, runtime };
}

/** Presses the control with the accessible `name`, then lets the result settle. */
export async function press(name, role = 'button') {
  await userEvent.press(screen.getByRole(role, { name }));
  await finishTransitions();
}

export async function enterText(label, text) {
  await userEvent.paste(screen.getByLabelText(label), text);
}
