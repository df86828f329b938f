import { Children, type ReactElement, type Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { createStyles } from '@/theme';
import { getMaxFontScale } from '@/theme/fontScale';
import { getDisplayFont, type TextVariant, textVariants } from '@/theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** A color from the theme. The default is the primary text color. */
  color?: string;
  isSecondary?: boolean;
  isCentered?: boolean;
  ref?: Ref<NativeText>;
}

export function Text({
  variant = 'body',
  color,
  isSecondary,
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const styles = useStyles();
  const plainText = Children.toArray(props.children)
    .filter((child) => typeof child === 'string')
    .join('');

  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(textVariants[variant].fontSize)}
      style={[
        styles.text,
        textVariants[variant],
        getDisplayFont(variant, plainText),
        isSecondary && styles.secondary,
        isCentered && styles.centered,
        color !== undefined && { color },
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors, isRtl }) => ({
  text: { color: colors.text, writingDirection: isRtl ? 'rtl' : 'ltr' },
  secondary: { color: colors.textSecondary },
  centered: { textAlign: 'center' },
}));
