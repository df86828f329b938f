import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDatePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

function renderPicker() {
  const { Picker } = createDatePicker();
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  render(<Picker mode="date" value={new Date(2027, 0, 1)} {...callbacks} />);
  const nativeProps =
    Platform.OS === 'android' ? DateTimePickerAndroid.open.mock.lastCall[0] : screen.root.props;
  return { nativeProps, ...callbacks };
}

test('offers the years 2000 to 2100', () => {
  const { minimumDate, maximumDate } = renderPicker().nativeProps;

  expect([minimumDate.getFullYear(), maximumDate.getFullYear()]).toEqual([2000, 2100]);
});

test('reports the picked date', () => {
  const { nativeProps, onChange } = renderPicker();

  nativeProps.onValueChange({}, new Date(2028, 2, 4));

  expect(onChange).toHaveBeenCalledWith(new Date(2028, 2, 4));
});

test("only Android's dialog closes after a pick", () => {
  const { nativeProps, onClose } = renderPicker();

  nativeProps.onValueChange({}, new Date(2028, 2, 4));

  expect(onClose).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});
