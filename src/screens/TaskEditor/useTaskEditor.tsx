import { useOpenSheet } from '@/components/sheet/SheetContext';
import { useRuntime } from '@/hooks/useRuntime';

import { TaskEditorSheet } from './TaskEditorSheet';

/** Returns the function that opens the editor for a task. */
export function useTaskEditor(): (taskId: string) => void {
  const openSheet = useOpenSheet();
  const { taskStore } = useRuntime();

  return (taskId) => {
    const node = taskStore.getState().tree.getTaskNode(taskId);
    if (node) void openSheet((close) => <TaskEditorSheet initialNode={node} onClose={close} />);
  };
}
