import type { Database, SqlJsStatic } from 'sql.js';
import type { SqlDriver, SqlValue } from '../../src/services/sql/SqlDriver';

export interface DatabaseFile {
  read(): Uint8Array | null;
  write(content: Uint8Array): void;
}

/** Real SQLite, compiled to WebAssembly. Without `file`, the data stays in memory. */
export class SqlJsDriver implements SqlDriver {
  /** A statement fails when this returns true. */
  shouldFail: (statement: string) => boolean = () => false;

  private database: Database | undefined;

  constructor(
    private readonly sqlJs: Promise<SqlJsStatic>,
    private readonly file?: DatabaseFile,
  ) {}

  async open(): Promise<void> {
    const sqlJs = await this.sqlJs;
    this.database ??= new sqlJs.Database(this.file?.read());
  }

  async execute(
    statement: string,
    parameters: SqlValue[] = [],
  ): Promise<SqlValue[][]> {
    if (!this.database) {
      throw new Error('execute was called before open');
    }
    if (this.shouldFail(statement)) {
      throw new Error('Simulated disk I/O error');
    }
    const [result] = this.database.exec(statement, parameters);
    if (this.file && /^(commit|vacuum)$/i.test(statement)) {
      this.saveFile(this.database, this.file);
    }
    return (result?.values ?? []) as SqlValue[][];
  }

  private saveFile(database: Database, file: DatabaseFile): void {
    // export() reopens the connection, which resets PRAGMA foreign_keys.
    const [{ values }] = database.exec('PRAGMA foreign_keys');
    file.write(database.export());
    database.exec(`PRAGMA foreign_keys = ${values[0][0]}`);
  }
}
