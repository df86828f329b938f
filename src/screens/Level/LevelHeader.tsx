import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NodeProgressBar } from '@/components/NodeProgressBar';
import { TaskCheckbox } from '@/components/task/TaskCheckbox';
import { TaskDetails } from '@/components/task/TaskDetails';
import { Text } from '@/components/Text';
import { getProgressPercent } from '@/domain/progress';
import { getNodeTitle } from '@/domain/tree/nodes';
import type { TreeNode } from '@/domain/tree/types';
import { useFormatter } from '@/hooks/useFormatter';
import { useScreenFocusTarget } from '@/hooks/useScreenFocusTarget';
import { useTaskStore } from '@/hooks/useTaskStore';
import { isolateText } from '@/i18n/isolateText';
import { formatDoneCount } from '@/i18n/taskText';
import { createStyles, radii, sizes, spacing, useTheme } from '@/theme';
import { getTitleVariant } from '@/theme/typography';

import { Breadcrumbs } from './Breadcrumbs';
import { useNodeEditor } from './useNodeEditor';

// The editor shows the whole of a longer title or note.
const MAX_LINE_COUNT = 5;

function LevelProgress({ node }: { node: TreeNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = useTheme().accent.onTint;
  const { formatPercent } = useFormatter();
  const hasGrandchildren = node.descendantCount > node.childIds.length;
  const emptyText = node.kind === 'list' ? t('home.noTasks') : t('level.noSubtasks');

  return (
    <View style={styles.progress}>
      <NodeProgressBar nodeId={node.id} isOnTint />
      <View style={styles.figures}>
        <View style={styles.counts}>
          <Text variant="detailStrong" color={color}>
            {node.childIds.length > 0 ? formatDoneCount(node) : emptyText}
          </Text>
          {hasGrandchildren && (
            <Text variant="detail" color={color}>
              {t('progress.leafCount', { done: node.doneLeafCount, count: node.leafCount })}
            </Text>
          )}
        </View>
        <Text variant="heading" color={color}>
          {formatPercent(getProgressPercent(node))}
        </Text>
      </View>
    </View>
  );
}

export function LevelHeader({ nodeId }: { nodeId: string }): ReactElement | null {
  const styles = useStyles();
  const color = useTheme().accent.onTint;
  const node = useTaskStore(({ tree }) => tree.getNode(nodeId));
  const titleRef = useScreenFocusTarget();
  const openEditor = useNodeEditor();
  if (!node) return null;
  const title = getNodeTitle(node);

  return (
    <View style={styles.header}>
      <View>
        <Breadcrumbs nodeId={nodeId} />
        <View style={styles.titleRow}>
          {node.kind === 'task' && <TaskCheckbox node={node} style={styles.checkbox} />}
          <Text
            ref={titleRef}
            role="heading"
            variant={getTitleVariant(title)}
            color={color}
            numberOfLines={MAX_LINE_COUNT}
            onPress={() => openEditor(node)}
            style={styles.title}
          >
            {isolateText(title)}
          </Text>
        </View>
      </View>
      {node.kind === 'task' && node.task.notes !== null && (
        <Text variant="detail" color={color} numberOfLines={MAX_LINE_COUNT} selectable>
          {isolateText(node.task.notes)}
        </Text>
      )}
      {node.kind === 'task' && <TaskDetails task={node.task} isOnTint />}
      <LevelProgress node={node} />
    </View>
  );
}

const useStyles = createStyles(({ accent }) => ({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
    borderBottomStartRadius: radii.header,
    borderBottomEndRadius: radii.header,
    backgroundColor: accent.tint,
  },
  titleRow: { flexDirection: 'row', minHeight: sizes.touchTarget },
  checkbox: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: 'center',
    marginStart: -spacing.sm,
    paddingStart: spacing.sm,
  },
  title: { flex: 1, alignSelf: 'center' },
  progress: { gap: spacing.sm, paddingTop: spacing.xs },
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  counts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
}));
