import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/Button';
import { Collapsible } from '@/components/Collapsible';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import type { TaskTree } from '@/domain/tree/types';
import { getUpNextTasks, UP_NEXT_SECTIONS, type UpNextSection } from '@/domain/upNext';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useExitingIds } from '@/hooks/useExitingIds';
import { useNow } from '@/hooks/useNow';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { SNACKBAR_CLEARANCE } from '@/hooks/useSnackbar';
import { useTaskStore } from '@/hooks/useTaskStore';
import { spacing } from '@/theme';

import { TaskRowWithPath } from './TaskRowWithPath';
import { UpNextSectionHeader } from './UpNextSectionHeader';

/** Returns the name of each section that has tasks, followed by the ids of those tasks. */
function getRowIds(tree: TaskTree, now: Date): string[] {
  return UP_NEXT_SECTIONS.flatMap((section) => {
    const taskIds = getUpNextTasks(tree, section, now).map((task) => task.id);
    return taskIds.length > 0 ? [section, ...taskIds] : [];
  });
}

function isSection(rowId: string): rowId is UpNextSection {
  return UP_NEXT_SECTIONS.some((section) => section === rowId);
}

function isTaskId(rowId: string | undefined): boolean {
  return rowId !== undefined && !isSection(rowId);
}

export function UpNextScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingBottom = useBottomPadding() + SNACKBAR_CLEARANCE;
  const refreshControl = useRefreshControl();
  const now = useNow();
  const rowIds = useTaskStore(useShallow(({ tree }) => getRowIds(tree, now)));
  const { renderedIds, exitingIds } = useExitingIds(rowIds);

  function renderRow(id: string, index: number): ReactElement {
    if (isSection(id)) return <UpNextSectionHeader section={id} />;
    return (
      <TaskRowWithPath
        id={id}
        isFirst={false}
        hasSeparator={isTaskId(renderedIds[index - 1])}
        isLast={!isTaskId(renderedIds[index + 1])}
      />
    );
  }

  return (
    <Screen>
      <FlatList
        data={renderedIds}
        keyExtractor={(id) => id}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListHeaderComponent={
          <View style={styles.title}>
            <ScreenTitle title={t('upNext.title')} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState icon="sunny-outline" title={t('upNext.emptyTitle')} message={t('upNext.emptyMessage')}>
            <Button label={t('upNext.backToLists')} variant="tonal" onPress={navigation.goBack} />
          </EmptyState>
        }
        renderItem={({ item: id, index }) => (
          <Collapsible isCollapsed={exitingIds.has(id)}>{renderRow(id, index)}</Collapsible>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  // The first section brings its own top margin.
  title: { marginBottom: -spacing.md },
});
