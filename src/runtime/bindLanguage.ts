import { activateLanguage } from '@/i18n';

import type { CoreStores } from './coreStores';

/** Makes the active language follow the setting and the device's preferences, also without a UI. */
export function bindLanguage({ settingsStore, services: { deviceLocale } }: CoreStores): void {
  const updateLanguage = (): void =>
    activateLanguage(settingsStore.getState().settings.language, deviceLocale);

  updateLanguage();
  deviceLocale.subscribe(updateLanguage);
  settingsStore.subscribe((state, previousState) => {
    if (state.settings.language !== previousState.settings.language) updateLanguage();
  });
}
