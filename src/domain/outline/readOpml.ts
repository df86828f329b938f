import { isValid } from 'date-fns/isValid';
import { Parser } from 'htmlparser2';

import { PALETTE_KEYS, PRIORITIES, type Timestamp } from '@/domain/types';

import { removeMarkup } from './markup';
import type { OutlineBuilder } from './outlineBuilder';
import { getLineNumber, OutlineError } from './OutlineError';

type Attributes = Record<string, string>;

// OPML standardizes none of these, so each outliner has its own names.
const DONE_ATTRIBUTES = ['_complete', 'complete', 'completed', 'checked', '_status'];
const NOTE_ATTRIBUTES = ['_note', 'note', 'description', 'url', 'htmlurl', 'xmlurl'];
const DATE_ATTRIBUTES = ['_deadline', 'due'];

const INVALID_NAME_CHARACTER = /[\s<"]/;
const DONE_VALUE = /^(?:true|yes|1|checked|\d{4}-.*)$/i;
const REMINDER_OFFSET = /^\d{1,6}$/;
const UTC_TIMESTAMP = /^[12]\d{3}-\d\d-\d\dT[\d:.]+Z$/;

function getValues(attributes: Attributes, names: string[]): string[] {
  return names.flatMap((name) => attributes[name] || []);
}

function parseTimestamp(text = ''): Timestamp | undefined {
  return UTC_TIMESTAMP.test(text) && isValid(new Date(text)) ? new Date(text).toISOString() : undefined;
}

function addElement(builder: OutlineBuilder, attributes: Attributes, level: number): void {
  builder.addItem({
    level,
    title: removeMarkup(attributes.text || attributes.title || ''),
    done: getValues(attributes, DONE_ATTRIBUTES).some((value) => DONE_VALUE.test(value)),
    completedAt: parseTimestamp(attributes._completedat),
    notes: getValues(attributes, NOTE_ATTRIBUTES).map(removeMarkup).join('\n'),
    reminderOffsetMin: REMINDER_OFFSET.test(attributes._reminder ?? '')
      ? Number(attributes._reminder)
      : undefined,
    priority: PRIORITIES.find((priority) => priority === attributes._priority),
    color: PALETTE_KEYS.find((color) => color === attributes._color),
    isList: attributes._list === 'true' || undefined,
  });
  for (const dateText of getValues(attributes, DATE_ATTRIBUTES)) builder.addDate(dateText, dateText);
}

/** Reads OPML. The XML parser repairs errors, so those that would lose or misplace an item are refused here. */
export function readOpml(text: string, builder: OutlineBuilder): void {
  let openElementCount = 0;

  function throwSyntaxError(): never {
    throw new OutlineError('invalid_opml', getLineNumber(text, parser.endIndex));
  }

  const parser: Parser = new Parser(
    {
      onattribute(name, _value, quote) {
        if (!quote || INVALID_NAME_CHARACTER.test(name)) throwSyntaxError();
      },
      onopentag(name, attributes) {
        if (INVALID_NAME_CHARACTER.test(name)) throwSyntaxError();
        if (name === 'outline') addElement(builder, attributes, openElementCount);
        openElementCount++;
      },
      onclosetag(_name, isImplied) {
        const isSelfClosing = text[parser.endIndex - 1] === '/';
        if (isImplied && !isSelfClosing) throwSyntaxError();
        openElementCount--;
      },
    },
    { xmlMode: true, lowerCaseTags: true, lowerCaseAttributeNames: true },
  );
  parser.write(text);
  if (openElementCount > 0) throwSyntaxError();
  parser.end();
}
