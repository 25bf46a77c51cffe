import { screen } from '@testing-library/react-native';
import {
  expectFailureMessage,
  expectNoText,
  expectText,
  expectTodayCount,
} from '../../../test/assertions';
import { buildBookmark, buildTask } from '../../../test/builders';
import { failCommits } from '../../../test/databaseHelpers';
import { renderApp } from '../../../test/renderApp';
import {
  enterText,
  lapsePlus,
  openListSegment,
  pressButton,
  pressByRole,
  runRowAction,
} from '../../../test/userActions';
import { insertBookmark } from '../../db/repositories/bookmarkRepository';

async function renderLists(segment, options) {
  const app = await renderApp(options);
  await openListSegment(segment);
  return app;
}

test('an empty segment shows its empty state', async () => {
  await renderLists('Tomorrow', { tasks: [buildTask()] });

  expectText('Nothing for tomorrow');
});

test('By type counts the tasks of a type across buckets', async () => {
  await renderLists('By type', {
    tasks: [buildTask(), buildTask({ bucket: 'later' })],
  });

  expect(screen.getByRole('heading', { name: 'Other' })).toHaveTextContent(
    /2 things/,
  );
});

test('moves a task to another bucket', async () => {
  await renderLists('Today', { tasks: [buildTask()] });

  await runRowAction('Buy milk', 'Move to Set aside');
  await pressByRole('radio', 'Set aside');

  expectText('Buy milk');
});

describe.each([
  ['completing', () => pressButton('Mark done: Buy milk')],
  ['moving', () => runRowAction('Buy milk', 'Move to Tomorrow')],
  ['deleting', () => runRowAction('Buy milk', 'Delete')],
])('%s a task', (_name, runAction) => {
  test('removes its row until Undo', async () => {
    await renderLists('Today', { tasks: [buildTask()] });
    await runAction();
    expectNoText('Buy milk');

    await pressButton('Undo');

    expectText('Buy milk');
  });

  test('keeps its row and shows an error when the write fails', async () => {
    const { sqlDriver } = await renderLists('Today', { tasks: [buildTask()] });
    failCommits(sqlDriver);

    await runAction();

    expectText('Buy milk');
    expectFailureMessage();
  });
});

test('Undo of a deletion restores the bookmark', async () => {
  const task = buildTask();
  const { sqlDriver } = await renderLists('Today', {
    tasks: [task],
    seed: db => insertBookmark(db, buildBookmark(task)),
  });
  await runRowAction('Buy milk', 'Delete');

  await pressButton('Undo');

  expect(await sqlDriver.execute('SELECT task_id FROM bookmarks')).toEqual([
    [task.id],
  ]);
});

describe('the archive', () => {
  const tasks = [buildTask({ createdAt: '2027-01-01T10:00' })];

  test('shows a count and a Plus prompt on free', async () => {
    await renderLists('Storage box', { tasks });

    expectText('1 thing, kept safe');
    expectText('Bring them back with Plus');
  });

  test('has read-only rows on free', async () => {
    await renderLists('Storage box', { tasks });

    await pressButton('Look inside');

    expect(screen.queryByRole('button', { name: /Buy milk/ })).toBeNull();
  });

  test('restores a task on Plus, and the next rollover leaves it open', async () => {
    const { restartApp } = await renderLists('Storage box', {
      tasks,
      isPlus: true,
    });

    await pressButton('Return Buy milk');
    await pressButton('Return to Today');
    await restartApp('2027-01-14T10:00');

    expectTodayCount(1);
  });

  test('becomes read-only when Plus lapses while it is open', async () => {
    const { billing } = await renderLists('Storage box', {
      tasks,
      isPlus: true,
    });

    await lapsePlus(billing);

    expectNoText('Return');
  });

  test('loads after a retry of a failed read', async () => {
    const { sqlDriver } = await renderLists('Today', { tasks });
    sqlDriver.shouldFail = () => true;
    await pressByRole('radio', 'Storage box');
    sqlDriver.shouldFail = () => false;

    await pressButton('Try again');

    expectText('1 thing, kept safe');
  });
});

describe('search', () => {
  const titles = [
    'Visit the Café',
    'Use the 10% code',
    'Rename a_b',
    'Call O’Neil',
  ];

  test.each(
    ['open', 'archived'].flatMap(status => [
      [status, 'CAFE', titles[0]],
      [status, '%', titles[1]],
      [status, '_', titles[2]],
      [status, "o'neil", titles[3]],
    ]),
  )(
    'in %s tasks, "%s" finds only "%s"',
    async (status, searchText, expected) => {
      await renderLists('Tomorrow', {
        tasks: titles.map(title => buildTask({ title, status })),
      });
      await pressButton('Search');

      await enterText('Words to find', searchText);

      expect(titles.filter(title => screen.queryByText(title))).toEqual([
        expected,
      ]);
    },
  );
});
