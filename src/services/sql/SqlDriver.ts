export type SqlValue = string | number | null;

export interface SqlDriver {
  /** May be called again, after a success or a failure. */
  open(): Promise<void>;
  /** Runs one statement. Each row holds its values in column order. */
  execute(statement: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
}
