import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasDeadline, isOverdue } from '@/domain/deadline';
import type { DatedTask } from '@/domain/tree/types';
import type { Task } from '@/domain/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { formatDeadline } from '@/i18n/taskText';
import { radii, sizes, spacing, useTheme } from '@/theme';

import { Chip } from '../Chip';
import type { Tone } from '../tone';
import { PriorityFlag } from './PriorityFlag';

function DeadlineChip({ task, tone }: { task: DatedTask; tone: Tone }): ReactElement {
  const formatter = useFormatter();
  const now = useNow();
  return (
    <Chip
      icon={task.reminderOffsetMin === null ? 'calendar-clear-outline' : 'notifications-outline'}
      label={formatDeadline(task, now, formatter)}
      tone={isOverdue(task, now) ? 'danger' : tone}
    />
  );
}

/** The deadline, priority and color of `task`. It shows only what is set. */
export function TaskDetails({ task, isOnTint }: { task: Task; isOnTint?: boolean }): ReactElement | null {
  const { palette } = useTheme();
  if (task.deadline === null && task.priority === 'none' && task.color === null) return null;

  return (
    <View style={styles.details}>
      {hasDeadline(task) && <DeadlineChip task={task} tone={isOnTint ? 'card' : 'neutral'} />}
      {task.priority !== 'none' && <PriorityFlag priority={task.priority} />}
      {task.color && <View style={[styles.dot, { backgroundColor: palette[task.color].main }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  dot: { width: sizes.dot, height: sizes.dot, borderRadius: radii.round },
});
