import { memo, type ReactElement } from 'react';

import { TaskRow, type TaskRowProps } from '@/components/task/TaskRow';
import { useLevelNavigation } from '@/hooks/useLevelNavigation';
import { usePathText } from '@/hooks/usePathText';
import { useTaskStore } from '@/hooks/useTaskStore';

import { useTaskEditor } from '../TaskEditor/useTaskEditor';

/** A task outside its level. A press opens the level. */
export const TaskRowWithPath = memo(function TaskRowWithPath(
  props: Pick<TaskRowProps, 'id' | 'isFirst' | 'isLast' | 'hasSeparator'>,
): ReactElement {
  const parentNodeId = useTaskStore(({ tree }) => tree.getTaskNode(props.id)?.parentNodeId ?? props.id);
  const path = usePathText(parentNodeId);
  const { revealTask } = useLevelNavigation();
  const openTaskEditor = useTaskEditor();
  return <TaskRow {...props} path={path} onPress={revealTask} onEdit={openTaskEditor} />;
});
