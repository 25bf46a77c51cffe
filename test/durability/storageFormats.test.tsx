import { readFileSync } from 'node:fs';
import { MIGRATIONS } from '../../src/db/migrate';
import { loadAppStore } from '../../src/redux/loadAppStore';
import { selectSettings } from '../../src/redux/selectors';
import { expectText } from '../assertions';
import { createTestDependencies } from '../createTestDependencies';
import { createTestSqlDriver } from '../createTestSqlDriver';
import { dumpDatabase } from '../databaseHelpers';
import { launchApp } from '../renderApp';
import { pressButton } from '../userActions';
import preferences from './fixtures/preferences.json';

const FIRST_FORMAT = 2;

/** A format number is a `PRAGMA user_version`. A new migration needs a new fixture. */
const FORMATS = Array.from(
  { length: MIGRATIONS.length - FIRST_FORMAT + 1 },
  (_, index) => FIRST_FORMAT + index,
);

async function loadFixture(format) {
  const sqlDriver = createTestSqlDriver();
  await sqlDriver.open();
  const script = readFileSync(
    `${__dirname}/fixtures/format-${format}.sql`,
    'utf8',
  );
  for (const statement of script.split(';\n').filter(Boolean)) {
    await sqlDriver.execute(statement);
  }
  const dependencies = await createTestDependencies({
    isPlus: true,
    overrides: { sqlDriver },
  });
  for (const [key, value] of Object.entries(preferences)) {
    await dependencies.keyValueStorage.setItem(key, JSON.stringify(value));
  }
  return dependencies;
}

describe.each(FORMATS)('format %d', format => {
  test('keeps every stored value when it is opened', async () => {
    const dependencies = await loadFixture(format);
    const storedTables = await dumpDatabase(dependencies.sqlDriver);

    await loadAppStore(dependencies);

    const migratedTables = await dumpDatabase(dependencies.sqlDriver);
    for (const [name, rows] of Object.entries(storedTables)) {
      expect(
        migratedTables[name].map(row => row.slice(0, rows[0].length)),
      ).toEqual(rows);
    }
  });

  test.each([
    [[], /^“Renew passport” is due tomorrow/],
    [['Draw a card', 'Turn it over'], 'Start with the fern'],
    [['Recurring'], 'Every Mon and Wed'],
    [['History'], 'Call Zoë 🦝'],
    [['Report', 'Share image'], 'My words'],
    [['Letters', '4–10 January'], 'Dear reader,'],
    [['Settings'], 'Home · Tiny steps · 30 min · 5 a day'],
    [['Settings'], '17 of 20'],
  ])('after pressing %j shows %s', async (buttonLabels, expected) => {
    await launchApp(await loadFixture(format));

    for (const label of buttonLabels) {
      await pressButton(label);
    }

    expectText(expected);
  });
});

test('stored settings load unchanged', async () => {
  const store = await loadAppStore(await loadFixture(FIRST_FORMAT));

  expect(selectSettings(store.getState())).toMatchObject(preferences.settings);
});
