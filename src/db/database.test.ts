import { buildTask } from '../../test/builders';
import { createTestSqlDriver } from '../../test/createTestSqlDriver';
import { openDatabase } from './database';
import { insertTask, listOpenTasks } from './repositories/taskRepository';

test('write rolls back every statement when one fails', async () => {
  const database = await openDatabase(createTestSqlDriver());
  const task = buildTask();

  const result = database.write(async db => {
    await insertTask(db, task);
    await insertTask(db, task);
  });

  await expect(result).rejects.toThrow('UNIQUE');
  expect(await database.read(listOpenTasks)).toEqual([]);
});

test('write serializes concurrent transactions', async () => {
  const database = await openDatabase(createTestSqlDriver());
  const tasks = [buildTask(), buildTask()];

  await Promise.all(
    tasks.map(task => database.write(db => insertTask(db, task))),
  );

  expect(await database.read(listOpenTasks)).toEqual(tasks);
});

test('a query error does not contain task text', async () => {
  const database = await openDatabase(createTestSqlDriver());
  const task = buildTask({ title: 'marker', typeId: 'unknown' });

  const error = await database
    .write(db => insertTask(db, task))
    .catch(reason => reason);

  expect(error.message).toContain('FOREIGN KEY');
  expect(error.message).not.toContain('marker');
});
