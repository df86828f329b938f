import type { TaskTree } from '@/domain/tree/types';
import type { PaletteKey } from '@/domain/types';
import type { Services } from '@/services/types';
import type { DataStores } from '@/store/openDataStores';
import { WIDGET_ROW_COUNT } from '@/widgets/types';

import { getFormatContext } from './getFormatContext';
import { buildWidgetTimeline, type WidgetTask } from './widgetTimeline';

interface WidgetDependencies extends DataStores {
  services: Pick<Services, 'widget' | 'deviceLocale'>;
}

/** Returns the next open tasks, each with its list's color. */
function getWidgetTasks(tree: TaskTree, accent: PaletteKey): WidgetTask[] {
  return tree.getNextOpenTasks(WIDGET_ROW_COUNT).map(({ id, listId, title, deadline, allDay }) => {
    const color = tree.getList(tree.getListId(id) ?? listId)?.color ?? accent;
    return { id, title, deadline, allDay, color };
  });
}

/** Returns the function that makes the widget match the tasks. */
export function createWidgetReconciler({
  services: { widget, deviceLocale },
  taskStore,
  settingsStore,
}: WidgetDependencies): () => Promise<void> {
  let appliedFingerprint: string | undefined;

  return async function reconcileWidget() {
    const { accent } = settingsStore.getState().settings;
    const tasks = getWidgetTasks(taskStore.getState().tree, accent);
    const { formatter, formatKey } = getFormatContext(deviceLocale);
    const fingerprint = JSON.stringify([tasks, accent, formatKey]);
    if (fingerprint === appliedFingerprint) return;

    await widget.setTimeline(buildWidgetTimeline(tasks, accent, new Date(), formatter));
    appliedFingerprint = fingerprint;
  };
}
