import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';
import { useSettingsStore } from '@/hooks/useSettingsStore';

interface TaskDeviceSettings {
  isInDeviceCalendar: boolean;
  /** Stores the calendar switch, and asks for notification permission at the first reminder. */
  saveDeviceSettings(values: { isInDeviceCalendar: boolean; hasReminder: boolean }): void;
}

/** Reads and saves the part of a task that belongs to this device. */
export function useTaskDeviceSettings(taskId: string): TaskDeviceSettings {
  const { calendarLinkStore, notificationPermissionStore, settingsStore } = useRuntime();
  const isSyncOn = useSettingsStore((state) => state.deviceSettings.calendarSyncOn);
  const isLinked = useStore(calendarLinkStore, (state) => state.linksByTaskId.get(taskId)?.enabled ?? false);
  const isInDeviceCalendar = isSyncOn && isLinked;

  return {
    isInDeviceCalendar,
    saveDeviceSettings({ isInDeviceCalendar: enabled, hasReminder }) {
      if (enabled !== isInDeviceCalendar) calendarLinkStore.getState().updateLink(taskId, { enabled });
      if (enabled && !isSyncOn) settingsStore.getState().updateDeviceSettings({ calendarSyncOn: true });

      const { permission, requestPermission } = notificationPermissionStore.getState();
      if (hasReminder && permission !== 'denied') void requestPermission();
    },
  };
}
