export type DeviceCalendar = object;

export function createDeviceCalendar(): DeviceCalendar {
  return {};
}
