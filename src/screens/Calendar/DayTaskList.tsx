import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { SNACKBAR_CLEARANCE } from '@/hooks/useSnackbar';

import { EmptyDay } from './EmptyDay';
import { TaskRowWithPath } from '../UpNext/TaskRowWithPath';

const RENDERED_SCREEN_COUNT = 5;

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
        <TaskRowWithPath
          id={id}
          isFirst={index === 0 && !hasHolidays}
          isLast={index === taskIds.length - 1}
        />
      )}
    />
  );
}
