import { useTranslation } from 'react-i18next';

import { useOptionPicker } from '@/components/sheet/useOptionPicker';
import { NATIVE_LANGUAGE_NAMES } from '@/domain/language';
import { findSpeechLanguage, SPEECH_LANGUAGES } from '@/domain/speechLocales';
import { useSettingsStore } from '@/hooks/useSettingsStore';

interface SpeechLanguageSetting {
  languageName: string;
  isDeviceDefault: boolean;
  /** Shows the picker and stores the choice. Resolves with false on Cancel. */
  pickLanguage(): Promise<boolean>;
}

export function useSpeechLanguage(): SpeechLanguageSetting {
  const { t } = useTranslation();
  const pickOption = useOptionPicker();
  const language = useSettingsStore((state) => findSpeechLanguage(state.settings.speechLocale));
  const updateSettings = useSettingsStore((state) => state.updateSettings);

  async function pickLanguage(): Promise<boolean> {
    const languageOptions = SPEECH_LANGUAGES.map(({ code, locale }) => {
      const nativeName = NATIVE_LANGUAGE_NAMES[code];
      const translatedName = t(`voice.languages.${code}`);
      return {
        value: locale,
        label: nativeName,
        detail: translatedName === nativeName ? undefined : translatedName,
      };
    });
    const speechLocale = await pickOption<string | null>({
      title: t('voice.language'),
      options: [{ value: null, label: t('voice.deviceDefault') }, ...languageOptions],
      selectedValue: language?.locale ?? null,
    });
    if (speechLocale !== undefined) updateSettings({ speechLocale });
    return speechLocale !== undefined;
  }

  return {
    languageName: language ? NATIVE_LANGUAGE_NAMES[language.code] : t('voice.deviceDefault'),
    isDeviceDefault: !language,
    pickLanguage,
  };
}
