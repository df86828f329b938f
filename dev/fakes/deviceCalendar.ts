import type { CalendarEvent, DeviceCalendar } from '@/services/deviceCalendar';

import { createFakePermission, type FakePermission } from './createFakePermission';
import type { FakeFactory } from './types';

const STORAGE_KEY = 'deviceCalendarEvents';

interface FakeDeviceCalendar extends DeviceCalendar, FakePermission {
  getEvents(): CalendarEvent[];
}

export const createFakeDeviceCalendar: FakeFactory<FakeDeviceCalendar> = (environment) => {
  const { systemStorage } = environment;
  const eventsById = new Map(
    JSON.parse(systemStorage.getItem(STORAGE_KEY) ?? '[]') as [string, CalendarEvent][],
  );
  const storeEvents = (): void => systemStorage.setItem(STORAGE_KEY, JSON.stringify([...eventsById]));

  return {
    ...createFakePermission(environment, 'your calendar'),
    getEvents: () => [...eventsById.values()],
    saveEvent(event, previous) {
      const eventId = previous?.eventId ?? event.url;
      eventsById.set(eventId, event);
      storeEvents();
      return Promise.resolve(eventId);
    },
    deleteEvent({ eventId }) {
      eventsById.delete(eventId);
      storeEvents();
      return Promise.resolve();
    },
  };
};
