import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { getCustomActionProps } from '@/components/getCustomActionProps';
import { PressableRow } from '@/components/PressableRow';
import { ROW_PRESS_DELAYS } from '@/components/reorder/pressDelays';
import type { ReorderRowProps } from '@/components/reorder/ReorderCell';
import type { SwipeAction } from '@/components/swipe/SwipeActionPanel';
import { SwipeRow } from '@/components/swipe/SwipeRow';
import { useDeleteNode } from '@/components/task/useDeleteNode';
import { getProgressPercent } from '@/domain/progress';
import { useFormatter } from '@/hooks/useFormatter';
import { useLevelNavigation } from '@/hooks/useLevelNavigation';
import { useTaskStore } from '@/hooks/useTaskStore';
import { joinPhrases } from '@/i18n/joinPhrases';
import { shortenTitle } from '@/i18n/shortenTitle';
import { formatDoneCount } from '@/i18n/taskText';
import { AccentProvider, shadows, spacing } from '@/theme';

import { ListCardBody } from './ListCardBody';
import { useListEditor } from '../ListEditor/useListEditor';

export function ListCard({ id, isDragged, moveActions, onLongPress }: ReorderRowProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const node = useTaskStore(({ tree }) => tree.getListNode(id));
  const nextTitle = useTaskStore(({ tree }) => tree.getNextOpenTasks(1, id)[0]?.title);
  const { openLevel } = useLevelNavigation();
  const openListEditor = useListEditor();
  const deleteNode = useDeleteNode();
  if (!node) return null;

  const { list } = node;
  const percent = formatPercent(getProgressPercent(node));
  const countText = node.childIds.length > 0 ? formatDoneCount(node) : t('home.noTasks');
  const nextText = nextTitle && t('home.nextTask', { title: shortenTitle(nextTitle) });
  const editAction: SwipeAction = {
    name: 'edit',
    icon: 'create-outline',
    label: t('common.edit'),
    onTrigger: () => openListEditor(list),
  };
  const deleteAction: SwipeAction = {
    name: 'delete',
    icon: 'trash-outline',
    label: t('common.delete'),
    onTrigger: () => deleteNode(id),
  };

  return (
    <AccentProvider color={list.color}>
      <Card style={[styles.card, isDragged && styles.dragged]}>
        <SwipeRow id={id} leadingAction={editAction} trailingAction={deleteAction}>
          <PressableRow
            aria-label={joinPhrases([
              list.title,
              t('progress.percentDone', { percent }),
              countText,
              list.shared && t('home.shared'),
              nextText,
            ])}
            {...getCustomActionProps([editAction, deleteAction, ...moveActions])}
            {...ROW_PRESS_DELAYS}
            onLongPress={onLongPress}
            onPress={() => openLevel(id)}
          >
            <ListCardBody list={list} percent={percent} countText={countText} nextText={nextText} />
          </PressableRow>
        </SwipeRow>
      </Card>
    </AccentProvider>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  dragged: { boxShadow: shadows.floating },
});
