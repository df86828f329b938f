import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radii, sizes, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.field}>
      <Icon name="search-outline" />
      <TextInput
        role="searchbox"
        placeholder={props.label}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearText')}
          color={colors.textSecondary}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.row,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  input: { flex: 1 },
}));
