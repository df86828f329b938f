import { createStore, type StoreApi } from 'zustand/vanilla';

import { calendarEventTable, type CalendarLink } from '@/db/calendarEventRepository';

import type { DataStores } from './openDataStores';

const EMPTY_LINK = { enabled: false, eventId: null, fingerprint: null };

interface CalendarLinkState {
  linksByTaskId: ReadonlyMap<string, CalendarLink>;
  /** A link that is left disabled and without an event is removed. */
  updateLink: (taskId: string, fields: Partial<Omit<CalendarLink, 'taskId'>>) => void;
}

export type CalendarLinkStore = StoreApi<CalendarLinkState>;

function indexLinks(links: CalendarLink[]): Map<string, CalendarLink> {
  return new Map(links.map((link) => [link.taskId, link]));
}

export async function openCalendarLinkStore({
  database,
  writer,
  taskStore,
}: DataStores): Promise<CalendarLinkStore> {
  const storedLinks = await calendarEventTable.readAll(database);
  const getCurrentId = (taskId: string): string => taskStore.getState().newIdsByOldId.get(taskId) ?? taskId;

  const store = createStore<CalendarLinkState>((set, get) => ({
    linksByTaskId: indexLinks(storedLinks),

    updateLink(originalTaskId, fields) {
      const taskId = getCurrentId(originalTaskId);
      const linksByTaskId = new Map(get().linksByTaskId);
      const link = { ...EMPTY_LINK, ...linksByTaskId.get(taskId), ...fields, taskId };
      if (link.enabled || link.eventId !== null) {
        linksByTaskId.set(taskId, link);
        writer.enqueue({ transaction: () => calendarEventTable.upsert(database, [link]) });
      } else {
        linksByTaskId.delete(taskId);
        writer.enqueue({ transaction: () => calendarEventTable.deleteWhereIn(database, 'taskId', [taskId]) });
      }
      set({ linksByTaskId });
    },
  }));

  // A sign-in merge gives the stored links their new task ids in its own transaction.
  taskStore.subscribe(({ newIdsByOldId }, previous) => {
    if (newIdsByOldId === previous.newIdsByOldId) return;
    const links = [...store.getState().linksByTaskId.values()];
    store.setState({
      linksByTaskId: indexLinks(links.map((link) => ({ ...link, taskId: getCurrentId(link.taskId) }))),
    });
  });

  return store;
}
