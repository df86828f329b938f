import i18next, { t } from 'i18next';

import { reconcileCalendarEvents } from '@/reconcilers/calendarEvents';
import { createReconcileLoop, type ReconcileLoop } from '@/reconcilers/reconcileLoop';
import { openReminderReconciler } from '@/reconcilers/reminders';
import { createWidgetReconciler } from '@/reconcilers/widget';
import { type CalendarLinkStore, openCalendarLinkStore } from '@/store/calendarLinkStore';
import { createPermissionStore, type PermissionStore } from '@/store/permissionStore';

import type { CoreStores } from './coreStores';

export interface DeviceStores {
  notificationPermissionStore: PermissionStore;
  calendarPermissionStore: PermissionStore;
  calendarLinkStore: CalendarLinkStore;
  /** Updates the reminders, the widget and the device calendar from the stores. */
  reconcileLoop: ReconcileLoop;
}

export async function openDeviceStores(coreStores: CoreStores): Promise<DeviceStores> {
  const { showMessage } = coreStores.snackbarStore.getState();
  const stores = {
    notificationPermissionStore: createPermissionStore(coreStores.services.notifications),
    calendarPermissionStore: createPermissionStore(coreStores.services.deviceCalendar),
    calendarLinkStore: await openCalendarLinkStore(coreStores),
  };
  const dependencies = { ...coreStores, ...stores };

  const reconcileLoop = createReconcileLoop([
    {
      reconcile: await openReminderReconciler(dependencies),
      onFailure: () => showMessage(t('reminder.updateFailed')),
    },
    {
      reconcile: createWidgetReconciler(dependencies),
      onFailure: () => showMessage(t('widget.updateFailed')),
    },
    {
      reconcile: () => reconcileCalendarEvents(dependencies),
      onFailure: () => showMessage(t('deviceCalendar.updateFailed')),
    },
  ]);
  return { ...stores, reconcileLoop };
}

/** Reconciles now and after every change. Returns the function that stops it. */
export function startReconcilers(stores: CoreStores & DeviceStores): () => void {
  const { scheduleRun, cancelScheduledRun, runNow } = stores.reconcileLoop;
  i18next.on('languageChanged', scheduleRun);
  const stopFunctions = [
    stores.taskStore.subscribe((state, previous) => {
      if (state.revision !== previous.revision) scheduleRun();
    }),
    stores.notificationPermissionStore.subscribe((state, previous) => {
      if (state.permission !== previous.permission) scheduleRun();
    }),
    stores.settingsStore.subscribe(scheduleRun),
    stores.calendarLinkStore.subscribe(scheduleRun),
    // Timers stop in the background. On return, the time zone or a permission may have changed.
    stores.services.appState.subscribe(runNow),
    () => i18next.off('languageChanged', scheduleRun),
    cancelScheduledRun,
  ];

  void runNow();
  return () => stopFunctions.forEach((stop) => stop());
}
