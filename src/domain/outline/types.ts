import type { TaskDraft } from '@/domain/edits';

interface OutlineFields extends Omit<TaskDraft, 'children'> {
  done: boolean;
  /** True for what an export writes for a list: a first-level heading, or an OPML element marked as a list. */
  isList?: boolean;
}

export interface OutlineNode extends OutlineFields {
  children: OutlineNode[];
}

/** A node in a flat sequence. Its parent is the nearest earlier item with a lower `level`. */
export interface OutlineItem extends OutlineFields {
  level: number;
}

export type OutlineWarningCode =
  | 'title_too_long'
  | 'title_missing'
  | 'notes_too_long'
  | 'date_unreadable'
  | 'details_in_notes'
  | 'row_skipped'
  | 'front_matter_skipped';

export interface OutlineWarning {
  code: OutlineWarningCode;
  count: number;
}

export interface Outline {
  nodes: OutlineNode[];
  warnings: OutlineWarning[];
}
