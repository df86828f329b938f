import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useRuntime';
import type { PickerProps } from '@/services/datePicker';
import { useTheme } from '@/theme';

/** The system's date or time picker, in the app's language and theme. */
export function SystemPicker(
  props: Pick<PickerProps, 'mode' | 'value' | 'onChange' | 'onClose'>,
): ReactElement {
  const { i18n } = useTranslation();
  const { datePicker, deviceLocale } = useServices();
  const { isDark, accent } = useTheme();

  return (
    <datePicker.Picker
      {...props}
      locale={i18n.language}
      is24Hour={deviceLocale.getPreferences().uses24HourClock}
      isDark={isDark}
      accentColor={accent.main}
    />
  );
}
