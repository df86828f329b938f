import Constants from 'expo-constants';

import { createDeviceServices } from '@/services/createDeviceServices';

import { createFakes } from './fakes';
import { createMemoryStorage } from './fakes/createMemoryStorage';
import { getDevConfig } from './getDevConfig';
import { showPrompt } from './prompt/promptStore';
import { registerDevApp } from './registerDevApp';

// The dev server runs on the machine that serves the bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const { identity, billing, adSlot, pushGateway } = createFakes({
  showPrompt,
  systemStorage: createMemoryStorage(),
});

registerDevApp({ ...createDeviceServices(getDevConfig(hostname)), identity, billing, adSlot, pushGateway });
