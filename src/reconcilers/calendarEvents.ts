import type { CalendarLink } from '@/db/calendarEventRepository';
import { hasDeadline } from '@/domain/deadline';
import { getTaskUrl } from '@/domain/links';
import type { TaskTree } from '@/domain/tree/types';
import type { CalendarEvent, SavedEvent } from '@/services/deviceCalendar';
import type { Services } from '@/services/types';
import type { CalendarLinkStore } from '@/store/calendarLinkStore';
import type { DataStores } from '@/store/openDataStores';
import type { PermissionStore } from '@/store/permissionStore';

interface CalendarDependencies extends DataStores {
  services: Pick<Services, 'deviceCalendar'>;
  calendarLinkStore: CalendarLinkStore;
  calendarPermissionStore: PermissionStore;
}

interface EventChange {
  link: CalendarLink;
  /** Null if the task should have no event. */
  event: CalendarEvent | null;
  fingerprint: string | null;
}

/** A completed task keeps its event. */
function getExpectedEvent(tree: TaskTree, { taskId, enabled }: CalendarLink): CalendarEvent | null {
  const task = tree.getTask(taskId);
  if (!enabled || !task || !hasDeadline(task) || tree.isDeleted(taskId)) return null;
  return { title: task.title, url: getTaskUrl(taskId), deadline: task.deadline, allDay: task.allDay };
}

function getEventChanges(tree: TaskTree, links: CalendarLink[], isSyncOn: boolean): EventChange[] {
  return links.flatMap((link) => {
    const event = isSyncOn ? getExpectedEvent(tree, link) : null;
    const fingerprint = event && JSON.stringify(event);
    return fingerprint === link.fingerprint ? [] : { link, event, fingerprint };
  });
}

function getSavedEvent({ eventId, fingerprint }: CalendarLink): SavedEvent | null {
  if (eventId === null || fingerprint === null) return null;
  return { eventId, deadline: (JSON.parse(fingerprint) as CalendarEvent).deadline };
}

/** Makes the app's calendar hold one event for each linked task. It reads only the linked tasks. */
export async function reconcileCalendarEvents({
  services: { deviceCalendar },
  calendarLinkStore,
  calendarPermissionStore,
  settingsStore,
  taskStore,
}: CalendarDependencies): Promise<void> {
  const isAllowed = await calendarPermissionStore.getState().refreshPermission();
  const { deviceSettings, updateDeviceSettings } = settingsStore.getState();
  if (!isAllowed) {
    if (deviceSettings.calendarSyncOn) updateDeviceSettings({ calendarSyncOn: false });
    return;
  }

  const { tree } = taskStore.getState();
  const { linksByTaskId, updateLink } = calendarLinkStore.getState();
  const links = [...linksByTaskId.values()];
  // A deleted task keeps its switch for Undo. One that is purged or signed out does not.
  for (const { taskId, enabled } of links) {
    if (enabled && !tree.getTask(taskId)) updateLink(taskId, { enabled: false });
  }

  for (const { link, event, fingerprint } of getEventChanges(tree, links, deviceSettings.calendarSyncOn)) {
    const savedEvent = getSavedEvent(link);
    if (!event && savedEvent) await deviceCalendar.deleteEvent(savedEvent);
    const eventId = event && (await deviceCalendar.saveEvent(event, savedEvent));
    updateLink(link.taskId, { eventId, fingerprint });
  }
}
