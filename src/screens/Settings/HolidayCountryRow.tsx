import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '@/components/ActionRow';

import { useHolidayCountry } from '../Calendar/useHolidayCountry';

export function HolidayCountryRow(): ReactElement {
  const { t } = useTranslation();
  const { countryLabel, pickCountry } = useHolidayCountry();
  return (
    <ActionRow
      icon="earth-outline"
      label={t('settings.holidays')}
      value={countryLabel}
      hasChevron
      onPress={pickCountry}
    />
  );
}
