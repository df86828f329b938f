import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';

import type { DatePicker, PickerProps } from '@/services/datePicker';

import type { FakeFactory } from './types';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function BrowserPicker({ mode, value, isDark, onChange }: PickerProps): ReactElement {
  return (
    <input
      key={mode}
      type={mode}
      aria-label={`${mode} picker`}
      defaultValue={lightFormat(value, INPUT_FORMATS[mode])}
      onChange={({ target }) => target.value && onChange(parse(target.value, INPUT_FORMATS[mode], value))}
      style={{
        margin: '0 16px 12px',
        padding: 12,
        border: '1px solid gray',
        borderRadius: 12,
        font: '17px sans-serif',
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}

export const createFakeDatePicker: FakeFactory<DatePicker> = () => ({ Picker: BrowserPicker });
