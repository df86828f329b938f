import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedScrollHandler,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { NestedTasksIllustration } from '@/components/NestedTasksIllustration';
import type { ReorderRowProps } from '@/components/reorder/ReorderCell';
import { ReorderList } from '@/components/reorder/ReorderList';
import { TaskRow } from '@/components/task/TaskRow';
import { reorderTask } from '@/domain/edits';
import { useLevelNavigation } from '@/hooks/useLevelNavigation';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useSettingsStore } from '@/hooks/useSettingsStore';
import { SNACKBAR_CLEARANCE } from '@/hooks/useSnackbar';
import { useTaskStore } from '@/hooks/useTaskStore';
import { createStyles, spacing } from '@/theme';

import { LevelReminderBanner } from './LevelReminderBanner';
import { useVisibleChildIds } from './useVisibleChildIds';
import { useTaskEditor } from '../TaskEditor/useTaskEditor';

const HighlightedIdContext = createContext<string | undefined>(undefined);

function LevelRow(props: ReorderRowProps): ReactElement {
  const { openLevel } = useLevelNavigation();
  const openTaskEditor = useTaskEditor();
  const isHighlighted = useContext(HighlightedIdContext) === props.id;
  return <TaskRow {...props} isHighlighted={isHighlighted} onPress={openLevel} onEdit={openTaskEditor} />;
}

function EmptyLevel({ nodeId, hasHiddenTasks }: { nodeId: string; hasHiddenTasks: boolean }): ReactElement {
  const { t } = useTranslation();
  const isList = useTaskStore(({ tree }) => tree.getListNode(nodeId) !== undefined);

  if (hasHiddenTasks)
    return (
      <EmptyState
        icon="checkmark-done"
        title={t('level.allHiddenTitle')}
        message={t('level.allHiddenMessage')}
      />
    );
  if (isList)
    return (
      <EmptyState
        icon="footsteps-outline"
        title={t('level.emptyListTitle')}
        message={t('level.emptyListMessage')}
      />
    );
  return (
    <EmptyState
      illustration={<NestedTasksIllustration />}
      title={t('level.emptyTaskTitle')}
      message={t('level.emptyTaskMessage')}
    />
  );
}

interface LevelTaskListProps {
  nodeId: string;
  header: ReactNode;
  highlightedId: string | undefined;
  scrollTargetId: string | undefined;
  scrollOffset: SharedValue<number>;
}

export function LevelTaskList({
  nodeId,
  header,
  highlightedId,
  scrollTargetId,
  scrollOffset,
}: LevelTaskListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { visibleIds, hiddenCount } = useVisibleChildIds(nodeId, highlightedId);
  const commitEdit = useTaskStore((state) => state.commitEdit);
  const updateDeviceSettings = useSettingsStore((state) => state.updateDeviceSettings);
  const refreshControl = useRefreshControl();
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  // Fills the gap between the top bar and the header while the list is pulled down.
  const overscrollStyle = useAnimatedStyle(() => ({ height: Math.max(0, -scrollOffset.get()) }));

  return (
    <HighlightedIdContext value={highlightedId}>
      <View style={styles.container}>
        <Animated.View style={[styles.overscroll, overscrollStyle]} />
        <ReorderList
          ids={visibleIds}
          Row={LevelRow}
          onReorder={(taskId, afterId) => commitEdit((context) => reorderTask(context, { taskId, afterId }))}
          scrollTargetId={scrollTargetId}
          onScroll={handleScroll}
          refreshControl={refreshControl}
          keyboardDismissMode="interactive"
          contentContainerStyle={styles.content}
          header={
            <>
              <View style={styles.header}>{header}</View>
              <LevelReminderBanner nodeId={nodeId} />
            </>
          }
          ListEmptyComponent={<EmptyLevel nodeId={nodeId} hasHiddenTasks={hiddenCount > 0} />}
          ListFooterComponent={
            hiddenCount > 0 ? (
              <Button
                label={t('level.showHidden', { count: hiddenCount })}
                variant="text"
                onPress={() => updateDeviceSettings({ hideCompleted: false })}
              />
            ) : null
          }
        />
      </View>
    </HighlightedIdContext>
  );
}

const useStyles = createStyles(({ accent }) => ({
  container: { flex: 1 },
  overscroll: { position: 'absolute', width: '100%', backgroundColor: accent.tint },
  content: { flexGrow: 1, paddingBottom: SNACKBAR_CLEARANCE },
  header: { marginBottom: spacing.md },
}));
