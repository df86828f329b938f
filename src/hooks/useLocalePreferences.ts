import { useSyncExternalStore } from 'react';

import type { LocalePreferences } from '@/services/deviceLocale';

import { useServices } from './useRuntime';

export function useLocalePreferences(): LocalePreferences {
  const { deviceLocale } = useServices();
  return useSyncExternalStore(deviceLocale.subscribe, deviceLocale.getPreferences);
}
