import { useTranslation } from 'react-i18next';

import { type Formatter, getFormatter } from '@/i18n/formatter';

import { useLocalePreferences } from './useLocalePreferences';

export function useFormatter(): Formatter {
  const { i18n } = useTranslation();
  return getFormatter(i18n.language, useLocalePreferences());
}
