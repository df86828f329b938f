import Papa from 'papaparse';

import type { Priority } from '@/domain/types';

import type { OutlineBuilder } from './outlineBuilder';
import { getLineNumber, OutlineError } from './OutlineError';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_COUNT = 20;
const SECTION_LEVEL = 0;

// In Todoist's CSV files, priority 1 is the highest.
const PRIORITY_BY_NUMBER: Record<number, Priority> = { 1: 'high', 2: 'medium', 3: 'low', 4: 'none' };

const MAPPED_COLUMNS = ['TYPE', 'CONTENT', 'DESCRIPTION', 'DATE', 'DEADLINE'];
const METADATA_COLUMNS = ['IS_COLLAPSED', 'AUTHOR', 'DATE_LANG', 'DEADLINE_LANG', 'TIMEZONE'];

/** The non-empty cells of a row, by column name. */
type Row = Map<string, string>;

interface CsvHeader {
  lineIndex: number;
  delimiter: string;
}

function normalizeColumnName(name: string): string {
  return name.replaceAll('"', '').trim().toUpperCase().replace(/[ -]/g, '_');
}

/** Finds the row that names the TYPE and CONTENT columns. A spreadsheet may have title rows above it. */
function findHeader(text: string): CsvHeader {
  for (const [lineIndex, line] of text.split('\n', MAX_HEADER_LINE_COUNT).entries()) {
    if (!/content/i.test(line)) continue;
    for (const delimiter of DELIMITERS) {
      const names = line.split(delimiter).map(normalizeColumnName);
      if (names.includes('TYPE') && names.includes('CONTENT')) return { lineIndex, delimiter };
    }
  }
  throw new OutlineError('csv_header_missing');
}

function createRow(columnNames: string[], cells: string[]): Row {
  const row: Row = new Map();
  cells.forEach((cell, index) => {
    const name = columnNames[index];
    if (cell.trim() !== '') row.set(name && !row.has(name) ? name : `#${index + 1}`, cell.trim());
  });
  return row;
}

function parseInteger(text: string): number {
  return Number.parseInt(text.normalize('NFKC'), 10);
}

function addItemRow(builder: OutlineBuilder, row: Row, isSection: boolean): void {
  const indent = parseInteger(row.get('INDENT') ?? '1');
  const priority = PRIORITY_BY_NUMBER[parseInteger(row.get('PRIORITY') ?? '4')];
  const hasValidIndent = indent > SECTION_LEVEL;
  const taskFields = { level: hasValidIndent ? indent : 1, priority };
  builder.addItem({
    title: row.get('CONTENT') ?? '',
    notes: row.get('DESCRIPTION'),
    done: false,
    ...(isSection ? { level: SECTION_LEVEL } : taskFields),
  });

  for (const name of ['DEADLINE', 'DATE']) {
    const dateText = row.get(name);
    if (dateText) builder.addDate(dateText, `${name}: ${dateText}`);
  }

  const usedColumns = [
    ...MAPPED_COLUMNS,
    ...METADATA_COLUMNS,
    hasValidIndent && 'INDENT',
    priority && 'PRIORITY',
  ];
  const otherCells = [...row].filter(([name]) => !usedColumns.includes(name));
  for (const [name, value] of otherCells) builder.appendNote(`${name}: ${value}`);
  if (otherCells.length > 0) builder.addWarning('details_in_notes');
}

function addRow(builder: OutlineBuilder, row: Row): void {
  const type = row.get('TYPE')?.toLowerCase();
  const isRepeatedHeader = type === 'type';
  if (type === 'meta' || isRepeatedHeader) return;

  if (type === 'note') builder.appendNote(row.get('CONTENT') ?? '');
  else if (type === 'task' || type === 'section' || row.has('CONTENT'))
    addItemRow(builder, row, type === 'section');
  else builder.addWarning('row_skipped');
}

export function readTodoistCsv(text: string, builder: OutlineBuilder): void {
  const { lineIndex, delimiter } = findHeader(text);
  const table = text.split('\n').slice(lineIndex).join('\n');
  const { data, errors } = Papa.parse<string[]>(table, {
    delimiter,
    newline: '\n',
    skipEmptyLines: 'greedy',
  });
  const [error] = errors;
  if (error) throw new OutlineError('csv_quote_invalid', lineIndex + getLineNumber(table, error.index ?? 0));

  const [headerCells = [], ...rows] = data;
  const columnNames = headerCells.map(normalizeColumnName);
  for (const cells of rows) addRow(builder, createRow(columnNames, cells));
}
