import type { Database, KeyValueStorage } from '@/db/types';

import type { AdSlot } from './adSlot';
import type { Appearance } from './appearance';
import type { AppStateService } from './appState';
import type { BackgroundTasks } from './backgroundTasks';
import type { Billing } from './billing';
import type { AppConfig } from './config';
import type { DatePicker } from './datePicker';
import type { DeviceCalendar } from './deviceCalendar';
import type { DeviceLocale } from './deviceLocale';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { Identity } from './identity';
import type { LayoutDirection } from './layoutDirection';
import type { Links } from './links';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { PushGateway } from './pushGateway';
import type { ScreenReader } from './screenReader';
import type { SecureStorage } from './secureStorage';
import type { Speech } from './speech';
import type { TextSharing } from './textSharing';
import type { Widget } from './widget';

/** Everything that the app needs from the device. An entry point hands it to `createApp`. */
export interface Services {
  config: AppConfig;
  createId(): string;
  openDatabase(): Promise<Database>;
  keyValueStorage: KeyValueStorage;
  adSlot: AdSlot;
  appearance: Appearance;
  appState: AppStateService;
  backgroundTasks: BackgroundTasks;
  billing: Billing;
  datePicker: DatePicker;
  deviceCalendar: DeviceCalendar;
  deviceLocale: DeviceLocale;
  files: Files;
  haptics: Haptics;
  identity: Identity;
  layoutDirection: LayoutDirection;
  links: Links;
  network: Network;
  notifications: Notifications;
  pushGateway?: PushGateway;
  screenReader: ScreenReader;
  secureStorage: SecureStorage;
  speech: Speech;
  textSharing: TextSharing;
  widget: Widget;
}
