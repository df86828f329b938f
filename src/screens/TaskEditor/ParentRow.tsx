import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionRow } from '@/components/ActionRow';
import { Card } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { useOpenSheet } from '@/components/sheet/SheetContext';
import { usePathText } from '@/hooks/usePathText';
import { spacing } from '@/theme';

import { ParentPickerSheet } from './ParentPickerSheet';
import type { TaskForm } from './useTaskForm';

interface ParentRowProps {
  taskId: string;
  form: TaskForm;
}

export function ParentRow({ taskId, form: { values, errors, setValues } }: ParentRowProps): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const path = usePathText(values.parentNodeId);

  async function pickParent(): Promise<void> {
    const parentNodeId = await openSheet<string>((close) => (
      <ParentPickerSheet taskId={taskId} initialNodeId={values.parentNodeId} onClose={close} />
    ));
    if (parentNodeId !== undefined) setValues({ parentNodeId });
  }

  return (
    <Card>
      <ActionRow
        icon="return-down-forward"
        label={t('editor.parent')}
        value={path}
        hasChevron
        onPress={pickParent}
      />
      {errors.parent !== null && (
        <View style={styles.error}>
          <FieldError message={errors.parent} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
