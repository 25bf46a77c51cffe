import { Mutex } from 'async-mutex';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlDriver } from '../services/sql/SqlDriver';
import { applyMigrations, MIGRATIONS } from './migrate';

/** The first parameter of every repository function. */
export type QueryBuilder = Pick<
  SqliteRemoteDatabase,
  'select' | 'selectDistinct' | 'insert' | 'update' | 'delete'
>;

type Operation<Result> = (db: QueryBuilder) => Promise<Result>;

/** Calls are serialized, so a nested call deadlocks. */
export interface Database {
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in one transaction. */
  write<Result>(operation: Operation<Result>): Promise<Result>;
  /** Removes the content of deleted rows from the database files. */
  compact(): Promise<void>;
}

/** Drizzle puts the bound parameters, which hold task text, in its error message. */
function throwWithoutParameters(error: unknown): never {
  throw error instanceof DrizzleQueryError
    ? new Error(`Query "${error.query}" failed: ${error.cause}`)
    : error;
}

async function enableForeignKeys(driver: SqlDriver): Promise<void> {
  await driver.execute('PRAGMA foreign_keys = ON');
  const [[value]] = await driver.execute('PRAGMA foreign_keys');
  if (value !== 1) {
    throw new Error(`PRAGMA foreign_keys is ${value}, expected 1`);
  }
}

export async function openDatabase(driver: SqlDriver): Promise<Database> {
  await driver.open();
  // Foreign keys stay off during migrations: rebuilding a table would cascade deletes.
  await driver.execute('PRAGMA foreign_keys = OFF');
  await applyMigrations(driver, MIGRATIONS);
  await enableForeignKeys(driver);

  const db = drizzle(async (statement, parameters, method) => {
    const rows = await driver.execute(statement, parameters);
    return { rows: method === 'get' ? rows[0] : rows };
  });
  // There is one connection, so an unguarded statement would join an open transaction.
  const mutex = new Mutex();

  return {
    read: operation =>
      mutex.runExclusive(() => operation(db)).catch(throwWithoutParameters),
    write: operation =>
      mutex
        .runExclusive(() => db.transaction(operation))
        .catch(throwWithoutParameters),
    compact: () =>
      mutex.runExclusive(async () => {
        await driver.execute('VACUUM');
        await driver.execute('PRAGMA wal_checkpoint(TRUNCATE)');
      }),
  };
}
