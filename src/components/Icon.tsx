import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { iconSizes, useTheme } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

const DIRECTIONAL_ICON_NAME = /-(back|forward|undo|redo)|^(enter|exit|log-in|log-out|list)/;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: string;
}

/** A decorative icon. One that points along the reading direction mirrors in right-to-left layouts. */
export function Icon({ name, size = 'md', color }: IconProps): ReactElement {
  const { colors, isRtl } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={iconSizes[size]}
      color={color ?? colors.text}
      style={isRtl && DIRECTIONAL_ICON_NAME.test(name) && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
