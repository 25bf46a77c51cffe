import { expectText, expectTodayCount } from './assertions';
import { buildRecurring, buildTask } from './builders';
import { renderApp } from './renderApp';
import { setTimeZone } from './timeZone';
import {
  advanceTime,
  openListSegment,
  pressButton,
  pressByRole,
  resumeAppAt,
  runRowAction,
  sortText,
} from './userActions';

async function readTasks(sqlDriver) {
  return sqlDriver.execute(
    'SELECT status, bucket FROM tasks ORDER BY created_at',
  );
}

async function completeFromLists(title) {
  await openListSegment('Today');
  await pressButton(`Mark done: ${title}`);
}

test('a daily recurring left undone for 5 days has 1 open task', async () => {
  const { restartApp, sqlDriver } = await renderApp({
    recurrings: [buildRecurring()],
  });

  for (const day of [14, 15, 16, 17]) {
    await restartApp(`2027-01-${day}T09:00`);
  }

  expect(await readTasks(sqlDriver)).toEqual([['open', 'today']]);
});

test('a Monday recurring is generated at midnight in the foreground', async () => {
  await renderApp({
    now: '2027-01-10T23:59',
    recurrings: [buildRecurring({ weekdays: [1] })],
  });
  expectTodayCount(0);

  await advanceTime(120_000);

  expectTodayCount(1);
});

test('Tomorrow is promoted on return to the foreground', async () => {
  await renderApp({ tasks: [buildTask({ bucket: 'tomorrow' })] });

  await resumeAppAt('2027-01-14T07:00');

  expectTodayCount(1);
});

test('travel from Tokyo to Los Angeles generates no second task', async () => {
  setTimeZone('Asia/Tokyo');
  const { restartApp, sqlDriver } = await renderApp({
    now: '2027-01-12T00:30',
    recurrings: [buildRecurring()],
  });
  await completeFromLists('Water the plants');

  setTimeZone('America/Los_Angeles');
  await restartApp('2027-01-11T20:00');
  await restartApp('2027-01-12T09:00');

  expect(await readTasks(sqlDriver)).toEqual([['done', 'today']]);
});

test('both 01:30s at the end of daylight saving time give 1 rollover', async () => {
  setTimeZone('America/Los_Angeles');
  const { restartApp, sqlDriver } = await renderApp({
    now: '2027-11-07T01:30-07:00',
    recurrings: [buildRecurring()],
  });
  await completeFromLists('Water the plants');

  await restartApp('2027-11-07T01:30-08:00');

  expect(await readTasks(sqlDriver)).toEqual([['done', 'today']]);
});

test('the start of daylight saving time in Sydney gives 1 new task', async () => {
  setTimeZone('Australia/Sydney');
  const { restartApp } = await renderApp({
    now: '2027-10-02T20:00',
    recurrings: [buildRecurring()],
  });
  await completeFromLists('Water the plants');

  await restartApp('2027-10-03T03:30');

  expectTodayCount(1);
});

test('deleting the task of a recurring does not generate it again that day', async () => {
  const { restartApp } = await renderApp({ recurrings: [buildRecurring()] });
  await openListSegment('Today');
  await runRowAction('Water the plants', 'Delete');

  await restartApp();

  expectTodayCount(0);
});

describe('with dayStartHour', () => {
  const AFTER_MIDNIGHT = {
    now: '2027-01-14T00:40',
    settings: { dayStartHour: 4 },
  };

  test('Tomorrow is promoted at the start hour, not at midnight', async () => {
    await renderApp({
      ...AFTER_MIDNIGHT,
      tasks: [buildTask({ bucket: 'tomorrow' })],
    });
    expectTodayCount(0);

    await resumeAppAt('2027-01-14T04:00');

    expectTodayCount(1);
  });

  test('a completion after midnight belongs to the previous date', async () => {
    const { sqlDriver } = await renderApp({
      ...AFTER_MIDNIGHT,
      tasks: [buildTask()],
    });

    await completeFromLists('Buy milk');

    expect(
      await sqlDriver.execute('SELECT done_on, earned_on FROM tasks, charms'),
    ).toEqual([['2027-01-13', '2027-01-13']]);
  });

  test('date words count from the previous date after midnight', async () => {
    await renderApp(AFTER_MIDNIGHT);

    await sortText('renew passport in 2 weeks');

    expectText('by Wed 27 Jan');
  });

  test('changing the setting back and forth does not duplicate a task', async () => {
    const { sqlDriver } = await renderApp({
      now: '2027-01-14T00:40',
      recurrings: [buildRecurring()],
    });
    await completeFromLists('Water the plants');
    await pressButton('Back');
    await pressButton('Settings');

    for (const label of ['4:00', 'Midnight']) {
      await pressButton(/^My day starts at/);
      await pressByRole('radio', label);
    }

    expect(await readTasks(sqlDriver)).toEqual([['done', 'today']]);
  });
});
