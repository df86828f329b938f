import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radii, sizes, spacing } from '@/theme';

import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends TextInputProps {
  error?: string | null;
}

/** An outlined input with its label above and its error below. */
export function TextField({ error, style, ...props }: TextFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="detailStrong" isSecondary>
        {props.label}
      </Text>
      <TextInput style={[styles.input, Boolean(error) && styles.invalid, style]} {...props} />
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    borderWidth: sizes.border,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  invalid: { borderWidth: sizes.borderStrong, borderColor: colors.danger },
}));
