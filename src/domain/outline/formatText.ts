import { formatLocalDeadline } from './deadlineText';
import { DEADLINE_MARKER, escapeMarkdown, formatIndent, formatLevelComment } from './textSyntax';
import type { OutlineItem } from './types';

function formatItem({ title, notes, deadline, allDay = false, level }: OutlineItem, marker: string): string {
  const indent = formatIndent(level);
  const tag = deadline ? ` ${DEADLINE_MARKER} ${formatLocalDeadline({ deadline, allDay })}` : '';
  const noteLines = notes?.split(/\r\n?|\n/).map((line) => `${indent}  > ${line}`) ?? [];
  return [`${indent}${marker} ${title}${tag}${formatLevelComment(level)}`, ...noteLines].join('\n');
}

function formatMarkdownItem(item: OutlineItem): string {
  const title = escapeMarkdown(item.title);
  if (item.isList) return `\n# ${title}\n`;
  const notes = item.notes && escapeMarkdown(item.notes);
  return formatItem({ ...item, title, notes, level: item.level - 1 }, item.done ? '- [x]' : '- [ ]');
}

/** Formats lists as headings and their tasks as checklists. The items at level 0 must be lists. */
export function formatMarkdown(items: readonly OutlineItem[]): string {
  return `${items.map(formatMarkdownItem).join('\n').trim()}\n`;
}

/** Formats `items` for a person to read in a message, so nothing is escaped. */
export function formatPlainText(items: readonly OutlineItem[]): string {
  return items.map((item) => (item.isList ? item.title : formatItem(item, item.done ? '☑' : '☐'))).join('\n');
}
