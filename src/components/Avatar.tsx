import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radii, sizes, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

/** The first letter of `name` on the accent's tint, or a silhouette when `name` is null. */
export function Avatar({ name }: { name: string | null }): ReactElement {
  const styles = useStyles();
  const { accent } = useTheme();
  const [initial] = name ?? '';

  return (
    <View aria-hidden style={styles.circle}>
      {initial ? (
        <Text variant="label" color={accent.onTint} allowFontScaling={false}>
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size="sm" color={accent.onTint} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ accent }) => ({
  circle: {
    width: sizes.swatch,
    height: sizes.swatch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: accent.tint,
  },
}));
