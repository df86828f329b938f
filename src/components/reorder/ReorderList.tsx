import {
  cloneElement,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { type ReorderableListProps } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { useExitingIds } from '@/hooks/useExitingIds';
import { useReduceMotion } from '@/hooks/useReduceMotion';
import { useServices } from '@/hooks/useRuntime';
import { scales } from '@/theme';

import { LONG_PRESS_DELAY_MS } from './pressDelays';
import { ReorderCell, type ReorderRowComponent } from './ReorderCell';
import { useRowLayout } from './useRowLayout';
import { useScrollToRow } from './useScrollToRow';

// The drag activates just after the row's long press, so an earlier movement scrolls or swipes.
const DRAG_ACTIVATION_DELAY_MS = LONG_PRESS_DELAY_MS + 20;
const LIFTED_CELL = { opacity: 1, transform: [{ scale: scales.dragged }] };
const FADED_CELL = { transform: [] };

interface ReorderListProps extends Omit<ReorderableListProps<string>, 'data' | 'renderItem' | 'onReorder'> {
  /** A stable reference. The row of an id that leaves it collapses. */
  ids: readonly string[];
  Row: ReorderRowComponent;
  /** `afterId` is the row that `id` now follows, or null when `id` is first. */
  onReorder: (id: string, afterId: string | null) => void;
  header: ReactNode;
  /** The list scrolls to this row each time the value changes. */
  scrollTargetId?: string;
}

/** A virtualized list whose rows reorder by long-press drag or by screen reader actions. */
export function ReorderList({
  ids,
  Row,
  onReorder,
  header,
  scrollTargetId,
  refreshControl,
  ...props
}: ReorderListProps): ReactElement {
  const { t } = useTranslation();
  const { haptics, screenReader } = useServices();
  const isMotionReduced = useReduceMotion();
  const { renderedIds, exitingIds } = useExitingIds(ids);
  const rowLayout = useRowLayout();
  const scrollProps = useScrollToRow(renderedIds, scrollTargetId);
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(DRAG_ACTIVATION_DELAY_MS), []);

  // Sync can change `ids` during a drag, so the dragged row is tracked by id and not by index.
  const draggedId = useRef<string>(null);
  const [isDragging, setIsDragging] = useState(false);
  // The rows' callbacks read these through a ref, so a change of `ids` does not re-render every row.
  const latest = useRef({ ids, onReorder });
  useEffect(() => {
    latest.current = { ids, onReorder };
  });

  const moveToIndex = useCallback(
    (id: string, index: number) => {
      const precedingIds = latest.current.ids.filter((otherId) => otherId !== id).slice(0, index);
      latest.current.onReorder(id, precedingIds.at(-1) ?? null);
      screenReader.announceMessage(
        t('reorder.moved', { position: precedingIds.length + 1, total: latest.current.ids.length }),
      );
    },
    [screenReader, t],
  );

  const moveByOffset = useCallback(
    (id: string, offset: number) => moveToIndex(id, latest.current.ids.indexOf(id) + offset),
    [moveToIndex],
  );

  const handleDragStart = useCallback(
    (id: string) => {
      draggedId.current = id;
      setIsDragging(true);
      haptics.playEffect('medium');
    },
    [haptics],
  );

  const handleDragEnd = useCallback(() => {
    'worklet';
    scheduleOnRN(setIsDragging, false);
  }, []);

  return (
    <ReorderableList
      data={renderedIds as string[]}
      keyExtractor={(id) => id}
      renderItem={({ item: id }) => (
        <ReorderCell
          id={id}
          Row={Row}
          isFirst={id === ids[0] || id === renderedIds[0]}
          isLast={id === ids.at(-1) || id === renderedIds.at(-1)}
          isExiting={exitingIds.has(id)}
          onDragStart={handleDragStart}
          onMove={moveByOffset}
          onMeasure={rowLayout.setRowHeight}
        />
      )}
      onReorder={({ to }) => draggedId.current && moveToIndex(draggedId.current, to)}
      ListHeaderComponent={
        <View onLayout={(event) => rowLayout.setHeaderHeight(event.nativeEvent.layout.height)}>{header}</View>
      }
      getItemLayout={(_data, index) => rowLayout.getRowLayout(renderedIds, index)}
      onDragEnd={handleDragEnd}
      // A cancelled drag sends no end event.
      onTouchStart={() => setIsDragging(false)}
      // On Android a downward drag would also pull the refresh control.
      refreshControl={refreshControl && cloneElement(refreshControl, { enabled: !isDragging })}
      panGesture={panGesture}
      cellAnimations={isMotionReduced ? FADED_CELL : LIFTED_CELL}
      shouldUpdateActiveItem
      keyboardShouldPersistTaps="handled"
      initialNumToRender={12}
      // Autoscroll must not move the dragged row out of the rendered window.
      windowSize={isDragging ? 31 : 7}
      {...scrollProps}
      {...props}
    />
  );
}
