import { formatLocalDeadline } from './deadlineText';
import { escapeMarkup, escapeXml } from './markup';
import type { OutlineItem } from './types';

// Indentation means nothing in XML. Without a cap it would make the size quadratic in the depth.
const MAX_INDENTED_LEVEL = 8;

function indentLine(line: string, level: number): string {
  return '\t'.repeat(Math.min(level, MAX_INDENTED_LEVEL)) + line;
}

function formatAttributes(item: OutlineItem): string {
  const { deadline, allDay } = item;
  const attributes = {
    text: escapeMarkup(item.title),
    _list: item.isList && 'true',
    _note: item.notes && escapeMarkup(item.notes),
    _complete: item.done && 'true',
    _completedAt: item.completedAt,
    _deadline: deadline && allDay ? formatLocalDeadline({ deadline, allDay }) : deadline,
    _reminder: item.reminderOffsetMin?.toString(),
    _priority: item.priority !== 'none' && item.priority,
    _color: item.color,
  };
  return Object.entries(attributes)
    .flatMap(([name, value]) => (value ? `${name}="${escapeXml(value)}"` : []))
    .join(' ');
}

/** Formats `items`, whose levels are their depths, as an OPML 2.0 document. */
export function formatOpml(items: readonly OutlineItem[], title: string): string {
  const lines = [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<opml version="2.0">',
    `<head><title>${escapeXml(escapeMarkup(title))}</title></head>`,
    '<body>',
  ];
  items.forEach((item, index) => {
    const nextLevel = items[index + 1]?.level ?? 0;
    const tagEnd = nextLevel > item.level ? '>' : '/>';
    lines.push(indentLine(`<outline ${formatAttributes(item)}${tagEnd}`, item.level));
    for (let level = item.level - 1; level >= nextLevel; level--) lines.push(indentLine('</outline>', level));
  });
  lines.push('</body>', '</opml>', '');
  return lines.join('\n');
}
