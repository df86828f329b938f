export type SqlValue = string | number | null;

/** One SQLite connection. All writes go through the `Writer`, so that transactions never interleave. */
export interface Database {
  /** Runs one or more statements without parameters. */
  execute(sql: string): Promise<void>;
  run(sql: string, parameters: SqlValue[]): Promise<void>;
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export type KeyValuePair = [key: string, value: string];

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [key: string, value: string | null])[]>;
  multiSet(pairs: KeyValuePair[]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}
