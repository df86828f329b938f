import type { ReactElement, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

import { createStyles, sizes, spacing, useTheme } from '@/theme';
import { getMaxFontScale } from '@/theme/fontScale';
import { getDisplayFont, type TextVariant, textVariants } from '@/theme/typography';

export interface TextInputProps extends NativeTextInputProps {
  label: string;
  value: string;
  variant?: TextVariant;
  ref?: Ref<NativeTextInput>;
}

/** A borderless input in the theme's colors and fonts. */
export function TextInput({ label, variant = 'body', style, ...props }: TextInputProps): ReactElement {
  const styles = useStyles();
  const { colors, accent, isDark } = useTheme();
  const visibleText = props.value || (props.placeholder ?? '');

  return (
    <NativeTextInput
      aria-label={label}
      maxFontSizeMultiplier={getMaxFontScale(textVariants[variant].fontSize)}
      placeholderTextColor={colors.textSecondary}
      cursorColor={accent.main}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[styles.input, textVariants[variant], getDisplayFont(variant, visibleText), style]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors, isRtl }) => ({
  input: {
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    writingDirection: isRtl ? 'rtl' : 'ltr',
    // Unlike Text, TextInput does not mirror its alignment.
    textAlign: isRtl ? 'right' : 'left',
  },
}));
