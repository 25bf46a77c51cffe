import bundledMigrations from '../../drizzle/migrations';
import type { SqlDriver } from '../services/sql/SqlDriver';

const STATEMENT_SEPARATOR = '--> statement-breakpoint';

/** The SQL of each migration, oldest first. */
export const MIGRATIONS: string[] = Object.values(bundledMigrations.migrations);

async function applyMigration(
  driver: SqlDriver,
  migrationSql: string,
  index: number,
): Promise<void> {
  await driver.execute('BEGIN');
  try {
    for (const statement of migrationSql.split(STATEMENT_SEPARATOR)) {
      await driver.execute(statement.trim());
    }
    await driver.execute(`PRAGMA user_version = ${index + 1}`);
    await driver.execute('COMMIT');
  } catch (error) {
    await driver.execute('ROLLBACK');
    throw new Error(
      `Migration ${String(index).padStart(4, '0')} failed: ${error}`,
    );
  }
}

/** `PRAGMA user_version` holds the number of applied migrations. */
export async function applyMigrations(
  driver: SqlDriver,
  migrations: string[],
): Promise<void> {
  const [[userVersion]] = await driver.execute('PRAGMA user_version');
  const appliedCount = Number(userVersion);
  if (appliedCount > migrations.length) {
    throw new Error(
      `Database user_version ${appliedCount} is newer than the supported ${migrations.length}`,
    );
  }
  for (let index = appliedCount; index < migrations.length; index++) {
    await applyMigration(driver, migrations[index], index);
  }
}
