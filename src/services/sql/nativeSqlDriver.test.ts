import { buildTask } from '../../../test/builders';
import { createTestSqlDriver } from '../../../test/createTestSqlDriver';
import { installNativeModules } from '../../../test/native/installNativeModules';
import { openDatabase } from '../../db/database';
import {
  insertTask,
  listOpenTasks,
} from '../../db/repositories/taskRepository';

/** Answers as the patched SQLitePlugin.java and SQLite.m do. */
function createNativeSqlite(engine) {
  async function executeStatement({ sql, params }) {
    try {
      const rows = await engine.execute(sql, params);
      return {
        type: 'success',
        result: { rows: rows.map(row => ({ ...row })) },
      };
    } catch ({ message }) {
      return { type: 'error', result: { message } };
    }
  }

  return {
    open: jest.fn((_options, onSuccess) => engine.open().then(onSuccess)),
    backgroundExecuteSqlBatch: jest.fn(({ executes }, onSuccess) =>
      Promise.all(executes.map(executeStatement)).then(onSuccess),
    ),
  };
}

function createDriver() {
  const engine = createTestSqlDriver();
  const nativeSqlite = createNativeSqlite(engine);
  installNativeModules('android', { SQLite: nativeSqlite });
  const driver = require('./nativeSqlDriver').createNativeSqlDriver();
  return { driver, engine, nativeSqlite };
}

test('migrates, writes and reads the app database', async () => {
  const database = await openDatabase(createDriver().driver);
  const task = buildTask();

  await database.write(db => insertTask(db, task));

  expect(await database.read(listOpenTasks)).toEqual([task]);
});

test('converts a plain error object to an Error', async () => {
  const { driver } = createDriver();
  await driver.open();

  const error = await driver
    .execute('SELECT * FROM missing')
    .catch(reason => reason);

  expect(error).toBeInstanceOf(Error);
  expect(error.message).toContain('no such table');
});

test('opens after a failed open', async () => {
  const { driver, nativeSqlite } = createDriver();
  nativeSqlite.open.mockImplementationOnce((_options, _onSuccess, onError) =>
    onError('Unable to open DB'),
  );
  await expect(driver.open()).rejects.toThrow('Could not open database');

  await driver.open();

  expect(await driver.execute('SELECT 2')).toEqual([[2]]);
});

test('a second open reuses the connection', async () => {
  const { driver, nativeSqlite } = createDriver();

  await driver.open();
  await driver.open();

  expect(nativeSqlite.open).toHaveBeenCalledTimes(1);
});

test('a failed batch rejects and does not block later statements', async () => {
  const { driver, nativeSqlite } = createDriver();
  await driver.open();
  nativeSqlite.backgroundExecuteSqlBatch.mockImplementationOnce(
    (_options, _onSuccess, onError) => onError('database not open'),
  );

  await expect(driver.execute('SELECT 2')).rejects.toThrow('database not open');

  expect(await driver.execute('SELECT 2')).toEqual([[2]]);
});

test('rejects when the leading "SELECT 1" of the library fails', async () => {
  const { driver, engine } = createDriver();
  await driver.open();
  engine.shouldFail = statement => statement === 'SELECT 1';

  await expect(driver.execute('SELECT 2')).rejects.toThrow('disk I/O error');
});

test('a failed COMMIT reports its own error after SQLite rolled back', async () => {
  const { driver, engine } = createDriver();
  const database = await openDatabase(driver);
  engine.shouldFail = statement => statement === 'commit';

  const result = database.write(() => engine.execute('ROLLBACK'));

  await expect(result).rejects.toThrow(/commit/);
});

test('ROLLBACK rejects when an open transaction cannot be rolled back', async () => {
  const { driver, engine } = createDriver();
  await driver.open();
  await driver.execute('BEGIN');
  engine.shouldFail = statement => statement === 'ROLLBACK';

  await expect(driver.execute('ROLLBACK')).rejects.toThrow('disk I/O error');
});
