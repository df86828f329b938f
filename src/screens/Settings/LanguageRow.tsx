import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ActionRow';
import { type Option, useOptionPicker } from '@/components/sheet/useOptionPicker';
import { findSupportedLanguage, NATIVE_LANGUAGE_NAMES } from '@/domain/language';
import { type Language, LANGUAGES } from '@/domain/settings';
import { useLocalePreferences } from '@/hooks/useLocalePreferences';
import { useSettingsStore } from '@/hooks/useSettingsStore';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const pickOption = useOptionPicker();
  const languageSetting = useSettingsStore((state) => state.settings.language);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const deviceLanguage = findSupportedLanguage(useLocalePreferences().languageTags);

  function createOption(value: Language | null): Option<Language | null> {
    const nativeName = NATIVE_LANGUAGE_NAMES[value ?? deviceLanguage];
    if (value === null) return { value, label: t('settings.deviceLanguage'), detail: nativeName };
    const translatedName = t(`languageNames.${value}`);
    return { value, label: nativeName, detail: translatedName === nativeName ? undefined : translatedName };
  }

  async function pickLanguage(): Promise<void> {
    const language = await pickOption({
      title: t('settings.language'),
      options: [null, ...LANGUAGES].map(createOption),
      selectedValue: languageSetting,
    });
    if (language !== undefined) updateSettings({ language });
  }

  return (
    <ActionRow
      icon="language-outline"
      label={t('settings.language')}
      value={NATIVE_LANGUAGE_NAMES[languageSetting ?? deviceLanguage]}
      hasChevron
      onPress={pickLanguage}
    />
  );
}
