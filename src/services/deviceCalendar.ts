import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import {
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  type ExpoCalendar,
  ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  getSourcesSync,
  requestCalendarPermissions,
  type Source,
  SourceType,
} from 'expo-calendar';
import { Platform } from 'react-native';

import { type Deadline, getDeadlineDate } from '@/domain/deadline';

import { createPermissionSource, type PermissionSource } from './permission';

const CALENDAR_NAME = 'Stepwell';
const CALENDAR_COLOR = '#0A7569';
const EVENT_DURATION_MIN = 30;
// The search by date does not find an event that the user has moved further than this from its deadline.
const SEARCH_RADIUS_DAYS = 180;

export interface CalendarEvent extends Deadline {
  title: string;
  /** The task's link. It is the event's note, and identifies the event after a reinstall. */
  url: string;
}

export interface SavedEvent {
  eventId: string;
  /** The deadline with which the event was last saved. */
  deadline: string;
}

/** Reads and writes only the app's own calendar. */
export interface DeviceCalendar extends PermissionSource {
  /** Updates `previous`, or else the event with the same `url`, or else creates one. Returns the event's id. */
  saveEvent(event: CalendarEvent, previous: SavedEvent | null): Promise<string>;
  /** Does nothing if the event no longer exists. */
  deleteEvent(event: SavedEvent): Promise<void>;
}

async function findAppCalendar(): Promise<ExpoCalendar | undefined> {
  const calendars = await getCalendars(EntityTypes.EVENT);
  return calendars.find((calendar) =>
    Platform.OS === 'android'
      ? calendar.ownerAccount === CALENDAR_NAME
      : calendar.title === CALENDAR_NAME && calendar.allowsModifications,
  );
}

function createAppCalendar(): Promise<ExpoCalendar> {
  const appearance = { title: CALENDAR_NAME, color: CALENDAR_COLOR };
  if (Platform.OS === 'android') {
    return createCalendar({
      ...appearance,
      name: CALENDAR_NAME,
      ownerAccount: CALENDAR_NAME,
      accessLevel: CalendarAccessLevel.OWNER,
      source: { name: CALENDAR_NAME, type: SourceType.LOCAL, isLocalAccount: true },
    });
  }

  // Google accounts refuse new calendars, and iOS hides local ones while iCloud is on.
  const sources = getSourcesSync() as (Source & { type: SourceType })[];
  const source =
    sources.find(({ type, name }) => type === SourceType.CALDAV && name === 'iCloud') ??
    sources.find(({ type }) => type === SourceType.LOCAL);
  return createCalendar({ ...appearance, entityType: EntityTypes.EVENT, sourceId: source?.id });
}

function listEventsNear(calendar: ExpoCalendar, deadline: string): Promise<ExpoCalendarEvent[]> {
  return calendar.listEvents(addDays(deadline, -SEARCH_RADIUS_DAYS), addDays(deadline, SEARCH_RADIUS_DAYS));
}

async function findAndroidEvent(eventId: string): Promise<ExpoCalendarEvent | undefined> {
  try {
    return await ExpoCalendarEvent.get(eventId);
  } catch (error) {
    // expo-calendar throws a TypeError for an unknown `eventId`.
    if (error instanceof TypeError) return undefined;
    throw error;
  }
}

async function findSavedEvent(
  calendar: ExpoCalendar,
  { eventId, deadline }: SavedEvent,
): Promise<ExpoCalendarEvent | undefined> {
  // On iOS, `ExpoCalendarEvent.get` does not accept an event's `id`.
  if (Platform.OS === 'ios')
    return (await listEventsNear(calendar, deadline)).find(({ id }) => id === eventId);
  // Android lists no events of a calendar that the user has hidden.
  const event = await findAndroidEvent(eventId);
  return event?.calendarId === calendar.id ? event : undefined;
}

function getEventTimes(deadline: Deadline): { startDate: Date; endDate: Date; timeZone?: string } {
  const startDate = getDeadlineDate(deadline);
  if (!deadline.allDay) return { startDate, endDate: addMinutes(startDate, EVENT_DURATION_MIN) };
  // iOS takes an all-day event in local time with an inclusive end, and Android in UTC with an exclusive end.
  if (Platform.OS === 'ios') return { startDate, endDate: startDate };
  return {
    startDate: new Date(deadline.deadline),
    endDate: addHours(deadline.deadline, 24),
    timeZone: 'UTC',
  };
}

export function createDeviceCalendar(): DeviceCalendar {
  return {
    ...createPermissionSource(getCalendarPermissions, requestCalendarPermissions),

    async saveEvent(event, previous) {
      const calendar = (await findAppCalendar()) ?? (await createAppCalendar());
      const details = { title: event.title, notes: event.url, allDay: event.allDay, ...getEventTimes(event) };
      const existingEvent =
        (previous && (await findSavedEvent(calendar, previous))) ??
        (await listEventsNear(calendar, event.deadline)).find(({ notes }) => notes?.includes(event.url));

      if (existingEvent?.allDay === event.allDay) {
        await existingEvent.update(details);
        return existingEvent.id;
      }
      // An update between all-day and timed would keep the earlier kind's time zone.
      await existingEvent?.delete();
      return (await calendar.createEvent(details)).id;
    },

    async deleteEvent(event) {
      const calendar = await findAppCalendar();
      const existingEvent = calendar && (await findSavedEvent(calendar, event));
      await existingEvent?.delete();
    },
  };
}
