import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PaletteKey } from '@/domain/types';
import { radii, sizes, useTheme } from '@/theme';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

interface ColorPickerProps<Value> {
  label: string;
  /** Null is the "no color" option. */
  options: readonly Value[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function ColorPicker<Value extends PaletteKey | null>({
  label,
  options,
  value,
  onChange,
}: ColorPickerProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { colors, palette } = useTheme();

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const paletteKey: PaletteKey | null = option;
        const isSelected = option === value;
        const color = paletteKey ? palette[paletteKey].main : colors.controlBorder;
        return (
          <PressableScale
            key={paletteKey ?? 'none'}
            role="radio"
            aria-label={t(`color.${paletteKey ?? 'none'}`)}
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={[styles.ring, isSelected && { borderColor: color }]}
          >
            <View style={[styles.swatch, { borderColor: color }, paletteKey && { backgroundColor: color }]}>
              {isSelected && (
                <Icon name="checkmark-sharp" color={paletteKey ? colors.onColor : colors.text} />
              )}
              {!isSelected && !paletteKey && <View style={[styles.slash, { backgroundColor: color }]} />}
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const circle = { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round } as const;

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  ring: {
    ...circle,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderWidth: sizes.borderStrong,
    borderColor: 'transparent',
  },
  swatch: { ...circle, width: sizes.swatch, height: sizes.swatch, borderWidth: sizes.border },
  slash: { width: sizes.border, height: '100%', transform: [{ rotate: '45deg' }] },
});
