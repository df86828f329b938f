import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { TextInput } from '@/components/TextInput';
import { spacing } from '@/theme';

import type { TaskForm } from './useTaskForm';

/** The title and the notes. Each error is above its field, where long text cannot push it off screen. */
export function TextSection({ form: { values, errors, setValues } }: { form: TaskForm }): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.section}>
      {errors.title !== null && <FieldError message={errors.title} />}
      <TextInput
        label={t('editor.title')}
        placeholder={t('editor.title')}
        variant="titleMedium"
        value={values.title}
        multiline
        scrollEnabled={false}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={(title) => setValues({ title })}
        style={styles.input}
      />
      {errors.notes !== null && <FieldError message={errors.notes} />}
      <TextInput
        label={t('editor.notes')}
        placeholder={t('editor.notesPlaceholder')}
        value={values.notes ?? ''}
        multiline
        scrollEnabled={false}
        textAlignVertical="top"
        onChangeText={(notes) => setValues({ notes: notes || null })}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm, marginBottom: -spacing.sm },
  input: { paddingVertical: spacing.xs },
});
