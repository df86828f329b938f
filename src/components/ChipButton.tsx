import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radii, sizes, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ChipButtonProps {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

/** A small, quiet button inside a full-size touch target. */
export function ChipButton({ label, icon, onPress }: ChipButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale aria-label={label} onPress={onPress} style={styles.touchTarget}>
      <View style={styles.chip}>
        {icon && <Icon name={icon} size="sm" />}
        <Text variant="detailStrong" style={styles.label}>
          {label}
        </Text>
      </View>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchTarget: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xxs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.controlBackground,
  },
  label: { flexShrink: 1 },
}));
