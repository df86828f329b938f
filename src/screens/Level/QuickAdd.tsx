import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput as NativeTextInput, View } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { TextInput } from '@/components/TextInput';
import { createTask } from '@/domain/edits';
import { useRuntime } from '@/hooks/useRuntime';
import { useNodeTitle } from '@/hooks/useTaskStore';
import { shortenTitle } from '@/i18n/shortenTitle';
import { getTitleErrorMessage } from '@/i18n/taskText';
import { createStyles, radii, shadows, sizes, spacing, useTheme } from '@/theme';

import { VoiceEntryButton } from './VoiceEntryButton';
import { useOutlinePaste } from '../ImportExport/useOutlinePaste';

// A longer title would wrap the placeholder onto a second line.
const MAX_PLACEHOLDER_TITLE_LENGTH = 16;

interface QuickAddProps {
  nodeId: string;
  /** Receives the id of the level's last task. */
  onAdded: (taskId: string | undefined) => void;
  onFocusChange: (isFocused: boolean) => void;
}

/** Adds tasks to the level without closing the keyboard. It is multiline so that a paste keeps its lines. */
export function QuickAdd({ nodeId, onAdded, onFocusChange }: QuickAddProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { accent } = useTheme();
  const { taskStore, services, draftsByNodeId } = useRuntime();
  const pasteOutline = useOutlinePaste();
  const inputRef = useRef<NativeTextInput>(null);
  const [text, setText] = useState(draftsByNodeId.get(nodeId) ?? '');
  const [error, setError] = useState<string | null>(null);
  const levelTitle = useNodeTitle(nodeId);

  function updateText(nextText: string): void {
    draftsByNodeId.set(nodeId, nextText);
    setText(nextText);
    setError(null);
  }

  // Voice entry can include a sign-in, which gives the level a new id after these functions were created.
  function getCurrentNodeId(): string {
    return taskStore.getState().newIdsByOldId.get(nodeId) ?? nodeId;
  }

  function reportAddedTask(): void {
    onAdded(taskStore.getState().tree.getNode(getCurrentNodeId())?.childIds.at(-1));
  }

  function addTask(title: string): void {
    taskStore
      .getState()
      .commitEdit((context) => createTask(context, { parentNodeId: getCurrentNodeId(), title }));
    services.screenReader.announceMessage(t('level.added', { title: shortenTitle(title) }));
    reportAddedTask();
  }

  function submitText(): void {
    inputRef.current?.focus();
    const titleError = getTitleErrorMessage(text);
    if (titleError) return setError(titleError);
    addTask(text);
    updateText('');
  }

  async function handleChangeText(nextText: string): Promise<void> {
    // Some keyboards insert a line break for the return key, and send no submit event.
    if (nextText.includes('\n') && nextText.replace('\n', '') === text) return submitText();
    if (!/[\r\n]/.test(nextText.trim())) return updateText(nextText.replace(/[\r\n]/g, ''));
    if (await pasteOutline(nodeId, nextText)) {
      updateText('');
      reportAddedTask();
    }
  }

  return (
    <View style={styles.container}>
      {error !== null && <FieldError message={error} />}
      <View style={styles.field}>
        <Icon name="add" size="lg" color={accent.main} />
        <TextInput
          ref={inputRef}
          label={t('level.newTask')}
          placeholder={
            levelTitle.length > MAX_PLACEHOLDER_TITLE_LENGTH
              ? t('level.newTask')
              : t('level.addTo', { title: levelTitle })
          }
          value={text}
          multiline
          returnKeyType="done"
          submitBehavior="submit"
          onFocus={() => onFocusChange(true)}
          onBlur={() => onFocusChange(false)}
          onChangeText={handleChangeText}
          onSubmitEditing={text === '' ? () => inputRef.current?.blur() : submitText}
          style={styles.input}
        />
        {text === '' ? (
          <VoiceEntryButton nodeId={nodeId} onConfirm={addTask} />
        ) : (
          <IconButton
            icon="arrow-up-circle"
            label={t('level.addTask')}
            color={accent.main}
            onPress={submitText}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.row,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  input: { flex: 1, maxHeight: 2.5 * sizes.row },
}));
