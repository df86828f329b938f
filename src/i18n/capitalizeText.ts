/** Uppercases the first letter of `text`, for a heading that starts with a month or a weekday. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
