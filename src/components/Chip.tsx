import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { getToneColors, type Tone } from './tone';

interface ChipProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Chip({ label, icon, tone = 'neutral' }: ChipProps): ReactElement {
  const { background, content } = getToneColors(useTheme(), tone);
  return (
    <View style={[styles.chip, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size="xs" color={content} />}
      <Text variant="chip" color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: spacing.xxl,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});
