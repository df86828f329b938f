import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Separator } from '@/components/Separator';
import { Text } from '@/components/Text';
import { getDaysUntilPurge } from '@/domain/retention';
import { getNodeTitle } from '@/domain/tree/nodes';
import { usePathText } from '@/hooks/usePathText';
import { useContainingList, useTaskStore } from '@/hooks/useTaskStore';
import { isolateText } from '@/i18n/isolateText';
import { shortenTitle } from '@/i18n/shortenTitle';
import { AccentProvider, spacing } from '@/theme';

import { useRestoreNode } from './useRestoreNode';

const URGENT_DAY_COUNT = 3;

interface DeletedRowProps {
  id: string;
  now: Date;
  isFirst: boolean;
  isLast: boolean;
}

export function DeletedRow({ id, now, isFirst, isLast }: DeletedRowProps): ReactElement | null {
  const { t } = useTranslation();
  const node = useTaskStore(({ tree }) => tree.getNode(id));
  const list = useContainingList(id);
  const path = usePathText(node?.kind === 'task' ? node.parentNodeId : id);
  const restoreNode = useRestoreNode();
  if (!node) return null;

  const title = getNodeTitle(node);
  const isList = node.kind === 'list';
  const sizeKey = isList ? 'recentlyDeleted.taskCount' : 'recentlyDeleted.subtaskCount';
  const dayCount = getDaysUntilPurge(node, now);

  return (
    <Card isFirst={isFirst} isLast={isLast}>
      {!isFirst && <Separator hasLeadingIcon={false} />}
      <View style={styles.row}>
        <View accessible style={styles.texts}>
          <Text variant={isList ? 'bodyStrong' : 'body'} numberOfLines={3}>
            {isolateText(title)}
          </Text>
          <Text variant="detail" isSecondary>
            {isList ? t('recentlyDeleted.list') : path}
          </Text>
          <View style={styles.chips}>
            <Chip
              icon="time-outline"
              label={t('recentlyDeleted.daysLeft', { count: dayCount })}
              tone={dayCount <= URGENT_DAY_COUNT ? 'danger' : 'neutral'}
            />
            {node.descendantCount > 0 && <Chip label={t(sizeKey, { count: node.descendantCount })} />}
          </View>
        </View>
        <AccentProvider color={list?.color ?? null}>
          <Button
            label={t('recentlyDeleted.restore')}
            accessibilityLabel={t('recentlyDeleted.restoreItem', { title: shortenTitle(title) })}
            variant="tonal"
            isCompact
            onPress={() => restoreNode(node)}
          />
        </AccentProvider>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // With large text the button moves under the texts.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flexGrow: 1, flexBasis: '55%', gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
});
