import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionRow } from '@/components/ActionRow';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/sheet/Sheet';
import { useGuardedClose } from '@/components/sheet/useConfirm';
import { useDeleteNode } from '@/components/task/useDeleteNode';
import type { TaskNode } from '@/domain/tree/types';
import { useContainingList, useTaskStore } from '@/hooks/useTaskStore';
import { AccentProvider, spacing } from '@/theme';

import { DeadlineSection } from './DeadlineSection';
import { ParentRow } from './ParentRow';
import { PrioritySection } from './PrioritySection';
import { TextSection } from './TextSection';
import { useTaskForm } from './useTaskForm';

interface TaskEditorSheetProps {
  initialNode: TaskNode;
  onClose: () => void;
}

export function TaskEditorSheet({ initialNode, onClose }: TaskEditorSheetProps): ReactElement {
  const taskId = initialNode.id;
  const { t } = useTranslation();
  const form = useTaskForm(initialNode);
  const list = useContainingList(taskId);
  const isDeleted = useTaskStore(({ tree }) => tree.isDeleted(taskId));
  const deleteNode = useDeleteNode();
  const requestClose = useGuardedClose(form.hasChanges, onClose);
  const scrollViewRef = useRef<ScrollView>(null);

  function handleSave(): void {
    if (form.saveChanges()) onClose();
    else if (form.errors.parent) scrollViewRef.current?.scrollToEnd();
    else scrollViewRef.current?.scrollTo({ y: 0 });
  }

  function handleDelete(): void {
    onClose();
    void deleteNode(taskId);
  }

  const header = (
    <View style={styles.header}>
      <Button
        label={t('common.cancel')}
        variant="text"
        isCompact
        onPress={requestClose}
        style={styles.headerButton}
      />
      <Button label={t('common.save')} isCompact onPress={handleSave} style={styles.headerButton} />
    </View>
  );

  return (
    <AccentProvider color={list?.color ?? null}>
      <Sheet title={t('level.editTask')} header={header} isFullHeight hasCustomBody onDismiss={requestClose}>
        <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" keyboardDismissMode="interactive">
          {isDeleted && form.hasChanges && (
            <Banner icon="trash-outline" message={t('editor.deletedElsewhere')} style={styles.banner} />
          )}
          <TextSection form={form} />
          <DeadlineSection form={form} />
          <PrioritySection form={form} />
          <View style={styles.lastCards}>
            <ParentRow taskId={taskId} form={form} />
            <Card>
              <ActionRow
                icon="trash-outline"
                label={t('editor.delete')}
                isDestructive
                onPress={handleDelete}
              />
            </Card>
          </View>
        </ScrollView>
      </Sheet>
    </AccentProvider>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingStart: spacing.xs,
    paddingEnd: spacing.xl,
    paddingBottom: spacing.xs,
  },
  headerButton: { flexShrink: 1 },
  banner: { margin: spacing.md },
  lastCards: { gap: spacing.md, paddingVertical: spacing.md },
});
