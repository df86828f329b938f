import { t } from 'i18next';

/** Joins the phrases of a screen reader label, leaving out the absent ones. */
export function joinPhrases(phrases: (string | false | null | undefined)[]): string {
  return phrases.filter(Boolean).join(t('common.phraseSeparator'));
}
