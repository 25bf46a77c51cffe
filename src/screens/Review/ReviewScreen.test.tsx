import { fireEvent, screen } from '@testing-library/react-native';
import {
  expectFailureMessage,
  expectText,
  expectTodayCount,
} from '../../../test/assertions';
import {
  buildLines,
  buildRecurring,
  buildTask,
  buildTasks,
} from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import {
  confirmPicker,
  enterText,
  pressButton,
  pressByRole,
  pressElement,
  runRowAction,
  sortText,
} from '../../../test/userActions';
import { DEFAULT_TYPE_IDS } from '../../domain/taskTypes/taskType';

function getTitles() {
  return screen.getAllByLabelText('Title').map(field => field.props.value);
}

test('saves the edited title, bucket and type', async () => {
  const { sqlDriver } = await renderApp();
  await sortText('buy milk');

  await enterText('Title', ' Buy oat  milk ');
  await pressByRole('radio', 'Set aside');
  await pressButton('Type: Errands');
  await pressByRole('radio', 'Chores');
  await pressButton('Save');

  expect(
    await sqlDriver.execute('SELECT title, bucket, type_id FROM tasks'),
  ).toEqual([['Buy oat milk', 'later', DEFAULT_TYPE_IDS.Chores]]);
});

test('Save clears the draft', async () => {
  const { restartApp } = await renderApp();
  await sortText('buy milk');
  await pressButton('Save');

  await restartApp();
  await pressButton('Tell the cat');

  expect(screen.getByLabelText('What’s on your mind?')).toHaveProp('value', '');
});

test('Save tapped 3 times on 2 items creates 2 tasks', async () => {
  await renderApp();
  await sortText('buy milk, call mum');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await pressElement(saveButton);

  expectTodayCount(2);
});

test('a failure of the 13th of 25 inserts saves nothing and keeps the draft', async () => {
  const { sqlDriver } = await renderApp();
  await sortText(buildLines(25));
  let insertCount = 0;
  sqlDriver.shouldFail = statement =>
    statement.startsWith('insert into "tasks"') && ++insertCount === 13;

  await pressButton('Save');

  expectFailureMessage();
  expect(await sqlDriver.execute('SELECT title FROM tasks')).toEqual([]);
  expect(await sqlDriver.execute('SELECT text FROM capture_draft')).toEqual([
    [buildLines(25)],
  ]);
});

test('a blank title disables Save and says why', async () => {
  await renderApp();
  await sortText('buy milk');

  await enterText('Title', '');

  expectText('Give it a few words.');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test.each([
  ['Delete', ['Buy milk']],
  ['Merge with the one above', ['Buy milk, Call mum']],
])('"%s" on the second item leaves %j', async (action, expected) => {
  await renderApp();
  await sortText('buy milk, call mum');

  await runRowAction('Call mum', action);

  expect(getTitles()).toEqual(expected);
});

test('refuses a merge over 200 characters', async () => {
  await renderApp();
  await sortText(`${'a'.repeat(195)}\ncall mum`);

  await runRowAction('Call mum', 'Merge with the one above');

  expectText(/over 200 characters/);
  expect(getTitles()).toHaveLength(2);
});

test('the dog explains what the daily limit moved', async () => {
  await renderApp({
    answers: { dailyTaskLimit: 3 },
    tasks: buildTasks('A', 'B'),
  });

  await sortText(buildLines(3));

  expectText(/^3 things are enough for a day, so I kept 2 for later/);
});

test('a corrected type applies to the next sort', async () => {
  await renderApp();
  await sortText('buy paint');
  await pressButton('Type: Errands');
  await pressByRole('radio', 'Work');
  await pressButton('Save');

  await sortText('buy more paint');

  expectText('Work');
});

describe('inferred values', () => {
  test('are saved with the task', async () => {
    const { sqlDriver } = await renderApp();
    await sortText('send the tax form by Friday, about 20 minutes');

    await pressButton('Save');

    expect(
      await sqlDriver.execute(
        'SELECT title, deadline, remaining_minutes FROM tasks',
      ),
    ).toEqual([['Send the tax form', '2027-01-15', 20]]);
  });

  test.each([
    ['Pay rent by Friday', 'by Fri 15 Jan'],
    ['Read for half an hour', '30 min'],
    ['Take out the bins every Monday', 'Every Mon'],
  ])('removing the chip restores the title "%s"', async (text, chipLabel) => {
    await renderApp();
    await sortText(text);

    await pressButton(`Remove ${chipLabel}`);

    expect(getTitles()).toEqual([text]);
  });

  test('a deadline can be changed', async () => {
    await renderApp();
    await sortText('pay rent by Friday');

    await pressButton('Change by Fri 15 Jan');
    await confirmPicker('2027-01-22');

    expectText('by Fri 22 Jan');
  });

  test('weekdays are saved as a recurring that generates its task on a matching day', async () => {
    const { sqlDriver } = await renderApp();
    await sortText('take out the bins every Monday');

    await pressButton('Change Every Mon');
    await pressByRole('checkbox', 'Wednesday');
    await pressButton('Set days');
    await pressButton('Save');

    expect(
      await sqlDriver.execute('SELECT title, weekdays FROM recurrings'),
    ).toEqual([['Take out the bins', '[1,3]']]);
    expectTodayCount(1);
  });
});

describe('a duplicate', () => {
  test('is marked and leaves the open task unchanged', async () => {
    const { sqlDriver } = await renderApp({
      tasks: [buildTask({ bucket: 'later' })],
    });
    await sortText('BUY MILK');
    expectText('Already on your list');

    await pressButton('Save');

    expect(await sqlDriver.execute('SELECT title, bucket FROM tasks')).toEqual([
      ['Buy milk', 'later'],
    ]);
  });

  test('updates the open task with a stated bucket', async () => {
    const { sqlDriver } = await renderApp({ tasks: [buildTask()] });
    await sortText('buy milk tomorrow');

    await pressButton('Save');

    expect(await sqlDriver.execute('SELECT bucket FROM tasks')).toEqual([
      ['tomorrow'],
    ]);
  });

  test('is saved again on request', async () => {
    await renderApp({ tasks: [buildTask()] });
    await sortText('buy milk');

    await pressButton('Add it again');
    await pressButton('Save');

    expectTodayCount(2);
  });

  test('with weekdays makes the open task recur without a second task', async () => {
    await renderApp({ tasks: [buildTask()] });
    await sortText('buy milk every Wednesday');

    await pressButton('Save');

    expectTodayCount(1);
  });

  test('of a recurring adds its weekdays to that recurring', async () => {
    const { sqlDriver } = await renderApp({
      recurrings: [buildRecurring({ weekdays: [1] })],
    });
    await sortText('water the plants every Friday');

    await pressButton('Save');

    expect(await sqlDriver.execute('SELECT weekdays FROM recurrings')).toEqual([
      ['[1,5]'],
    ]);
  });
});
