import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput as NativeTextInput, View } from 'react-native';

import { FieldError } from '@/components/FieldError';
import { Text } from '@/components/Text';
import { TextInput } from '@/components/TextInput';
import { findLinkedInviteCode, formatInviteCode, INVITE_CODE_LENGTH } from '@/domain/invites';
import { createStyles, iconSizes, radii, sizes, spacing } from '@/theme';

const PLACEHOLDER = formatInviteCode('•'.repeat(INVITE_CODE_LENGTH));

export type CodeError = 'wrong_length' | 'invite_not_valid';

interface InviteCodeFieldProps {
  value: string;
  error: CodeError | null;
  onChange: (text: string) => void;
  onSubmit: () => void;
  ref: Ref<NativeTextInput>;
}

export function InviteCodeField({
  value,
  error,
  onChange,
  onSubmit,
  ref,
}: InviteCodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function handleChangeText(text: string): void {
    const linkedCode = findLinkedInviteCode(text);
    onChange(linkedCode ? formatInviteCode(linkedCode) : text);
  }

  return (
    <View>
      <TextInput
        ref={ref}
        label={t('sharing.inviteCode')}
        variant="titleMedium"
        value={value}
        placeholder={PLACEHOLDER}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType="ascii-capable"
        returnKeyType="go"
        onChangeText={handleChangeText}
        onSubmitEditing={onSubmit}
        style={[styles.input, error !== null && styles.invalid]}
      />
      {error === 'wrong_length' && <FieldError message={t('join.wrongLength')} />}
      {error === 'invite_not_valid' && (
        <>
          <FieldError message={t('sharing.error.invite_not_valid')} />
          <Text variant="detail" isSecondary style={styles.hint}>
            {t('join.invalidHint')}
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    paddingVertical: spacing.lg,
    borderRadius: radii.button,
    borderWidth: sizes.borderStrong,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
    letterSpacing: spacing.xxs,
    textAlign: 'center',
    writingDirection: 'ltr',
  },
  invalid: { marginBottom: spacing.sm, borderColor: colors.danger },
  hint: { paddingStart: iconSizes.sm + spacing.sm, paddingTop: spacing.xxs },
}));
