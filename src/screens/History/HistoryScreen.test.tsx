import { fireEvent, screen } from '@testing-library/react-native';
import { SectionList } from 'react-native';
import { expectNoText, expectText } from '../../../test/assertions';
import { buildTask, DEFAULT_NOW } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { setTimeZone } from '../../../test/timeZone';
import {
  advanceTime,
  enterText,
  lapsePlus,
  pressButton,
  runRowAction,
} from '../../../test/userActions';

const recentTask = buildTask({
  title: 'Recent café',
  doneAt: '2027-01-07T00:00',
});
const oldTask = buildTask({
  title: 'Old café',
  doneAt: '2027-01-06T23:59',
  deadline: '2027-01-06',
});

async function renderHistory(options) {
  const app = await renderApp({ tasks: [recentTask, oldTask], ...options });
  await pressButton('History');
  return app;
}

test('free shows today and the 6 days before it', async () => {
  await renderHistory();

  expectText('Recent café');
  expectNoText('Old café');
});

test('free has no "Register again"', async () => {
  await renderHistory();

  expectNoText('Register again');
});

test('a lapse limits the open screen to 7 days', async () => {
  const { billing } = await renderHistory({ isPlus: true });
  expectText('Old café');

  await lapsePlus(billing);

  expectNoText('Old café');
});

test('a time zone change keeps a task on its date', async () => {
  setTimeZone('America/Los_Angeles');

  await renderHistory();

  expectText('Thursday 7 January');
});

test('"Register again" adds a Today task without the deadline', async () => {
  const { sqlDriver } = await renderHistory({ isPlus: true });

  await pressButton('Register again: Old café');

  expect(
    await sqlDriver.execute(
      "SELECT title, bucket, deadline FROM tasks WHERE status = 'open'",
    ),
  ).toEqual([['Old café', 'today', null]]);
});

test('a task done today can be marked not done, which removes its charm', async () => {
  const { sqlDriver } = await renderHistory({
    tasks: [buildTask({ doneAt: DEFAULT_NOW })],
  });

  await runRowAction('Buy milk', 'Mark as not done');

  expect(
    await sqlDriver.execute(
      'SELECT status, (SELECT count(*) FROM charms) FROM tasks',
    ),
  ).toEqual([['open', 0]]);
});

test.each([
  [false, 1],
  [true, 2],
])('with isPlus %s, search finds %d tasks', async (isPlus, expectedCount) => {
  await renderHistory({
    isPlus,
    tasks: [recentTask, oldTask, buildTask({ doneAt: DEFAULT_NOW })],
  });
  await pressButton('Search');

  await enterText('Words to find', 'CAFE');

  expect(screen.getAllByLabelText(/ charm$/)).toHaveLength(expectedCount);
});

test('loads the next page at the end of the list', async () => {
  await renderHistory({
    tasks: Array.from({ length: 70 }, () => buildTask({ doneAt: DEFAULT_NOW })),
  });
  const list = screen.UNSAFE_getByType(SectionList);
  expect(list.props.sections[0].data).toHaveLength(30);

  fireEvent(list, 'endReached');
  await advanceTime(0);

  expect(list.props.sections[0].data).toHaveLength(60);
});
