import { createFakeAdSlot } from './adSlot';
import { createFakeAppearance } from './appearance';
import { createFakeAppState } from './appState';
import { createFakeBackgroundTasks } from './backgroundTasks';
import { createFakeBilling } from './billing';
import { createFakeDatePicker } from './datePicker';
import { createFakeDeviceCalendar } from './deviceCalendar';
import { createFakeDeviceLocale } from './deviceLocale';
import { createFakeFiles } from './files';
import { createFakeHaptics } from './haptics';
import { createFakeIdentity } from './identity';
import { createFakeLayoutDirection } from './layoutDirection';
import { createFakeLinks } from './links';
import { createFakeNotifications } from './notifications';
import { createFakePushGateway } from './pushGateway';
import { createFakeScreenReader } from './screenReader';
import { createFakeSecureStorage } from './secureStorage';
import { createFakeSpeech } from './speech';
import { createFakeTextSharing } from './textSharing';
import type { FakeEnvironment } from './types';
import { createFakeWidget } from './widget';

const FAKE_FACTORIES = {
  adSlot: createFakeAdSlot,
  appearance: createFakeAppearance,
  appState: createFakeAppState,
  backgroundTasks: createFakeBackgroundTasks,
  billing: createFakeBilling,
  datePicker: createFakeDatePicker,
  deviceCalendar: createFakeDeviceCalendar,
  deviceLocale: createFakeDeviceLocale,
  files: createFakeFiles,
  haptics: createFakeHaptics,
  identity: createFakeIdentity,
  layoutDirection: createFakeLayoutDirection,
  links: createFakeLinks,
  notifications: createFakeNotifications,
  pushGateway: createFakePushGateway,
  screenReader: createFakeScreenReader,
  secureStorage: createFakeSecureStorage,
  speech: createFakeSpeech,
  textSharing: createFakeTextSharing,
  widget: createFakeWidget,
};

export type Fakes = { [Name in keyof typeof FAKE_FACTORIES]: ReturnType<(typeof FAKE_FACTORIES)[Name]> };

/** Creates a fake for every device capability. The browser preview and the rendered tests share them. */
export function createFakes(environment: FakeEnvironment): Fakes {
  const entries = Object.entries(FAKE_FACTORIES).map(([name, createFake]) => [name, createFake(environment)]);
  return Object.fromEntries(entries) as Fakes;
}
