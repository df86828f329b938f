import i18next from 'i18next';

import { type Formatter, getFormatter } from '@/i18n/formatter';
import type { DeviceLocale } from '@/services/deviceLocale';

interface FormatContext {
  formatter: Formatter;
  /** Changes whenever the same task would be formatted differently. Comparing it is cheaper than formatting. */
  formatKey: string;
}

export function getFormatContext(deviceLocale: DeviceLocale): FormatContext {
  const preferences = deviceLocale.getPreferences();
  return {
    formatter: getFormatter(i18next.language, preferences),
    formatKey: JSON.stringify([i18next.language, preferences, new Date().getTimezoneOffset()]),
  };
}
