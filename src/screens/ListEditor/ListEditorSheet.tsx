import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Button } from '@/components/Button';
import { ColorPicker } from '@/components/ColorPicker';
import { Sheet } from '@/components/sheet/Sheet';
import { useGuardedClose } from '@/components/sheet/useConfirm';
import { useDeleteNode } from '@/components/task/useDeleteNode';
import { TextField } from '@/components/TextField';
import { pickChangedFields } from '@/domain/changes';
import { createList, updateList } from '@/domain/edits';
import { isListOwner } from '@/domain/sharing';
import { PALETTE_KEYS, type TaskList } from '@/domain/types';
import { useTaskStore } from '@/hooks/useTaskStore';
import { getTitleErrorMessage } from '@/i18n/taskText';
import { spacing } from '@/theme';

const NEW_LIST: Pick<TaskList, 'title' | 'color'> = { title: '', color: null };

interface ListEditorSheetProps {
  /** The list as it was when the sheet opened; absent for a new list. */
  list?: TaskList;
  onClose: () => void;
}

export function ListEditorSheet({ list, onClose }: ListEditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const commitEdit = useTaskStore((state) => state.commitEdit);
  const accountId = useTaskStore((state) => state.accountId);
  const deleteNode = useDeleteNode();
  const inputRef = useRef<TextInput>(null);

  const initialFields = list ?? NEW_LIST;
  const [title, setTitle] = useState(initialFields.title);
  const [color, setColor] = useState(initialFields.color);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const changedFields = pickChangedFields(initialFields, { title, color });
  const titleError = getTitleErrorMessage(title);
  const requestClose = useGuardedClose(Object.keys(changedFields).length > 0, onClose);

  function handleSave(): void {
    setHasSubmitted(true);
    if (titleError) return;
    commitEdit((context) =>
      list
        ? updateList(context, { listId: list.id, ...changedFields })
        : createList(context, { title, color }),
    );
    onClose();
  }

  async function handleDelete(listId: string): Promise<void> {
    if (await deleteNode(listId)) onClose();
  }

  return (
    <Sheet
      title={list ? t('listEditor.editTitle') : t('home.newList')}
      onDismiss={requestClose}
      onShown={list ? undefined : () => inputRef.current?.focus()}
    >
      <TextField
        ref={inputRef}
        label={t('listEditor.name')}
        placeholder={t('listEditor.placeholder')}
        value={title}
        error={hasSubmitted ? titleError : null}
        returnKeyType="done"
        onChangeText={setTitle}
        onSubmitEditing={handleSave}
      />
      <ColorPicker
        label={t('color.label')}
        options={[null, ...PALETTE_KEYS]}
        value={color}
        onChange={setColor}
      />
      <View style={styles.buttons}>
        <Button label={list ? t('common.save') : t('listEditor.create')} onPress={handleSave} />
        <View style={styles.secondaryButtons}>
          {list && (!list.shared || isListOwner(list, accountId)) && (
            <Button
              label={t('listEditor.delete')}
              icon="trash-outline"
              variant="dangerText"
              onPress={() => handleDelete(list.id)}
            />
          )}
          <Button label={t('common.cancel')} variant="text" onPress={requestClose} />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.xs, paddingTop: spacing.xs },
  secondaryButtons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
