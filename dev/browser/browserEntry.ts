import { randomUUID } from 'expo-crypto';

import { getRuntime } from '@/runtime/createRuntime';
import { createNetwork } from '@/services/network';
import { deviceKeyValueStorage, openDeviceDatabase } from '@/services/storage';

import { createFakes } from '../fakes';
import { getDevConfig } from '../getDevConfig';
import { installGestureSupport } from './installGestureSupport';
import { installLayoutSupport } from './installLayoutSupport';
import { showPrompt } from '../prompt/promptStore';
import { registerDevApp } from '../registerDevApp';
import { addLists, type ListSeed } from '../sampleData/addLists';

const serverPort = new URLSearchParams(location.search).get('serverPort') ?? undefined;

const services = {
  ...createFakes({ showPrompt, systemStorage: localStorage }),
  config: getDevConfig(location.hostname, serverPort),
  createId: randomUUID,
  openDatabase: openDeviceDatabase,
  keyValueStorage: deviceKeyValueStorage,
  network: createNetwork(),
};

// The browser console and the end-to-end tests drive the fakes and read the stores through `stepwell`.
Object.assign(window, {
  stepwell: {
    services,
    getRuntime: () => getRuntime(services),
    addLists: async (lists: ListSeed[]) => addLists(await getRuntime(services), lists),
  },
});

installGestureSupport();
installLayoutSupport();
registerDevApp(services, { dir: services.layoutDirection.isRtl ? 'rtl' : 'ltr' });
