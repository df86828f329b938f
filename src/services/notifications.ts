import * as ExpoNotifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { createPermissionSource, type PermissionSource } from './permission';

const CHANNEL_ID = 'reminders';
const CATEGORY_ID = 'reminder';
const COMPLETE_ACTION_ID = 'complete';
const ACTION_TASK_NAME = 'reminder-action';

export interface ReminderNotification {
  /** Also the notification's identifier, so a task never has two. */
  taskId: string;
  title: string;
  body: string;
  fireAt: Date;
}

type TaskListener = (taskId: string) => Promise<void> | void;

export interface Notifications extends PermissionSource {
  /** Returns the APNs or FCM token. Rejects if the build is not set up for remote push. */
  getPushToken(): Promise<string>;
  /** Creates or renames the Android channel and the Complete action. Call it before `scheduleReminder`. */
  setLabels(labels: { channelName: string; completeAction: string }): Promise<void>;
  /** Replaces the task's pending notification. Returns the notification's id. */
  scheduleReminder(reminder: ReminderNotification): Promise<string>;
  cancelReminder(taskId: string): Promise<void>;
  /** Removes a notification that has already fired from the notification center. */
  dismissReminder(taskId: string): Promise<void>;
  getScheduledTaskIds(): Promise<string[]>;
  getPresentedTaskIds(): Promise<string[]>;
  /** Calls `listener` for each tapped reminder, the one that launched the app included. Returns the unsubscribe function. */
  subscribeToOpen(listener: TaskListener): () => void;
  /** Sets what the Complete action does. Call it once, while the entry module loads. */
  setCompleteHandler(handler: TaskListener): void;
}

function subscribeToAction(actionId: string, listener: TaskListener): () => void {
  function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
    if (response?.actionIdentifier !== actionId) return;
    ExpoNotifications.clearLastNotificationResponse();
    void listener(response.notification.request.identifier);
  }

  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(ExpoNotifications.getLastNotificationResponse());
  return () => subscription.remove();
}

function setCompleteHandler(handler: TaskListener): void {
  subscribeToAction(COMPLETE_ACTION_ID, handler);
  if (Platform.OS !== 'android') return;

  // Android starts a stopped app only for a registered task. A running app can get the action both ways.
  defineTask<ExpoNotifications.NotificationTaskPayload>(ACTION_TASK_NAME, async ({ data }) => {
    if ('actionIdentifier' in data && data.actionIdentifier === COMPLETE_ACTION_ID) {
      await handler(data.notification.request.identifier);
    }
  });
  void ExpoNotifications.registerTaskAsync(ACTION_TASK_NAME);
}

export function createNotifications(): Notifications {
  // Without a handler, a reminder that fires while the app is open is not shown.
  ExpoNotifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    ...createPermissionSource(ExpoNotifications.getPermissionsAsync, () =>
      ExpoNotifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    ),

    getPushToken: async () => String((await ExpoNotifications.getDevicePushTokenAsync()).data),

    async setLabels({ channelName, completeAction }) {
      if (Platform.OS === 'android') {
        await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName,
          importance: ExpoNotifications.AndroidImportance.HIGH,
        });
      }
      await ExpoNotifications.setNotificationCategoryAsync(CATEGORY_ID, [
        {
          identifier: COMPLETE_ACTION_ID,
          buttonTitle: completeAction,
          // On iOS, an action that does not open a stopped app never reaches JavaScript.
          options: { opensAppToForeground: Platform.OS === 'ios' },
        },
      ]);
    },

    scheduleReminder: ({ taskId, title, body, fireAt }) =>
      ExpoNotifications.scheduleNotificationAsync({
        identifier: taskId,
        content: { title, body, sound: true, categoryIdentifier: CATEGORY_ID },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      }),

    cancelReminder: ExpoNotifications.cancelScheduledNotificationAsync,
    dismissReminder: ExpoNotifications.dismissNotificationAsync,

    async getScheduledTaskIds() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },

    async getPresentedTaskIds() {
      const notifications = await ExpoNotifications.getPresentedNotificationsAsync();
      return notifications.map(({ request }) => request.identifier);
    },

    subscribeToOpen: (listener) => subscribeToAction(ExpoNotifications.DEFAULT_ACTION_IDENTIFIER, listener),
    setCompleteHandler,
  };
}
