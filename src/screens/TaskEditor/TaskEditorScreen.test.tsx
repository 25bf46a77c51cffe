import { screen, within } from '@testing-library/react-native';
import {
  expectFailureMessage,
  expectNoText,
  expectText,
  expectTodayCount,
} from '../../../test/assertions';
import { buildRecurring, buildTask } from '../../../test/builders';
import { failCommits } from '../../../test/databaseHelpers';
import { renderApp } from '../../../test/renderApp';
import { setTimeZone } from '../../../test/timeZone';
import {
  confirmPicker,
  enterText,
  lapsePlus,
  openListSegment,
  pressButton,
  pressByRole,
  runRowAction,
} from '../../../test/userActions';
import { DEFAULT_TYPE_IDS } from '../../domain/taskTypes/taskType';

async function openEditor() {
  await openListSegment('Today');
  await runRowAction('Buy milk', 'Edit');
}

async function renderEditor({ fields, ...options } = {}) {
  const app = await renderApp({ tasks: [buildTask(fields)], ...options });
  await openEditor();
  return app;
}

async function enterMinutes(text) {
  await pressButton(/^Minutes left/);
  await enterText('Minutes', text);
  await pressButton('Set minutes');
}

test('adds a task to the open segment, with a type from its title', async () => {
  const { sqlDriver } = await renderApp();
  await openListSegment('Tomorrow');
  await pressButton('Add a task');

  await enterText('Title', 'Call the vet');
  await pressButton('Save');

  expect(
    await sqlDriver.execute(
      'SELECT title, bucket, type_id, sort_source FROM tasks',
    ),
  ).toEqual([['Call the vet', 'tomorrow', DEFAULT_TYPE_IDS.Contact, 'manual']]);
});

test.each([
  ['', 'Give it a few words.'],
  ['a'.repeat(201), 'That’s 201 characters. The limit is 200.'],
])(
  'an invalid title is refused with its reason (case %#)',
  async (title, expected) => {
    await renderEditor();

    await enterText('Title', title);
    await pressButton('Save');

    expectText(expected);
  },
);

test('invalid minutes are refused with the valid range', async () => {
  await renderEditor();

  await enterMinutes('1.5');

  expectText('Use a whole number from 1 to 9,999.');
});

test('removes a deadline', async () => {
  const { sqlDriver } = await renderEditor({
    fields: { deadline: '2027-01-29' },
  });

  await pressButton('Remove deadline');
  await pressButton('Save');

  expect(await sqlDriver.execute('SELECT deadline FROM tasks')).toEqual([
    [null],
  ]);
});

test('Repeat creates a daily recurring whose task for today is this task', async () => {
  const { sqlDriver, restartApp } = await renderEditor();

  await pressByRole('switch', 'Repeat');
  await pressButton('Save');
  await restartApp();

  expect(
    await sqlDriver.execute(
      'SELECT weekdays FROM tasks JOIN recurrings ON recurrings.id = recurring_id',
    ),
  ).toEqual([['[1,2,3,4,5,6,0]']]);
  expectTodayCount(1);
});

test('turning Repeat off deletes the recurring and keeps the task', async () => {
  const { sqlDriver } = await renderEditor({
    tasks: [],
    recurrings: [buildRecurring({ title: 'Buy milk' })],
  });

  await pressByRole('switch', 'Repeat');
  await pressButton('Save');

  expect(await sqlDriver.execute('SELECT id FROM recurrings')).toEqual([]);
  expectText('Buy milk');
});

test.each([
  ['Keep editing', 'Edit task'],
  ['Discard changes', 'Lists'],
])(
  'leaving with unsaved edits asks first, and "%s" shows %s',
  async (answer, expectedHeading) => {
    await renderEditor();
    await enterText('Title', 'Buy bread');

    await pressButton('Back');
    await pressButton(answer);

    expect(
      screen.getByRole('heading', { name: expectedHeading }),
    ).toBeVisible();
  },
);

test('a failed save keeps the input', async () => {
  const { sqlDriver } = await renderEditor();
  await enterText('Title', 'Buy bread');
  failCommits(sqlDriver);

  await pressButton('Save');

  expectFailureMessage();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Buy bread');
});

test('Delete returns to Lists with Undo', async () => {
  await renderEditor();

  await pressButton('Delete task');
  await pressButton('Undo');

  expectText('Buy milk');
});

describe('the suggested start date', () => {
  const fields = { deadline: '2027-01-14', remainingMinutes: 600 };

  test('is the same in Los Angeles for a deadline set in Tokyo', async () => {
    setTimeZone('Asia/Tokyo');
    const { restartApp } = await renderEditor({ isPlus: true });
    await pressButton(/^Deadline/);
    await confirmPicker('2027-01-29');
    await enterMinutes('150');
    await pressButton('Save');

    setTimeZone('America/Los_Angeles');
    await restartApp();
    await openEditor();

    expectText('Fri 29 Jan');
    expectText('Tue 26 Jan');
  });

  test('is "Today" when it would be in the past', async () => {
    await renderEditor({ fields, isPlus: true });

    expect(
      within(screen.getByTestId('suggested-start')).getByText('Today'),
    ).toBeVisible();
  });

  test('is a Plus prompt on free', async () => {
    await renderEditor({ fields });

    expectText('A suggested day to start');
  });

  test('is hidden after a lapse', async () => {
    const { billing } = await renderEditor({ fields, isPlus: true });

    await lapsePlus(billing);

    expectNoText('Suggested start');
  });
});
