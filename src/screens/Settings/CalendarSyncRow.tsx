import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarSwitchRow } from '@/components/device/CalendarSwitchRow';
import { useSettingsStore } from '@/hooks/useSettingsStore';

export function CalendarSyncRow(): ReactElement {
  const { t } = useTranslation();
  const isOn = useSettingsStore((state) => state.deviceSettings.calendarSyncOn);
  const updateDeviceSettings = useSettingsStore((state) => state.updateDeviceSettings);

  return (
    <CalendarSwitchRow
      label={t('deviceCalendar.sync')}
      detail={isOn ? t('deviceCalendar.syncHint') : undefined}
      isOn={isOn}
      onChange={(calendarSyncOn) => updateDeviceSettings({ calendarSyncOn })}
      alwaysExplainsDenial
    />
  );
}
