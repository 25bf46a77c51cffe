import { randomUUID } from 'node:crypto';
import { createStandIns } from '../dev/standIns/createStandIns';
import { openDatabase } from '../src/db/database';
import { createPreferences } from '../src/db/preferences';
import { insertCharm } from '../src/db/repositories/charmRepository';
import { insertRecurring } from '../src/db/repositories/recurringRepository';
import { insertTask } from '../src/db/repositories/taskRepository';
import { DEFAULT_ANSWERS } from '../src/domain/profile/profile';
import { DEFAULT_SETTINGS } from '../src/domain/settings/settings';
import { createHttpApiClient } from '../src/services/api/httpApiClient';
import { buildCharm, DEFAULT_NOW } from './builders';
import { createTestSqlDriver } from './createTestSqlDriver';

function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async key => {
      values.delete(key);
    },
  };
}

/**
 * Starts fake timers at `now` and returns stand-ins whose storage holds the given data.
 * Each done task gets a charm. `answers: null` leaves onboarding unfinished.
 * `seed` receives a QueryBuilder for any other rows.
 */
export async function createTestDependencies({
  now = DEFAULT_NOW,
  tasks = [],
  recurrings = [],
  settings = {},
  answers = {},
  isPlus = false,
  seed = async () => {},
  overrides = {},
} = {}) {
  const sqlDriver = createTestSqlDriver();
  const database = await openDatabase(sqlDriver);
  jest.useFakeTimers({
    now: Date.parse(now),
    doNotFake: ['nextTick', 'setImmediate'],
  });

  await database.write(async db => {
    for (const recurring of recurrings) {
      await insertRecurring(db, recurring);
    }
    for (const task of tasks) {
      await insertTask(db, task);
      if (task.status === 'done') {
        await insertCharm(db, buildCharm(task));
      }
    }
    await seed(db);
  });

  const standIns = createStandIns(createMemoryStorage());
  const preferences = createPreferences(standIns.keyValueStorage);
  const plusSettings = isPlus && {
    plusActive: true,
    plusExpiresAt: (await standIns.billing.grantPlus()).expiresAt,
  };
  await preferences.update('settings', () => ({
    ...DEFAULT_SETTINGS,
    ...plusSettings,
    ...settings,
  }));
  if (answers) {
    await preferences.update('profile', () => ({
      answers: { ...DEFAULT_ANSWERS, ...answers },
      updatedAt: Date.now(),
    }));
  }

  return {
    ...standIns,
    sqlDriver,
    apiClient: createHttpApiClient({ adapter: standIns.apiServer.adapter }),
    generateId: randomUUID,
    // The first candidate is always drawn.
    getRandomNumber: () => 0,
    logError: jest.fn(),
    ...overrides,
  };
}
