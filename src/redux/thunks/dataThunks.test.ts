import initSqlJs from 'sql.js';
import { SqlJsDriver } from '../../../dev/standIns/SqlJsDriver';
import { buildProposal, buildTask, CLOUD_USER } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { dumpDatabase } from '../../../test/databaseHelpers';
import { seedEveryTable } from '../../../test/seedEveryTable';
import { DEFAULT_SETTINGS } from '../../domain/settings/settings';
import { selectSettings } from '../selectors';
import { sortInCloud } from './cloudThunks';
import { deleteAllData } from './dataThunks';
import { duplicateTask } from './historyThunks';

test('deleteAllData empties every table except the default task types', async () => {
  const { store, sqlDriver } = await createTestStore({ seed: seedEveryTable });

  await store.dispatch(deleteAllData());

  const nonEmptyTables = Object.entries(await dumpDatabase(sqlDriver)).filter(
    ([, rows]) => rows.length > 0,
  );
  expect(nonEmptyTables.map(([name, rows]) => [name, rows.length])).toEqual([
    ['task_types', 5],
  ]);
});

test('deleteAllData leaves no title in the database file', async () => {
  let fileContent;
  const sqlDriver = new SqlJsDriver(Promise.resolve(await initSqlJs()), {
    read: () => null,
    write: bytes => {
      fileContent = Buffer.from(bytes);
    },
  });
  const { store } = await createTestStore({
    isPlus: true,
    overrides: { sqlDriver },
  });
  await store.dispatch(duplicateTask(buildTask({ title: 'marker' })));
  expect(fileContent.includes('marker')).toBe(true);

  await store.dispatch(deleteAllData());

  expect(fileContent.includes('marker')).toBe(false);
});

test('deleteAllData keeps only the backup choice and the subscription of the settings', async () => {
  const { store } = await createTestStore({
    isPlus: true,
    settings: { backupOn: false, cloudConsent: true, appearance: 'dark' },
  });

  await store.dispatch(deleteAllData());

  expect(selectSettings(store.getState())).toEqual({
    ...DEFAULT_SETTINGS,
    backupOn: false,
    plusActive: true,
    plusExpiresAt: expect.any(Number),
  });
});

test.each(['installation', 'cloudUsage'])(
  'deleteAllData keeps the stored %s',
  async key => {
    const { store, keyValueStorage } = await createTestStore(CLOUD_USER);
    await Promise.all([
      store.dispatch(sortInCloud([buildProposal()])),
      jest.advanceTimersByTimeAsync(1),
    ]);

    await store.dispatch(deleteAllData());

    expect(await keyValueStorage.getItem(key)).not.toBeNull();
  },
);
