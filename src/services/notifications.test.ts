import * as Expo from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { createNotifications } from './notifications';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  DEFAULT_ACTION_IDENTIFIER: 'default',
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [{ identifier: 'pending' }],
  getDevicePushTokenAsync: async () => ({ data: 'token' }),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  getPresentedNotificationsAsync: async () => [{ request: { identifier: 'fired' } }],
  registerTaskAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const LABELS = { channelName: 'Erinnerungen', completeAction: 'Erledigen' };
const isAndroid = Platform.OS === 'android';
const buildResponse = (actionIdentifier) => ({
  actionIdentifier,
  notification: { request: { identifier: 'task' } },
});

beforeEach(() => {
  jest.clearAllMocks();
});

test('schedules a date trigger under the task id', async () => {
  const fireAt = new Date(2028, 6, 20, 9);

  await createNotifications().scheduleReminder({ taskId: 'task', title: 'Paint', body: 'Kitchen', fireAt });

  expect(Expo.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'task',
    content: { title: 'Paint', body: 'Kitchen', sound: true, categoryIdentifier: 'reminder' },
    trigger: { type: 'date', date: fireAt, channelId: 'reminders' },
  });
});

test('creates the Complete action, which opens the app on iOS only', async () => {
  await createNotifications().setLabels(LABELS);

  expect(Expo.setNotificationCategoryAsync).toHaveBeenCalledWith('reminder', [
    { identifier: 'complete', buttonTitle: 'Erledigen', options: { opensAppToForeground: !isAndroid } },
  ]);
});

test('creates the channel on Android only', async () => {
  await createNotifications().setLabels(LABELS);

  expect(Expo.setNotificationChannelAsync.mock.calls).toEqual(
    isAndroid ? [['reminders', { name: 'Erinnerungen', importance: 6 }]] : [],
  );
});

test('shows reminders while the app is open', async () => {
  createNotifications();
  const [{ handleNotification }] = Expo.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

test('reports a refused prompt as denied', async () => {
  expect(await createNotifications().requestPermission()).toBe('denied');
});

test.each([
  ['getScheduledTaskIds', ['pending']],
  ['getPresentedTaskIds', ['fired']],
  ['getPushToken', 'token'],
])('%s unwraps the native result', async (methodName, expectedResult) => {
  expect(await createNotifications()[methodName]()).toEqual(expectedResult);
});

test('delivers and clears the tap that launched the app', () => {
  Expo.getLastNotificationResponse.mockReturnValueOnce(buildResponse('default'));
  const listener = jest.fn();

  createNotifications().subscribeToOpen(listener);

  expect(listener).toHaveBeenCalledWith('task');
  expect(Expo.clearLastNotificationResponse).toHaveBeenCalled();
});

test('passes only the Complete action to the complete handler', () => {
  const handler = jest.fn();
  createNotifications().setCompleteHandler(handler);
  const [emitResponse] = Expo.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(buildResponse('default'));
  emitResponse(buildResponse('complete'));

  expect(handler.mock.calls).toEqual([['task']]);
});

if (isAndroid) {
  test('handles the Complete action in a registered task while the app is stopped', async () => {
    const handler = jest.fn();
    createNotifications().setCompleteHandler(handler);
    const [taskName, runTask] = defineTask.mock.lastCall;

    await runTask({ data: buildResponse('complete') });

    expect(Expo.registerTaskAsync).toHaveBeenCalledWith(taskName);
    expect(handler).toHaveBeenCalledWith('task');
  });
}
