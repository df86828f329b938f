import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ComponentType, type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { MAX_DEADLINE_YEAR, MIN_DEADLINE_YEAR } from '@/domain/deadline';

const DATE_RANGE = {
  minimumDate: new Date(MIN_DEADLINE_YEAR, 0, 1),
  maximumDate: new Date(MAX_DEADLINE_YEAR, 11, 31, 23, 59),
};

export interface PickerProps {
  mode: 'date' | 'time';
  value: Date;
  locale: string;
  is24Hour: boolean;
  isDark: boolean;
  accentColor: string;
  onChange: (date: Date) => void;
  /** Called when a picker that is a dialog has closed. An inline picker stays until it is unmounted. */
  onClose: () => void;
}

export interface DatePicker {
  Picker: ComponentType<PickerProps>;
}

function InlinePicker({ mode, value, locale, isDark, accentColor, onChange }: PickerProps): ReactElement {
  return (
    <DateTimePicker
      {...DATE_RANGE}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      // An explicit locale would override the device's 24-hour setting.
      locale={mode === 'date' ? locale : undefined}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.picker}
    />
  );
}

function DialogPicker({ mode, value, is24Hour, onChange, onClose }: PickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...DATE_RANGE,
      mode,
      value,
      is24Hour,
      onDismiss: onClose,
      onValueChange(_event, date) {
        onChange(date);
        onClose();
      },
    });
  });

  useEffect(() => openDialog(), [mode]);
  return null;
}

export function createDatePicker(): DatePicker {
  return { Picker: Platform.OS === 'android' ? DialogPicker : InlinePicker };
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
