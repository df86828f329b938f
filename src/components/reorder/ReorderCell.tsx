import { type ComponentType, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { Collapsible } from '../Collapsible';
import type { CustomAction } from '../getCustomActionProps';

export interface ReorderRowProps {
  id: string;
  isFirst: boolean;
  isLast: boolean;
  isDragged: boolean;
  /** The row calls this from its long press. */
  onLongPress: () => void;
  /** The screen reader's alternative to dragging. */
  moveActions: CustomAction[];
}

export type ReorderRowComponent = ComponentType<ReorderRowProps>;

interface ReorderCellProps extends Pick<ReorderRowProps, 'id' | 'isFirst' | 'isLast'> {
  Row: ReorderRowComponent;
  isExiting: boolean;
  onDragStart: (id: string) => void;
  onMove: (id: string, offset: number) => void;
  onMeasure: (id: string, height: number) => void;
}

export const ReorderCell = memo(function ReorderCell({
  id,
  Row,
  isFirst,
  isLast,
  isExiting,
  onDragStart,
  onMove,
  onMeasure,
}: ReorderCellProps): ReactElement {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();

  const moveActions: CustomAction[] = [];
  if (!isFirst)
    moveActions.push({ name: 'moveUp', label: t('reorder.moveUp'), onTrigger: () => onMove(id, -1) });
  if (!isLast)
    moveActions.push({ name: 'moveDown', label: t('reorder.moveDown'), onTrigger: () => onMove(id, 1) });

  function handleLongPress(): void {
    onDragStart(id);
    startDrag();
  }

  return (
    <Collapsible isCollapsed={isExiting} onMeasure={(height) => onMeasure(id, height)}>
      <Row
        id={id}
        isFirst={isFirst}
        isLast={isLast}
        isDragged={isDragged}
        onLongPress={handleLongPress}
        moveActions={moveActions}
      />
    </Collapsible>
  );
});
