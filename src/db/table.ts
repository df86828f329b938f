import { splitIntoChunks } from '@/domain/arrays';

import type { Database, SqlValue } from './types';

const ROWS_PER_STATEMENT = 2000;

/** The type of each field of `Row`. A field's column has the same name in snake case. */
type FieldTypes<Row> = { [Field in keyof Row]: Row[Field] extends boolean ? 'boolean' : 'text' | 'integer' };

interface Table<Row> {
  readAll(database: Database): Promise<Row[]>;
  upsert(database: Database, rows: readonly Row[]): Promise<void>;
  deleteWhereIn(database: Database, field: keyof Row & string, values: readonly string[]): Promise<void>;
}

function getColumnName(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Runs `sql` for each chunk of `items`, with the chunk as a JSON array in its only parameter. */
export async function runWithJsonChunks(
  database: Database,
  sql: string,
  items: readonly unknown[],
): Promise<void> {
  for (const chunk of splitIntoChunks(items, ROWS_PER_STATEMENT))
    await database.run(sql, [JSON.stringify(chunk)]);
}

/**
 * Defines bulk access to a table. Rows cross the native boundary as one JSON string per chunk, which is much
 * faster than one value per column.
 */
export function defineTable<Row>(tableName: string, fieldTypes: FieldTypes<Row>): Table<Row> {
  const fields = Object.keys(fieldTypes) as (keyof Row & string)[];
  const columns = fields.map(getColumnName).join(', ');
  const booleanFlags = fields.map((field) => fieldTypes[field] === 'boolean');
  const selectPageSql = `
    SELECT json_group_array(json_array(${columns})) AS json, max(row_id) AS lastRowId
    FROM (SELECT rowid AS row_id, * FROM ${tableName} WHERE rowid > ? ORDER BY rowid LIMIT ${ROWS_PER_STATEMENT})`;
  // Without MATERIALIZED, SQLite serializes a row's JSON again for each column.
  const upsertSql = `
    WITH tuples AS MATERIALIZED (SELECT jsonb(value) AS tuple FROM json_each(?))
    INSERT OR REPLACE INTO ${tableName} (${columns})
    SELECT ${fields.map((_, index) => `tuple ->> ${index}`).join(', ')} FROM tuples`;

  function decodeRow(tuple: SqlValue[]): Row {
    // A copy of one template gives all rows the same compact object layout.
    const row: Record<string, unknown> = { ...fieldTypes };
    fields.forEach((field, index) => {
      row[field] = booleanFlags[index] ? tuple[index] === 1 : tuple[index];
    });
    return row as Row;
  }

  return {
    async readAll(database) {
      const rows: Row[] = [];
      for (let afterRowId = 0; ;) {
        const [page] = await database.query<{ json: string; lastRowId: number | null }>(selectPageSql, [
          afterRowId,
        ]);
        if (!page?.lastRowId) return rows;
        rows.push(...(JSON.parse(page.json) as SqlValue[][]).map(decodeRow));
        afterRowId = page.lastRowId;
      }
    },

    upsert(database, rows) {
      const tuples = rows.map((row) => fields.map((field) => row[field]));
      return runWithJsonChunks(database, upsertSql, tuples);
    },

    deleteWhereIn(database, field, values) {
      const sql = `DELETE FROM ${tableName} WHERE ${getColumnName(field)} IN (SELECT value FROM json_each(?))`;
      return runWithJsonChunks(database, sql, values);
    },
  };
}
