import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { pickChangedFields } from '@/domain/changes';
import { MAX_DEADLINE_YEAR, MIN_DEADLINE_YEAR, validateDeadline } from '@/domain/deadline';
import { moveTask, type TaskDetails, updateTask, validateMove } from '@/domain/edits';
import { MAX_NOTES_LENGTH, validateNotes } from '@/domain/text';
import { getNodeTitle } from '@/domain/tree/nodes';
import type { TaskNode } from '@/domain/tree/types';
import { useRuntime } from '@/hooks/useRuntime';
import { useShowMessage } from '@/hooks/useSnackbar';
import { useTaskStore } from '@/hooks/useTaskStore';
import { shortenTitle } from '@/i18n/shortenTitle';
import { getTitleErrorMessage } from '@/i18n/taskText';

import { useTaskDeviceSettings } from './useTaskDeviceSettings';

interface TaskFormValues extends TaskDetails {
  parentNodeId: string;
  isInDeviceCalendar: boolean;
}

export interface TaskForm {
  values: TaskFormValues;
  errors: Record<'title' | 'notes' | 'deadline' | 'parent', string | null>;
  hasChanges: boolean;
  setValues: (values: Partial<TaskFormValues>) => void;
  /** Writes the changed fields. Returns false, and writes nothing, while a field is invalid. */
  saveChanges: () => boolean;
}

/** Holds only what the user changed, so a remote change shows in the other fields and is never written over. */
export function useTaskForm(initialNode: TaskNode): TaskForm {
  const taskId = initialNode.id;
  const { t } = useTranslation();
  const { taskStore } = useRuntime();
  const showMessage = useShowMessage();
  const node = useTaskStore(({ tree }) => tree.getTaskNode(taskId) ?? initialNode);
  const { isInDeviceCalendar, saveDeviceSettings } = useTaskDeviceSettings(taskId);
  const [edits, setEdits] = useState<Partial<TaskFormValues>>({});

  const storedValues: TaskFormValues = { ...node.task, parentNodeId: node.parentNodeId, isInDeviceCalendar };
  const values = { ...storedValues, ...edits };
  const move = { taskId, parentNodeId: values.parentNodeId };
  const isMoved = values.parentNodeId !== node.parentNodeId;
  const moveError = useTaskStore((state) => (isMoved ? validateMove(state, move) : null));

  const errors = {
    title: getTitleErrorMessage(values.title),
    notes: validateNotes(values.notes) && t('editor.notesTooLong', { limit: MAX_NOTES_LENGTH }),
    deadline:
      validateDeadline(values) &&
      t('editor.yearOutOfRange', { minYear: MIN_DEADLINE_YEAR, maxYear: MAX_DEADLINE_YEAR }),
    parent: moveError && t(`move.error.${moveError}`),
  };

  function saveMove(): void {
    const { tree, commitEdit } = taskStore.getState();
    const parent = tree.getNode(move.parentNodeId);
    if (!parent) return;
    const { undo } = commitEdit((context) => moveTask(context, move));
    showMessage(
      t('editor.moved', { title: shortenTitle(values.title), parent: shortenTitle(getNodeTitle(parent)) }),
      undo,
    );
  }

  function saveChanges(): boolean {
    if (Object.values(errors).some(Boolean)) return false;
    taskStore.getState().commitEdit((context) => updateTask(context, { taskId, ...edits }));
    if (isMoved) saveMove();
    saveDeviceSettings({
      isInDeviceCalendar: values.isInDeviceCalendar,
      hasReminder: values.deadline !== null && values.reminderOffsetMin !== null,
    });
    return true;
  }

  return {
    values,
    errors,
    hasChanges: Object.keys(pickChangedFields(storedValues, edits)).length > 0,
    setValues: (changedValues) => setEdits((current) => ({ ...current, ...changedValues })),
    saveChanges,
  };
}
