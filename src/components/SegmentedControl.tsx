import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii, sizes, spacing, useTheme } from '@/theme';

import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface Segment<Value> {
  value: Value;
  label: string;
  /** `selectedColor` is set while the segment is selected, since its background is then inverted. */
  renderIcon?: (selectedColor: string | undefined) => ReactNode;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const selectedColor = isSelected ? colors.onInverse : undefined;
        return (
          <PressableScale
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {segment.renderIcon?.(selectedColor)}
            <Text variant="detailStrong" color={selectedColor}>
              {segment.label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xxs,
    borderRadius: radii.control + spacing.xxs,
    backgroundColor: colors.controlBackground,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.inverse },
}));
