import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TaskNode } from '@/domain/tree/types';
import { isolateText } from '@/i18n/isolateText';
import { sizes, spacing, useTheme } from '@/theme';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { TaskDetails } from './TaskDetails';

export const CHECKBOX_COLUMN_WIDTH = spacing.lg + sizes.checkbox + spacing.md;

export interface TaskRowContent {
  /** Replaces the plain title, to mark a search match. */
  titleContent?: ReactNode;
  /** The ancestors' titles, for a row outside its own level. */
  path?: string;
  /** A line under the path. */
  excerpt?: ReactNode;
}

export function TaskRowBody({
  node,
  titleContent,
  path,
  excerpt,
}: TaskRowContent & { node: TaskNode }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { task, childIds, doneChildCount } = node;

  return (
    <View style={styles.body}>
      <View style={styles.texts}>
        <Text isSecondary={task.done} style={[styles.title, task.done && styles.doneTitle]}>
          {titleContent ?? isolateText(task.title)}
        </Text>
        {path !== undefined && (
          <Text variant="detail" isSecondary>
            {path}
          </Text>
        )}
        {excerpt}
        <TaskDetails task={task} />
      </View>
      {childIds.length > 0 && (
        <View style={styles.childCount}>
          <Text variant="detail" isSecondary>
            {t('progress.fraction', { done: doneChildCount, total: childIds.length })}
          </Text>
          <Icon name="chevron-forward" size="sm" color={colors.textSecondary} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    minHeight: sizes.row,
    paddingStart: CHECKBOX_COLUMN_WIDTH,
    paddingEnd: spacing.md,
    paddingVertical: (sizes.row - sizes.checkbox) / 2,
  },
  texts: { flex: 1, gap: spacing.xs },
  title: { paddingTop: spacing.xxs },
  doneTitle: { textDecorationLine: 'line-through' },
  childCount: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, minHeight: sizes.checkbox },
});
