import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColorPicker } from '@/components/ColorPicker';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { THEME_SETTINGS } from '@/domain/settings';
import { PALETTE_KEYS, type PaletteKey } from '@/domain/types';
import { useDynamicColors } from '@/hooks/useAccentScheme';
import { useSettingsStore } from '@/hooks/useSettingsStore';
import { spacing } from '@/theme';

export function ThemeControls(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettingsStore((state) => state.settings);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const hasDynamicColors = useDynamicColors() !== null;
  const usesDynamicColors = hasDynamicColors && settings.dynamicColor;

  function selectAccent(accent: PaletteKey): void {
    // `dynamicColor` syncs, so a device without dynamic colors must not turn it off for the others.
    updateSettings(usesDynamicColors ? { accent, dynamicColor: false } : { accent });
  }

  return (
    <>
      <View style={styles.pickers}>
        <SegmentedControl
          label={t('settings.theme')}
          segments={THEME_SETTINGS.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={settings.theme}
          onChange={(theme) => updateSettings({ theme })}
        />
        <ColorPicker
          label={t('settings.accent')}
          options={PALETTE_KEYS}
          value={usesDynamicColors ? undefined : settings.accent}
          onChange={selectAccent}
        />
      </View>
      <SwitchRow
        icon="color-palette-outline"
        label={t('settings.dynamicColors')}
        detail={t(hasDynamicColors ? 'settings.dynamicColorsHint' : 'settings.dynamicColorsUnavailable')}
        isOn={usesDynamicColors}
        isDisabled={!hasDynamicColors}
        onChange={(dynamicColor) => updateSettings({ dynamicColor })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pickers: { gap: spacing.md, padding: spacing.md, paddingBottom: spacing.xs },
});
