const NON_ASCII_CHARACTER = /[^\0-\x7F]/;
// The Russian й is a letter of its own, although it decomposes into и and an accent.
const DECOMPOSED_SHORT_I = /и\u0306/g;
// Accents; Arabic tatweel, vowel marks and hamza; the Devanagari nukta; invisible formatting characters.
const IGNORED_CHARACTERS = /[\u0300-\u036F\u0640\u064B-\u065F\u0670\u093C\u00AD\u200B-\u200F\uFE0E\uFE0F]/g;

function mapCharacterRange(first: string, firstTarget: string, count: number): [string, string][] {
  return Array.from({ length: count }, (_, offset) => [
    String.fromCharCode(first.charCodeAt(0) + offset),
    String.fromCharCode(firstTarget.charCodeAt(0) + offset),
  ]);
}

/** Characters that speakers treat as equal, but that Unicode decomposition keeps apart. */
const EQUIVALENTS = new Map<string, string>([
  ...Object.entries({ ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ς: 'σ' }),
  ['\u0671', '\u0627'], // Alef wasla and alef
  ['\u0649', '\u064A'], // Alef maksura and yeh
  ['\u0629', '\u0647'], // Teh marbuta and heh
  ['\u0901', '\u0902'], // Candrabindu and anusvara
  ...Array.from('‘’‚‛‹›ʼ', (quote): [string, string] => [quote, "'"]),
  ...Array.from('“”„‟«»「」『』', (quote): [string, string] => [quote, '"']),
  ...Array.from('‐–—', (dash): [string, string] => [dash, '-']),
  ...mapCharacterRange('\u0660', '0', 10), // Arabic-Indic digits
  ...mapCharacterRange('\u0966', '0', 10), // Devanagari digits
  ...mapCharacterRange('ァ', 'ぁ', 86), // Katakana and hiragana
]);
const CHARACTERS_WITH_EQUIVALENT = new RegExp(`[${[...EQUIVALENTS.keys()].join('')}]`, 'g');

/** Removes the differences that search ignores: case, accents, ligatures, width and the style of quotes. */
export function normalizeSearchText(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DECOMPOSED_SHORT_I, 'й')
    .replace(IGNORED_CHARACTERS, '')
    .replace(CHARACTERS_WITH_EQUIVALENT, (character) => EQUIVALENTS.get(character) ?? character)
    .normalize('NFC');
}
