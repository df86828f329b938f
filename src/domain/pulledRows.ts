import { applyChanges, type Change, type Rows, type RowSource } from './changes';

function indexById<Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

function isUnchanged<Row extends object>(stored: Row | undefined, row: Row): boolean {
  return (
    stored !== undefined &&
    (Object.keys(stored) as (keyof Row)[]).every((field) => stored[field] === row[field])
  );
}

/** Leaves out the rows that `source` already has, so they are neither rendered nor written again. */
export function omitUnchangedRows(source: RowSource, { lists, tasks }: Rows): Rows {
  return {
    lists: lists.filter((list) => !isUnchanged(source.getList(list.id), list)),
    tasks: tasks.filter((task) => !isUnchanged(source.getTask(task.id), task)),
  };
}

/** Applies `unsentChanges` on top of `pulledRows`, and returns the results that differ from `source`. */
export function mergePulledRows(source: RowSource, pulledRows: Rows, unsentChanges: readonly Change[]): Rows {
  const lists = indexById(pulledRows.lists);
  const tasks = indexById(pulledRows.tasks);
  const changedRows = applyChanges(
    { getList: (id) => lists.get(id), getTask: (id) => tasks.get(id) },
    unsentChanges,
  );
  for (const list of changedRows.lists) lists.set(list.id, list);
  for (const task of changedRows.tasks) tasks.set(task.id, task);
  return omitUnchangedRows(source, { lists: [...lists.values()], tasks: [...tasks.values()] });
}
