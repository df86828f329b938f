import Constants from 'expo-constants';
import 'expo-sqlite/localStorage/install';

import { createDeviceServices } from '@/services/createDeviceServices';

import { createFakes } from './fakes';
import { getDevConfig } from './getDevConfig';
import { showPrompt } from './prompt/promptStore';
import { registerDevApp } from './registerDevApp';

// The dev server runs on the machine that serves the bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const { identity, billing, adSlot, pushGateway } = createFakes({ showPrompt, systemStorage: localStorage });

registerDevApp({ ...createDeviceServices(getDevConfig(hostname)), identity, billing, adSlot, pushGateway });
