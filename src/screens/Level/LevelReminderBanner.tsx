import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PermissionBanner } from '@/components/device/PermissionBanner';
import { getReminderDate } from '@/domain/deadline';
import { useNow } from '@/hooks/useNow';
import { useRuntime } from '@/hooks/useRuntime';
import { useTaskStore } from '@/hooks/useTaskStore';

/** Warns when the level's task has an upcoming reminder that this device may not show. */
export function LevelReminderBanner({ nodeId }: { nodeId: string }): ReactElement | null {
  const now = useNow();
  const task = useTaskStore(({ tree }) => tree.getTask(nodeId));
  const { permission, requestPermission } = useStore(useRuntime().notificationPermissionStore);
  const fireAt = task && !task.done ? getReminderDate(task) : null;

  if (!fireAt || fireAt <= now || permission === null || permission === 'granted') return null;
  return (
    <PermissionBanner
      capability="notifications"
      onRequest={permission === 'undetermined' ? requestPermission : undefined}
    />
  );
}
