export type DatePicker = object;

export function createDatePicker(): DatePicker {
  return {};
}
