import { getToneColors } from '@/components/tone';
import { PALETTE_KEYS } from '@/domain/types';
import { SAMPLE_DYNAMIC_COLORS } from '@test/dynamicColors';

import { createTheme, getPaletteScheme } from './createTheme';
import { getDynamicScheme } from './dynamicScheme';

const ACCENT_SCHEMES = [
  ...PALETTE_KEYS.map((key) => [key, getPaletteScheme(key)]),
  ...Object.entries(SAMPLE_DYNAMIC_COLORS).map(([name, colors]) => [
    `dynamic ${name}`,
    getDynamicScheme(colors),
  ]),
];

/** Returns the WCAG 2 relative luminance of `hexColor`. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colorPair) {
  const luminances = colorPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineColors(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));
}

const findPairsBelow = (minimumRatio, pairs) => pairs.filter((pair) => getContrastRatio(pair) < minimumRatio);

test('measures #767676 on white as 4.54:1', () => {
  expect(getContrastRatio(['#767676', '#FFFFFF'])).toBeCloseTo(4.54);
});

describe.each(['light', 'dark', 'black'])('the %s theme', (themeName) => {
  describe.each(ACCENT_SCHEMES)('with the %s accent', (_, accentScheme) => {
    const theme = createTheme(themeName, accentScheme, false);
    const { colors, accent } = theme;
    const surfaces = [colors.background, colors.card, colors.controlBackground];

    test('text has a contrast of 4.5:1', () => {
      const tones = ['neutral', 'card', 'accent', 'warning', 'danger'].map((tone) =>
        getToneColors(theme, tone),
      );
      const pairs = [
        ...combineColors([colors.text, colors.textSecondary, colors.danger, colors.warning], surfaces),
        ...combineColors([accent.main], [colors.background, colors.card]),
        ...combineColors([colors.text, colors.textSecondary], [accent.tint]),
        ...combineColors([colors.onColor], [accent.main, colors.danger]),
        ...combineColors([colors.onInverse, theme.inverseAccent], [colors.inverse]),
        ...tones.map(({ content, background }) => [content, background]),
      ];

      expect(findPairsBelow(4.5, pairs)).toEqual([]);
    });

    test('control outlines have a contrast of 3:1', () => {
      const pairs = combineColors(
        [colors.controlBorder, accent.main, colors.danger],
        [...surfaces, accent.tint],
      );

      expect(findPairsBelow(3, pairs)).toEqual([]);
    });
  });
});
