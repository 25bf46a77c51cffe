import {
  expectNoText,
  expectText,
  expectTodayCount,
} from '../../../test/assertions';
import { buildTask, buildTasks, DEFAULT_NOW } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { pressButton, resumeAppAt, sortText } from '../../../test/userActions';

describe('the deadline notice', () => {
  test('brings back an archived task on the free tier', async () => {
    const { restartApp, sqlDriver } = await renderApp();
    await sortText('renew passport by 5 Feb');
    await pressButton('Save');

    await restartApp('2027-01-21T09:00');
    expect(await sqlDriver.execute('SELECT status FROM tasks')).toEqual([
      ['archived'],
    ]);

    await restartApp('2027-02-02T09:00');
    expectNoText(/Renew passport/);

    await restartApp('2027-02-03T09:00');
    expectText(/^“Renew passport” is due on Fri 5 Feb/);
    await pressButton('Add to Today');

    await restartApp('2027-02-04T09:00');
    expectTodayCount(1);
  });

  test('returns the next day after "Not today"', async () => {
    await renderApp({
      tasks: [buildTask({ bucket: 'later', deadline: '2027-01-15' })],
    });
    await pressButton('Not today');
    expectNoText(/Buy milk/);

    await resumeAppAt('2027-01-14T09:00');

    expectText(/^“Buy milk” is due tomorrow/);
  });

  test('shows on one date only for a deadline that passed unseen', async () => {
    await renderApp({
      tasks: [buildTask({ bucket: 'later', deadline: '2027-01-10' })],
    });
    expectText(/^“Buy milk” was set for Sun 10 Jan/);

    await resumeAppAt('2027-01-14T09:00');

    expectNoText(/Buy milk/);
  });

  test('takes precedence over the daily limit', async () => {
    await renderApp({
      answers: { dailyTaskLimit: 3 },
      tasks: [
        ...buildTasks('A', 'B', 'C', 'D'),
        buildTask({ bucket: 'later', deadline: '2027-01-14' }),
      ],
    });
    expectNoText(/^Today holds more/);

    await pressButton('Not today');

    expectText(/^Today holds more/);
  });
});

describe('the daily limit', () => {
  const answers = { dailyTaskLimit: 3 };

  test('suggests stopping once when it is reached', async () => {
    const doneTasks = [1, 2, 3].map(() => buildTask({ doneAt: DEFAULT_NOW }));
    const { restartApp } = await renderApp({
      answers,
      tasks: [...doneTasks, buildTask()],
    });

    await pressButton('Keep going');
    await restartApp();

    expectNoText(/Shall we rest/);
  });

  test('moves the excess to Tomorrow in one tap', async () => {
    await renderApp({ answers, tasks: buildTasks('A', 'B', 'C', 'D', 'E') });

    await pressButton('Yes, please');

    expectTodayCount(3);
  });

  test('does not repeat the offer after Undo', async () => {
    await renderApp({ answers, tasks: buildTasks('A', 'B', 'C', 'D', 'E') });
    await pressButton('Yes, please');

    await pressButton('Undo');

    expectTodayCount(5);
    expectNoText(/^Today holds more/);
  });
});
