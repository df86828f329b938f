import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { PressableRow } from '@/components/PressableRow';
import { Separator } from '@/components/Separator';
import { TaskRow } from '@/components/task/TaskRow';
import { Text } from '@/components/Text';
import type { SearchResult } from '@/domain/search';
import { getSearchExcerpt } from '@/domain/searchExcerpt';
import type { ListNode, TaskNode, TreeNode } from '@/domain/tree/types';
import { usePathText } from '@/hooks/usePathText';
import { joinPhrases } from '@/i18n/joinPhrases';
import { spacing, useTheme } from '@/theme';

import { MarkedText } from './MarkedText';
import { useTaskEditor } from '../TaskEditor/useTaskEditor';

// A path is shown in full up to this depth. A deeper one would fill the screen.
const MAX_PATH_LEVEL_COUNT = 12;

export interface SearchResultRowProps {
  result: SearchResult;
  query: string;
  isFirst: boolean;
  isLast: boolean;
  onOpen: (node: TreeNode) => void;
}

function TaskResultRow({
  node,
  result,
  query,
  isFirst,
  isLast,
  onOpen,
}: SearchResultRowProps & { node: TaskNode }): ReactElement {
  const path = usePathText(node.parentNodeId, MAX_PATH_LEVEL_COUNT);
  const openTaskEditor = useTaskEditor();
  const { title, notes } = node.task;

  return (
    <TaskRow
      id={node.id}
      isFirst={isFirst}
      isLast={isLast}
      path={path}
      titleContent={<MarkedText text={title} query={query} />}
      excerpt={
        result.matchedField === 'notes' && (
          <Text variant="detail" isSecondary numberOfLines={2} style={styles.excerpt}>
            <MarkedText text={getSearchExcerpt(notes ?? '', query)} query={query} />
          </Text>
        )
      }
      onPress={() => onOpen(node)}
      onEdit={openTaskEditor}
    />
  );
}

function ListResultRow({
  node,
  query,
  isFirst,
  isLast,
  onOpen,
}: SearchResultRowProps & { node: ListNode }): ReactElement {
  const { t } = useTranslation();
  const { accent, palette } = useTheme();
  const { title, color } = node.list;

  return (
    <Card isFirst={isFirst} isLast={isLast}>
      {!isFirst && <Separator />}
      <PressableRow
        aria-label={joinPhrases([title, t('search.list')])}
        onPress={() => onOpen(node)}
        style={styles.listRow}
      >
        <Icon name="list" size="lg" color={(color ? palette[color] : accent).main} />
        <View style={styles.listTexts}>
          <Text>
            <MarkedText text={title} query={query} />
          </Text>
          <Text variant="detail" isSecondary>
            {t('search.list')}
          </Text>
        </View>
      </PressableRow>
    </Card>
  );
}

export function SearchResultRow(props: SearchResultRowProps): ReactElement {
  const { node } = props.result;
  return node.kind === 'task' ? (
    <TaskResultRow {...props} node={node} />
  ) : (
    <ListResultRow {...props} node={node} />
  );
}

const styles = StyleSheet.create({
  excerpt: { fontStyle: 'italic' },
  listRow: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  listTexts: { flex: 1, gap: spacing.xs, paddingTop: spacing.xxs },
});
