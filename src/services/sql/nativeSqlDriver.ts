import SQLite, {
  type ResultSet,
  type SQLError,
  type SQLiteDatabase,
} from 'react-native-sqlite-storage';
import type { SqlDriver, SqlValue } from './SqlDriver';

// Android's backup rules name this file, and OsBackupModule.mm its iOS directory.
const DATABASE_NAME = 'hitotsu.db';

// The messages of SQLite and of Android's SQLiteSession.
const NO_TRANSACTION_PATTERN =
  /no transaction is active|no current transaction/;

// The library's promise API resolves even when the open fails, so both calls use callbacks.
function openConnection(): Promise<SQLiteDatabase> {
  return new Promise((resolve, reject) => {
    SQLite.openDatabase(
      { name: DATABASE_NAME, location: 'default' },
      resolve,
      reject,
    );
  });
}

// There is no timeout: a BEGIN or COMMIT that timed out would still take effect.
function executeStatement(
  connection: SQLiteDatabase,
  statement: string,
  parameters: SqlValue[],
): Promise<ResultSet> {
  return new Promise((resolve, reject) => {
    // The published types give these callbacks a leading transaction parameter, which they lack.
    connection.executeSql(
      statement,
      parameters,
      (result: unknown) => resolve(result as ResultSet),
      (error: unknown) => reject(new Error((error as SQLError).message)),
    );
  });
}

// The patched library keys each value by its column index, and integer keys enumerate in order.
function readRows({ rows }: ResultSet): SqlValue[][] {
  return rows.raw().map(row => Object.values(row));
}

/**
 * SQLite rolls back by itself after errors such as a full disk. The caller's
 * ROLLBACK then fails too, and its error would replace the original one.
 */
function isRedundantRollback(statement: string, error: unknown): boolean {
  return (
    statement.toUpperCase() === 'ROLLBACK' &&
    NO_TRANSACTION_PATTERN.test(String(error))
  );
}

export function createNativeSqlDriver(): SqlDriver {
  let connection: SQLiteDatabase | undefined;

  return {
    async open() {
      connection = await openConnection();
      // Some Android versions use journal_mode PERSIST, which keeps deleted rows in the journal file.
      await executeStatement(connection, 'PRAGMA journal_size_limit = 0', []);
    },

    async execute(statement, parameters = []) {
      if (!connection) {
        throw new Error('execute was called before open');
      }
      try {
        return readRows(
          await executeStatement(connection, statement, parameters),
        );
      } catch (error) {
        if (isRedundantRollback(statement, error)) {
          return [];
        }
        throw error;
      }
    },
  };
}
