import { createTestSqlDriver } from '../../test/createTestSqlDriver';
import { applyMigrations } from './migrate';

const CREATE_NOTES =
  "CREATE TABLE notes (body text);--> statement-breakpoint INSERT INTO notes VALUES ('kept');";

async function openMigratedDriver() {
  const driver = createTestSqlDriver();
  await driver.open();
  await applyMigrations(driver, [CREATE_NOTES]);
  return driver;
}

test('applies each migration once', async () => {
  const driver = await openMigratedDriver();

  await applyMigrations(driver, [CREATE_NOTES]);

  expect(await driver.execute('SELECT body FROM notes')).toEqual([['kept']]);
});

test('rolls back a migration that fails', async () => {
  const driver = await openMigratedDriver();
  const invalidMigration =
    'DELETE FROM notes;--> statement-breakpoint INVALID SQL';

  await expect(
    applyMigrations(driver, [CREATE_NOTES, invalidMigration]),
  ).rejects.toThrow('Migration 0001 failed');

  expect(await driver.execute('SELECT body FROM notes')).toEqual([['kept']]);
});

test('rejects a database from a newer release', async () => {
  const driver = await openMigratedDriver();

  await expect(applyMigrations(driver, [])).rejects.toThrow(
    'user_version 1 is newer',
  );
});
