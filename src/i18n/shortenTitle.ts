const MAX_QUOTED_LENGTH = 40;

/** Shortens `title` for use inside a sentence, so that the rest of the sentence stays visible. */
export function shortenTitle(title: string): string {
  const codePoints = Array.from(title);
  if (codePoints.length <= MAX_QUOTED_LENGTH) return title;
  return `${codePoints.slice(0, MAX_QUOTED_LENGTH).join('').trimEnd()}…`;
}
