/** Assigns the color roles as Android does. `tones` maps a lightness from 0 to 100 to its color. */
function buildDynamicColors(tones) {
  return {
    light: { primary: tones[40], primaryContainer: tones[90], onPrimaryContainer: tones[10] },
    dark: { primary: tones[80], onPrimary: tones[20], onPrimaryContainer: tones[90] },
  };
}

/** Material 3 colors by the dominant color of the wallpaper. */
export const SAMPLE_DYNAMIC_COLORS = {
  purple: buildDynamicColors({ 10: '#22005D', 20: '#381E72', 40: '#6750A4', 80: '#CFBCFF', 90: '#E9DDFF' }),
  yellow: buildDynamicColors({ 10: '#1F1C00', 20: '#363100', 40: '#686000', 80: '#DAC900', 90: '#F9E500' }),
  red: buildDynamicColors({ 10: '#410000', 20: '#690100', 40: '#C00100', 80: '#FFB4A8', 90: '#FFDAD4' }),
  cyan: buildDynamicColors({ 10: '#002020', 20: '#003737', 40: '#006A6A', 80: '#00DDDD', 90: '#00FBFB' }),
  gray: buildDynamicColors({ 10: '#1B1B1B', 20: '#303030', 40: '#5E5E5E', 80: '#C6C6C6', 90: '#E2E2E2' }),
};
