import type { DatePicker } from '@/services/datePicker';

import type { FakeFactory } from './types';

export const createFakeDatePicker: FakeFactory<DatePicker> = () => ({});
