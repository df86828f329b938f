import { createCalendar, ExpoCalendarEvent, getCalendars } from 'expo-calendar';
import { Platform } from 'react-native';

import { createDeviceCalendar } from './deviceCalendar';

jest.mock('expo-calendar', () => ({
  CalendarAccessLevel: { OWNER: 'owner' },
  EntityTypes: { EVENT: 'event' },
  SourceType: { LOCAL: 'local', CALDAV: 'caldav' },
  ExpoCalendarEvent: { get: jest.fn() },
  createCalendar: jest.fn(),
  getCalendars: jest.fn(),
  getCalendarPermissions: async () => ({ granted: false, canAskAgain: false }),
  getSourcesSync: () => [
    { id: 'google', type: 'caldav', name: 'Gmail' },
    { id: 'local', type: 'local', name: 'Default' },
    { id: 'icloud', type: 'caldav', name: 'iCloud' },
  ],
}));

const EVENT = {
  title: 'Paint',
  url: 'stepwell://task/1',
  deadline: '2028-07-20T08:00:00.000Z',
  allDay: false,
};
const ALL_DAY_EVENT = { ...EVENT, deadline: '2028-07-20T00:00:00.000Z', allDay: true };

const service = createDeviceCalendar();
let calendars;
let events;

function addNativeCalendar(details) {
  let createdCount = 0;
  const calendar = {
    ...details,
    id: details.title,
    allowsModifications: true,
    listEvents: async (start, end) =>
      events.filter(
        (event) => event.calendarId === details.title && event.startDate >= start && event.startDate <= end,
      ),
    async createEvent(fields) {
      const event = {
        ...fields,
        id: `event-${createdCount++}`,
        calendarId: details.title,
        update: async (changes) => Object.assign(event, changes),
        delete: async () => events.splice(events.indexOf(event), 1),
      };
      events.push(event);
      return event;
    },
  };
  calendars.push(calendar);
  return calendar;
}

const saveNewEvent = async (event) => ({
  eventId: await service.saveEvent(event, null),
  deadline: event.deadline,
});

beforeEach(() => {
  calendars = [];
  events = [];
  addNativeCalendar({ title: 'Work', ownerAccount: 'alex@example.com' });
  getCalendars.mockImplementation(async () => calendars);
  createCalendar.mockImplementation(async (details) => addNativeCalendar(details));
  ExpoCalendarEvent.get.mockImplementation(async (eventId) => {
    const event = events.find(({ id }) => id === eventId);
    if (!event || Platform.OS === 'ios') throw new TypeError(`No event has eventId=${eventId}`);
    return event;
  });
});

test('creates its calendar in iCloud on iOS, and in a local account on Android', async () => {
  await saveNewEvent(EVENT);

  expect(calendars[1]).toMatchObject(
    Platform.select({
      ios: { title: 'Stepwell', entityType: 'event', sourceId: 'icloud' },
      android: { title: 'Stepwell', accessLevel: 'owner', source: { isLocalAccount: true } },
    }),
  );
});

test('starts a timed event at the deadline', async () => {
  await saveNewEvent(EVENT);

  expect(events).toMatchObject([
    {
      calendarId: 'Stepwell',
      startDate: new Date(EVENT.deadline),
      endDate: new Date('2028-07-20T08:30Z'),
    },
  ]);
});

test('puts an all-day event on 20 July in the form that the platform expects', async () => {
  await saveNewEvent(ALL_DAY_EVENT);

  expect(events[0]).toMatchObject(
    Platform.select({
      ios: { startDate: new Date(2028, 6, 20), endDate: new Date(2028, 6, 20) },
      android: {
        startDate: new Date('2028-07-20T00:00Z'),
        endDate: new Date('2028-07-21T00:00Z'),
        timeZone: 'UTC',
      },
    }),
  );
});

test('reuses the calendar and the event after a reinstall', async () => {
  await saveNewEvent(EVENT);

  await createDeviceCalendar().saveEvent(EVENT, null);

  expect(calendars.map(({ title }) => title)).toEqual(['Work', 'Stepwell']);
  expect(events).toHaveLength(1);
});

test('moves the event when the deadline changes by years', async () => {
  const deadline = '2035-01-01T08:00:00.000Z';

  await service.saveEvent({ ...EVENT, deadline }, await saveNewEvent(EVENT));

  expect(events).toMatchObject([{ startDate: new Date(deadline) }]);
});

test('replaces a timed event with an all-day one', async () => {
  await service.saveEvent(ALL_DAY_EVENT, await saveNewEvent(EVENT));

  expect(events).toMatchObject([{ allDay: true }]);
});

test('recreates an event that the user deleted', async () => {
  const savedEvent = await saveNewEvent(EVENT);
  await events[0].delete();

  const eventId = await service.saveEvent(EVENT, savedEvent);

  expect(events).toMatchObject([{ id: eventId }]);
});

test('deletes its event', async () => {
  await service.deleteEvent(await saveNewEvent(EVENT));

  expect(events).toEqual([]);
});

test('does not delete an event that was moved to another calendar', async () => {
  const savedEvent = await saveNewEvent(EVENT);
  events[0].calendarId = 'Work';

  await service.deleteEvent(savedEvent);

  expect(events).toHaveLength(1);
});

test('reports a blocked permission as denied', async () => {
  expect(await service.requestPermission()).toBe('denied');
});

if (Platform.OS === 'android') {
  test('updates its event in a hidden calendar, whose events are not listed', async () => {
    const savedEvent = await saveNewEvent(EVENT);
    calendars[1].listEvents = async () => [];

    await service.saveEvent({ ...EVENT, title: 'Sand' }, savedEvent);

    expect(events).toMatchObject([{ title: 'Sand' }]);
  });

  test('does not treat a failed query as a deleted event', async () => {
    const savedEvent = await saveNewEvent(EVENT);
    ExpoCalendarEvent.get.mockRejectedValue(new Error('Query failed'));

    await expect(service.deleteEvent(savedEvent)).rejects.toThrow('Query failed');
  });
}
