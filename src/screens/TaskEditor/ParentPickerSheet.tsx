import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { ActionRow } from '@/components/ActionRow';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { IconButton } from '@/components/IconButton';
import { Separator } from '@/components/Separator';
import { Sheet } from '@/components/sheet/Sheet';
import type { CloseSheet } from '@/components/sheet/SheetContext';
import { Text } from '@/components/Text';
import { type MoveError, validateMove } from '@/domain/edits';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePathText } from '@/hooks/usePathText';
import { useRuntime } from '@/hooks/useRuntime';
import { useListIds, useNodeTitle, useTaskStore } from '@/hooks/useTaskStore';
import { isolateText } from '@/i18n/isolateText';
import { shortenTitle } from '@/i18n/shortenTitle';
import { spacing } from '@/theme';

// The level above all lists. No row has this id.
const ROOT_ID = '';

function DestinationRow({ nodeId, onPress }: { nodeId: string; onPress: () => void }): ReactElement {
  const title = useNodeTitle(nodeId);
  const isList = useTaskStore(({ tree }) => tree.getListNode(nodeId) !== undefined);
  return (
    <ActionRow
      icon={isList ? 'list' : 'return-down-forward'}
      label={isolateText(shortenTitle(title))}
      hasChevron
      onPress={onPress}
    />
  );
}

interface ParentPickerSheetProps {
  taskId: string;
  initialNodeId: string;
  /** Receives the id of the chosen list or task. */
  onClose: CloseSheet<string>;
}

/** Browses the tree, one level at a time and across lists, for a new parent of `taskId`. */
export function ParentPickerSheet({ taskId, initialNodeId, onClose }: ParentPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { taskStore } = useRuntime();
  const [nodeId, setNodeId] = useState(initialNodeId);
  const [moveError, setMoveError] = useState<MoveError | null>(null);
  const node = useTaskStore(({ tree }) => tree.getNode(nodeId));
  const listIds = useListIds();
  const childIds = node?.childIds ?? listIds;
  const path = usePathText(nodeId) || t('home.title');
  useAnnouncement(path);

  function showLevel(levelId: string): void {
    setNodeId(levelId);
    setMoveError(null);
  }

  function confirmMove(): void {
    const error = validateMove(taskStore.getState(), { taskId, parentNodeId: nodeId });
    setMoveError(error);
    if (!error) onClose(nodeId);
  }

  return (
    <Sheet title={t('move.title')} isFullHeight hasCustomBody onDismiss={onClose}>
      <View style={styles.location}>
        <IconButton
          icon="chevron-back"
          label={t('move.up')}
          isDisabled={!node}
          isRepeatable
          onPress={() => showLevel(node?.kind === 'task' ? node.parentNodeId : ROOT_ID)}
        />
        <Text variant="bodyStrong" numberOfLines={3} style={styles.path}>
          {path}
        </Text>
      </View>
      <FlatList
        key={nodeId}
        data={childIds}
        keyExtractor={(id) => id}
        ListEmptyComponent={
          <Text isSecondary isCentered style={styles.empty}>
            {t('move.empty')}
          </Text>
        }
        renderItem={({ item: id, index }) => (
          <Card isFirst={index === 0} isLast={index === childIds.length - 1}>
            {index > 0 && <Separator />}
            <DestinationRow nodeId={id} onPress={() => showLevel(id)} />
          </Card>
        )}
      />
      <View style={styles.footer}>
        {moveError && <FieldError message={t(`move.error.${moveError}`)} />}
        <Button label={t('move.confirm')} isDisabled={!node} onPress={confirmMove} />
        <Button label={t('common.cancel')} variant="text" onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  location: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.xs,
    paddingEnd: spacing.xl,
    paddingBottom: spacing.xs,
  },
  path: { flex: 1 },
  empty: { padding: spacing.xxxl },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
});
