import { screen } from '@testing-library/react-native';
import { expectTodayCount } from './assertions';
import { buildTask } from './builders';
import { createTestDependencies } from './createTestDependencies';
import { launchApp, renderApp } from './renderApp';
import { pressButton } from './userActions';

const FAULTS = {
  'the database does not open': ({ sqlDriver }) =>
    jest.spyOn(sqlDriver, 'open').mockRejectedValueOnce(new Error('locked')),
  'the settings cannot be read': ({ keyValueStorage }) =>
    jest
      .spyOn(keyValueStorage, 'getItem')
      .mockRejectedValueOnce(new Error('I/O error')),
  'the settings are not JSON': ({ keyValueStorage }) =>
    jest.spyOn(keyValueStorage, 'getItem').mockResolvedValueOnce('{"backupOn'),
};

test.each(Object.entries(FAULTS))(
  'Retry opens the stored data after %s',
  async (_name, injectFault) => {
    const dependencies = await createTestDependencies({ tasks: [buildTask()] });
    injectFault(dependencies);
    await launchApp(dependencies);

    await pressButton('Retry');

    expect(
      screen.getByRole('heading', { name: '1 thing today' }),
    ).toBeVisible();
  },
);

test('a failed migration shows Retry and keeps the database', async () => {
  const dependencies = await createTestDependencies({ tasks: [buildTask()] });
  // Migration 0001 fails when it runs again, because its rows exist.
  await dependencies.sqlDriver.execute('PRAGMA user_version = 1');

  await launchApp(dependencies);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  expect(
    await dependencies.sqlDriver.execute('SELECT title FROM tasks'),
  ).toEqual([['Buy milk']]);
});

test('a settings read error does not change the backup state', async () => {
  const dependencies = await createTestDependencies({
    settings: { backupOn: false },
  });
  FAULTS['the settings cannot be read'](dependencies);

  await launchApp(dependencies);

  expect(dependencies.backupService.isEnabled).toBeNull();
});

test('Retry returns to Home after a render error', async () => {
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  function FailingPicker() {
    throw new Error('render failed');
  }
  await renderApp({
    tasks: [buildTask()],
    overrides: { DateTimePicker: FailingPicker },
  });
  await pressButton('Report');
  await pressButton(/pick a day$/);

  await pressButton('Retry');

  expectTodayCount(1);
  consoleError.mockRestore();
});
