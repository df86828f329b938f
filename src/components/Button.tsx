import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, type Theme, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export type ButtonVariant = 'primary' | 'outline' | 'tonal' | 'text' | 'danger' | 'dangerText';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Replaces `label` for screen readers when `label` needs its surroundings to make sense. */
  accessibilityLabel?: string;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  content: string;
  background?: string;
  border?: string;
}

function getButtonColors({ colors, accent }: Theme): Record<ButtonVariant, ButtonColors> {
  return {
    primary: { content: colors.onInverse, background: colors.inverse },
    outline: { content: colors.text, background: colors.card, border: colors.controlBorder },
    tonal: { content: accent.onTint, background: accent.tint },
    text: { content: accent.main },
    danger: { content: colors.onColor, background: colors.danger },
    dangerText: { content: colors.danger },
  };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  accessibilityLabel = label,
  isCompact,
  isDisabled,
  isLoading,
  style,
}: ButtonProps): ReactElement {
  const { content, background, border = 'transparent' } = getButtonColors(useTheme())[variant];

  function handlePress(): void {
    if (!isLoading) onPress();
  }

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={handlePress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: background, borderColor: border },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={content} />}
      {icon && !isLoading && <Icon name={icon} color={content} />}
      <Text variant={isCompact ? 'label' : 'bodyStrong'} color={content} isCentered style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size="sm" color={content} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: sizes.border,
  },
  compact: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs, borderRadius: radii.control },
  label: { flexShrink: 1 },
});
