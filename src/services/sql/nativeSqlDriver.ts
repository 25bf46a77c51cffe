import SQLite, {
  type ResultSet,
  type SQLiteDatabase,
} from 'react-native-sqlite-storage';
import { applyTimeout } from '../applyTimeout';
import type { SqlDriver, SqlValue } from './SqlDriver';

const DATABASE_NAME = 'hitotsu.db';

// The library never calls back after a batch-level error.
const TIMEOUT_MS = 30_000;

// The patched library keys each value by its column index.
function readRows({ rows }: ResultSet): SqlValue[][] {
  return Array.from({ length: rows.length }, (_, index) =>
    Object.values(rows.item(index)),
  );
}

export function createNativeSqlDriver(): SqlDriver {
  let database: SQLiteDatabase;

  return {
    open: () =>
      applyTimeout(
        new Promise<void>((resolve, reject) => {
          database = SQLite.openDatabase(
            { name: DATABASE_NAME, location: 'default' },
            () => resolve(),
            reject,
          );
        }),
        TIMEOUT_MS,
      ),
    execute: (statement, parameters = []) =>
      applyTimeout(
        new Promise((resolve, reject) => {
          // The published types give these callbacks a leading transaction parameter, which they lack.
          database.executeSql(
            statement,
            parameters,
            (result: unknown) => resolve(readRows(result as ResultSet)),
            (error: unknown) =>
              reject(new Error((error as { message: string }).message)),
          );
        }),
        TIMEOUT_MS,
      ),
  };
}
