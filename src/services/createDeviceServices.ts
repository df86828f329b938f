import { randomUUID } from 'expo-crypto';

import { createAdSlot } from './adSlot';
import { createAppearance } from './appearance';
import { createAppState } from './appState';
import { createBackgroundTasks } from './backgroundTasks';
import { createBilling } from './billing';
import { getAppConfig } from './config';
import { createDatePicker } from './datePicker';
import { createDeviceCalendar } from './deviceCalendar';
import { createDeviceLocale } from './deviceLocale';
import { createFiles } from './files';
import { createHaptics } from './haptics';
import { createIdentity } from './identity';
import { createLayoutDirection } from './layoutDirection';
import { createLinks } from './links';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createScreenReader } from './screenReader';
import { createSecureStorage } from './secureStorage';
import { createSpeech } from './speech';
import { deviceKeyValueStorage, openDeviceDatabase } from './storage';
import { createTextSharing } from './textSharing';
import type { Services } from './types';
import { createWidget } from './widget';

export function createDeviceServices(config = getAppConfig()): Services {
  const deviceLocale = createDeviceLocale();
  return {
    config,
    createId: randomUUID,
    openDatabase: openDeviceDatabase,
    keyValueStorage: deviceKeyValueStorage,
    adSlot: createAdSlot(),
    appearance: createAppearance(),
    appState: createAppState(),
    backgroundTasks: createBackgroundTasks(),
    billing: createBilling(),
    datePicker: createDatePicker(),
    deviceCalendar: createDeviceCalendar(),
    deviceLocale,
    files: createFiles(),
    haptics: createHaptics(),
    identity: createIdentity(config),
    layoutDirection: createLayoutDirection(),
    links: createLinks(),
    network: createNetwork(),
    notifications: createNotifications(),
    screenReader: createScreenReader(),
    secureStorage: createSecureStorage(),
    speech: createSpeech(),
    textSharing: createTextSharing(),
    widget: createWidget(deviceLocale),
  };
}
