import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme';

import { usePressHandler } from './usePressHandler';

interface PressableRowProps extends Omit<PressableProps, 'style' | 'onPress'> {
  'aria-label': string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A full-width button that highlights while pressed. */
export function PressableRow({ onPress, style, ...props }: PressableRowProps): ReactElement {
  const styles = useStyles();
  const handlePress = usePressHandler(onPress);
  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  pressed: { backgroundColor: colors.controlBackground },
}));
