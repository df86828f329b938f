import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  isDisabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
  isRepeatable,
}: IconButtonProps): ReactElement {
  return (
    <PressableScale
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      style={styles.button}
    >
      <Icon name={icon} size="lg" color={color} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
