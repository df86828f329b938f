import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarSwitchRow } from '@/components/device/CalendarSwitchRow';

interface DeviceCalendarRowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function DeviceCalendarRow(props: DeviceCalendarRowProps): ReactElement {
  const { t } = useTranslation();
  return <CalendarSwitchRow label={t('deviceCalendar.addTask')} {...props} />;
}
