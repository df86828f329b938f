import { LANGUAGES } from '@/domain/settings';

import { TRANSLATION_LOADERS } from './translationLoaders';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const COUNT_PLACEHOLDER = '{{count, number}}';

function flattenStrings(section, prefix = '') {
  return Object.entries(section).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenStrings(value, `${prefix}${name}.`),
  );
}

function loadStrings(language) {
  return new Map(flattenStrings(TRANSLATION_LOADERS[language]()));
}

const englishStrings = loadStrings('en');

function getExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...englishStrings.keys()].flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      : key,
  );
  return new Set(keys);
}

/** Returns whether the plural form of `key` stands for one number only, so that a word can replace the count. */
function isSingleNumberForm(language, key) {
  const pluralRules = new Intl.PluralRules(language);
  const counts = Array.from({ length: 200 }, (_, count) => count);
  return counts.filter((count) => key.endsWith(`_${pluralRules.select(count)}`)).length === 1;
}

function getPlaceholders(text, isCountOptional) {
  const placeholders = text.match(/{{.+?}}/g) ?? [];
  return placeholders.filter((placeholder) => !isCountOptional || placeholder !== COUNT_PLACEHOLDER).sort();
}

describe.each(LANGUAGES)('%s', (language) => {
  const strings = loadStrings(language);

  test('has every key in each of its plural forms', () => {
    const missingKeys = [...getExpectedKeys(language)].filter((key) => !strings.get(key));

    expect(missingKeys).toEqual([]);
  });

  test('has no key that English lacks', () => {
    const expectedKeys = getExpectedKeys(language);

    expect([...strings.keys()].filter((key) => !expectedKeys.has(key))).toEqual([]);
  });

  test('has the placeholders of the English text', () => {
    const mismatchedEntries = [...strings].filter(([key, text]) => {
      const englishText = englishStrings.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
      const isCountOptional = isSingleNumberForm(language, key);
      return (
        getPlaceholders(text, isCountOptional).join() !== getPlaceholders(englishText, isCountOptional).join()
      );
    });

    expect(mismatchedEntries).toEqual([]);
  });
});
