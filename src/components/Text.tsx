import { Children, createContext, type ReactElement, type Ref, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { createStyles } from '@/theme';
import { getMaxFontScale } from '@/theme/fontScale';
import { getDisplayFont, type TextVariant, textVariants } from '@/theme/typography';

/** Lowers the maximum font scale of the text inside its provider. */
export const FontScaleLimitContext = createContext(Infinity);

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
  const fontScaleLimit = useContext(FontScaleLimitContext);
  const plainText = Children.toArray(props.children)
    .filter((child) => typeof child === 'string')
    .join('');

  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(fontScaleLimit, getMaxFontScale(textVariants[variant].fontSize))}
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
