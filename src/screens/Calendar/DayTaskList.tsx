import { memo, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { TaskRow } from '@/components/task/TaskRow';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useLevelNavigation } from '@/hooks/useLevelNavigation';
import { usePathText } from '@/hooks/usePathText';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { SNACKBAR_CLEARANCE } from '@/hooks/useSnackbar';
import { useTaskStore } from '@/hooks/useTaskStore';

import { EmptyDay } from './EmptyDay';
import { useTaskEditor } from '../TaskEditor/useTaskEditor';

const RENDERED_SCREEN_COUNT = 5;

interface DayTaskRowProps {
  id: string;
  isFirst: boolean;
  isLast: boolean;
}

const DayTaskRow = memo(function DayTaskRow(props: DayTaskRowProps): ReactElement {
  const parentNodeId = useTaskStore(({ tree }) => tree.getTaskNode(props.id)?.parentNodeId ?? props.id);
  const path = usePathText(parentNodeId);
  const { revealTask } = useLevelNavigation();
  const openTaskEditor = useTaskEditor();
  return <TaskRow {...props} path={path} onPress={revealTask} onEdit={openTaskEditor} />;
});

interface DayTaskListProps {
  taskIds: readonly string[] | undefined;
  /** True if `header` ends with holiday rows, whose card the tasks continue. */
  hasHolidays: boolean;
  header: ReactElement;
  footer: ReactElement | null;
}

export function DayTaskList({ taskIds = [], hasHolidays, header, footer }: DayTaskListProps): ReactElement {
  const paddingBottom = useBottomPadding() + SNACKBAR_CLEARANCE;
  const refreshControl = useRefreshControl();

  return (
    <FlatList
      data={taskIds}
      keyExtractor={(id) => id}
      windowSize={RENDERED_SCREEN_COUNT}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyDay isFirst={!hasHolidays} />}
      ListFooterComponent={footer}
      renderItem={({ item: id, index }) => (
        <DayTaskRow id={id} isFirst={index === 0 && !hasHolidays} isLast={index === taskIds.length - 1} />
      )}
    />
  );
}
