import { flattenNodes } from '@/domain/outline/items';
import { parseOutline } from '@/domain/outline/parseOutline';

export function parseItems(text, fileName = '') {
  return flattenNodes(parseOutline(text, fileName).nodes);
}

/** Returns the parsed titles, each after one dot per ancestor. */
export function parseTitles(text, fileName = '') {
  return parseItems(text, fileName).map(({ level, title }) => '.'.repeat(level) + title);
}
