import type { TextVariant } from '@/theme/typography';

const MAX_LARGE_HEADLINE_LENGTH = 20;

export function getHeadlineVariant(headline: string): TextVariant {
  return headline.length <= MAX_LARGE_HEADLINE_LENGTH ? 'title' : 'titleMedium';
}
