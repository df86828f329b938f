import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { OperationProgress } from '@/components/OperationProgress';
import { Sheet } from '@/components/sheet/Sheet';
import type { CloseSheet } from '@/components/sheet/SheetContext';
import { Text } from '@/components/Text';
import { createLists, createSubtrees, type Edit } from '@/domain/edits';
import { flattenNodes } from '@/domain/outline/items';
import type { Outline } from '@/domain/outline/types';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowMessage } from '@/hooks/useSnackbar';
import { useContainingList, useNodeTitle } from '@/hooks/useTaskStore';
import { shortenTitle } from '@/i18n/shortenTitle';
import { commitInBatches } from '@/store/commitInBatches';
import { AccentProvider, spacing } from '@/theme';

import { OutlinePreviewList } from './OutlinePreviewList';

interface OutlinePreviewSheetProps {
  outline: Outline;
  /** The list or task that receives the outline. With null, each root becomes a new list. */
  parentNodeId: string | null;
  /** Receives true once the outline was added. */
  onClose: CloseSheet<boolean>;
}

/** Shows an outline as a tree, and adds it with Undo. */
export function OutlinePreviewSheet({
  outline: { nodes, warnings },
  parentNodeId,
  onClose,
}: OutlinePreviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const { taskStore, services } = useRuntime();
  const showMessage = useShowMessage();
  const parentTitle = useNodeTitle(parentNodeId ?? '');
  const list = useContainingList(parentNodeId ?? '');
  const items = useMemo(() => flattenNodes(nodes), [nodes]);
  const [progress, setProgress] = useState<number | null>(null);

  const listCount = parentNodeId === null ? nodes.length : 0;
  const taskCount = items.length - listCount;
  const count = taskCount || listCount;

  const createNodes: Edit = (context) =>
    parentNodeId === null
      ? createLists(context, nodes)
      : createSubtrees(context, { parentNodeId, drafts: nodes });

  async function addOutline(): Promise<void> {
    if (parentNodeId !== null && taskStore.getState().tree.isDeleted(parentNodeId)) {
      showMessage(t('level.unavailable'));
      return onClose(false);
    }
    setProgress(0);
    const undo = await commitInBatches(taskStore, createNodes, {
      createId: services.createId,
      onProgress: setProgress,
    });
    onClose(undo !== null);
    if (!undo) return;
    services.haptics.playEffect('success');
    showMessage(t(taskCount > 0 ? 'import.addedTasks' : 'import.addedLists', { count }), undo);
  }

  function dismissUnlessAdding(): void {
    if (progress === null) onClose(false);
  }

  return (
    <AccentProvider color={list?.color ?? null}>
      <Sheet title={t('import.previewTitle')} onDismiss={dismissUnlessAdding} hasCustomBody>
        <Text isSecondary style={styles.destination}>
          {parentNodeId !== null
            ? t('import.pasteTarget', { title: shortenTitle(parentTitle) })
            : t('import.newListCount', { count: listCount })}
        </Text>
        <OutlinePreviewList items={items} warnings={warnings} hasListRoots={parentNodeId === null} />
        <View style={styles.footer}>
          {progress === null ? (
            <>
              <Button
                label={t(taskCount > 0 ? 'import.addTasks' : 'import.addLists', { count })}
                onPress={addOutline}
              />
              <Button label={t('common.cancel')} variant="text" onPress={dismissUnlessAdding} />
            </>
          ) : (
            <OperationProgress label={t('import.adding')} progress={progress} />
          )}
        </View>
      </Sheet>
    </AccentProvider>
  );
}

const styles = StyleSheet.create({
  destination: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.md },
});
