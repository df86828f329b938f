import { useTranslation } from 'react-i18next';

import { useOptionPicker } from '@/components/sheet/useOptionPicker';
import { HOLIDAY_COUNTRIES, type HolidayCountry, resolveHolidayCountry } from '@/domain/holidays';
import { useLocalePreferences } from '@/hooks/useLocalePreferences';
import { useSettingsStore } from '@/hooks/useSettingsStore';

interface HolidayCountrySetting {
  country: HolidayCountry | null;
  /** The name of `country`, or a prompt to choose one. */
  countryLabel: string;
  pickCountry: () => Promise<void>;
}

export function useHolidayCountry(): HolidayCountrySetting {
  const { t, i18n } = useTranslation();
  const pickOption = useOptionPicker();
  const countrySetting = useSettingsStore((state) => state.settings.holidayCountry);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const country = resolveHolidayCountry(countrySetting, useLocalePreferences().regionCode);

  async function pickCountry(): Promise<void> {
    const collator = new Intl.Collator(i18n.language);
    const options = HOLIDAY_COUNTRIES.map((value) => ({ value, label: t(`countryNames.${value}`) }));
    const holidayCountry = await pickOption({
      title: t('holidays.country'),
      searchLabel: t('holidays.searchCountries'),
      options: options.sort((first, second) => collator.compare(first.label, second.label)),
      selectedValue: country,
    });
    if (holidayCountry) updateSettings({ holidayCountry });
  }

  const countryLabel = country ? t(`countryNames.${country}`) : t('holidays.chooseCountry');
  return { country, countryLabel, pickCountry };
}
