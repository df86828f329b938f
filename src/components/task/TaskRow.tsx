import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useContainingList, useTaskStore } from '@/hooks/useTaskStore';
import { joinPhrases } from '@/i18n/joinPhrases';
import { describeTask } from '@/i18n/taskText';
import { AccentProvider, shadows, sizes, spacing } from '@/theme';

import { Card } from '../Card';
import { getCustomActionProps } from '../getCustomActionProps';
import { PressableRow } from '../PressableRow';
import { RowHighlight } from './RowHighlight';
import { TaskCheckbox } from './TaskCheckbox';
import { CHECKBOX_COLUMN_WIDTH, TaskRowBody, type TaskRowContent } from './TaskRowBody';
import { useDeleteNode } from './useDeleteNode';
import { useToggleDone } from './useToggleDone';
import { ROW_PRESS_DELAYS } from '../reorder/pressDelays';
import type { ReorderRowProps } from '../reorder/ReorderCell';
import { Separator } from '../Separator';
import type { SwipeAction } from '../swipe/SwipeActionPanel';
import { SwipeRow } from '../swipe/SwipeRow';

export interface TaskRowProps extends TaskRowContent, Partial<ReorderRowProps> {
  id: string;
  isFirst: boolean;
  isLast: boolean;
  hasSeparator?: boolean;
  isHighlighted?: boolean;
  onPress: (taskId: string) => void;
  onEdit: (taskId: string) => void;
}

/** One task in a card, with its swipes and screen reader actions. It subscribes only to its own node. */
export function TaskRow({
  id,
  isFirst,
  isLast,
  hasSeparator = !isFirst,
  isHighlighted,
  isDragged,
  moveActions = [],
  onPress,
  onLongPress,
  onEdit,
  ...content
}: TaskRowProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const node = useTaskStore(({ tree }) => tree.getTaskNode(id));
  const depth = useTaskStore(({ tree }) => tree.getDepth(id));
  const list = useContainingList(id);
  const toggleDone = useToggleDone();
  const deleteNode = useDeleteNode();
  if (!node) return null;

  const toggleAction: SwipeAction = node.task.done
    ? { name: 'reopen', icon: 'arrow-undo', label: t('task.reopen'), onTrigger: () => toggleDone(id) }
    : {
        name: 'complete',
        icon: 'checkmark-sharp',
        label: t('task.complete'),
        onTrigger: () => toggleDone(id),
      };
  const deleteAction: SwipeAction = {
    name: 'delete',
    icon: 'trash-outline',
    label: t('common.delete'),
    onTrigger: () => deleteNode(id),
  };
  const editAction = { name: 'edit', label: t('common.edit'), onTrigger: () => onEdit(id) };

  return (
    <AccentProvider color={list?.color ?? null}>
      <Card
        isFirst={isFirst || isDragged === true}
        isLast={isLast || isDragged === true}
        style={isDragged && styles.dragged}
      >
        {hasSeparator && <Separator />}
        <SwipeRow id={id} leadingAction={toggleAction} trailingAction={deleteAction}>
          <TaskCheckbox node={node} style={styles.checkbox} />
          <PressableRow
            aria-label={joinPhrases([describeTask(node, depth, new Date(), formatter), content.path])}
            {...getCustomActionProps([toggleAction, deleteAction, editAction, ...moveActions])}
            {...ROW_PRESS_DELAYS}
            onLongPress={onLongPress}
            onPress={() => onPress(id)}
          >
            {isHighlighted && <RowHighlight />}
            <TaskRowBody node={node} {...content} />
          </PressableRow>
        </SwipeRow>
      </Card>
    </AccentProvider>
  );
}

const styles = StyleSheet.create({
  dragged: { boxShadow: shadows.floating },
  // A sibling of the row's button, since VoiceOver cannot reach a control inside one.
  checkbox: {
    position: 'absolute',
    zIndex: 1,
    width: CHECKBOX_COLUMN_WIDTH,
    height: sizes.row,
    justifyContent: 'center',
    paddingStart: spacing.lg,
  },
});
