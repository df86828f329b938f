import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radii, sizes, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { getToneColors, type Tone } from './tone';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An inline notice with its next action. Screen readers announce it when it appears. */
export function Banner({ icon, message, tone = 'warning', action, style }: BannerProps): ReactElement {
  const { background, content } = getToneColors(useTheme(), tone);
  useAnnouncement(message);

  return (
    <View role="alert" style={[styles.banner, { backgroundColor: background }, style]}>
      <Icon name={icon} color={content} />
      <Text variant="detail" color={content} style={styles.message}>
        {message}
      </Text>
      {action && (
        <PressableScale aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="detailStrong" color={content} isCentered style={styles.actionLabel}>
            {action.label}
          </Text>
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  message: { flexGrow: 1, flexBasis: '55%', paddingVertical: spacing.sm },
  action: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
