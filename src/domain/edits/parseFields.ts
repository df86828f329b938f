import { validateDeadline } from '@/domain/deadline';
import { sanitizeNotes, sanitizeTitle, validateNotes, validateTitle } from '@/domain/text';
import type { Task } from '@/domain/types';

function assertValid(fieldName: string, errorCode: string | null): void {
  if (errorCode) throw new RangeError(`Invalid ${fieldName}: ${errorCode}`);
}

export function parseTitle(title: string): string {
  assertValid('title', validateTitle(title));
  return sanitizeTitle(title);
}

export function parseNotes(notes: string | null): string | null {
  assertValid('notes', validateNotes(notes));
  return sanitizeNotes(notes);
}

export function parseDeadline(
  deadline: Task['deadline'],
  allDay: boolean,
): Pick<Task, 'deadline' | 'allDay'> {
  const fields = { deadline, allDay: allDay && deadline !== null };
  assertValid('deadline', validateDeadline(fields));
  return fields;
}
