import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Button, type ButtonVariant } from '../Button';
import { Text } from '../Text';
import { Sheet } from './Sheet';
import { type CloseSheet, useOpenSheet } from './SheetContext';

interface Question<Answer> {
  title: string;
  message: string;
  answers: { value: Answer; label: string; variant?: ButtonVariant }[];
  cancelLabel?: string;
}

interface QuestionSheetProps<Answer> extends Question<Answer> {
  onClose: CloseSheet<Answer>;
}

function QuestionSheet<Answer>({
  title,
  message,
  answers,
  cancelLabel,
  onClose,
}: QuestionSheetProps<Answer>): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onDismiss={onClose}>
      <Text isSecondary>{message}</Text>
      <View style={styles.buttons}>
        {answers.map(({ value, label, variant }) => (
          <Button key={label} label={label} variant={variant} onPress={() => onClose(value)} />
        ))}
        <Button label={cancelLabel ?? t('common.cancel')} variant="text" onPress={onClose} />
      </View>
    </Sheet>
  );
}

/** Returns a function that asks a question in a sheet. It resolves with undefined on Cancel. */
export function useQuestion(): <const Answer>(question: Question<Answer>) => Promise<Answer | undefined> {
  const openSheet = useOpenSheet();
  return useCallback(
    (question) => openSheet((close) => <QuestionSheet {...question} onClose={close} />),
    [openSheet],
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, paddingTop: spacing.xs },
});
