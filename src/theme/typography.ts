import { StyleSheet } from 'react-native';

export const DISPLAY_FONT_FAMILY = 'BricolageGrotesque_800ExtraBold';

export const textVariants = StyleSheet.create({
  title: { fontSize: 36 },
  titleMedium: { fontSize: 28 },
  titleSmall: { fontSize: 24 },
  heading: { fontSize: 21 },
  body: { fontSize: 17 },
  bodyStrong: { fontSize: 17, fontWeight: '600' },
  label: { fontSize: 15, fontWeight: '600' },
  detail: { fontSize: 14 },
  detailStrong: { fontSize: 14, fontWeight: '600' },
  chip: { fontSize: 13, fontWeight: '600' },
  caption: { fontSize: 12 },
  captionSmall: { fontSize: 11, fontWeight: '500' },
});

export type TextVariant = keyof typeof textVariants;

const DISPLAY_VARIANTS: readonly TextVariant[] = ['title', 'titleMedium', 'titleSmall', 'heading'];

// A letter outside the Latin blocks, which are all that the display font covers.
const NON_LATIN_LETTER = /(?![A-\u024F\u1E00-\u1EFF])\p{L}/u;

const displayFonts = StyleSheet.create({
  latin: { fontFamily: DISPLAY_FONT_FAMILY, letterSpacing: -0.5 },
  system: { fontWeight: '700' },
});

type DisplayFont = (typeof displayFonts)[keyof typeof displayFonts];

/** Returns the font for `text` in a title or heading variant, and null for the other variants. */
export function getDisplayFont(variant: TextVariant, text: string): DisplayFont | null {
  if (!DISPLAY_VARIANTS.includes(variant)) return null;
  return NON_LATIN_LETTER.test(text) ? displayFonts.system : displayFonts.latin;
}

// Kana, Han and Hangul characters are about twice as wide as Latin letters.
const WIDE_CHARACTER = /[\u3000-\u9FFF\uAC00-\uD7A3]/g;

/** Returns the title variant for `text`: a longer title gets a smaller size. */
export function getTitleVariant(text: string): TextVariant {
  const columnCount = text.length + (text.match(WIDE_CHARACTER)?.length ?? 0);
  if (columnCount <= 14) return 'title';
  return columnCount <= 36 ? 'titleMedium' : 'titleSmall';
}
