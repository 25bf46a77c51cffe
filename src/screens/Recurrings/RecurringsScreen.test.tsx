import { screen } from '@testing-library/react-native';
import { expectText, expectTodayCount } from '../../../test/assertions';
import { buildRecurring, buildTask } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import {
  enterText,
  pressButton,
  pressByRole,
  runRowAction,
} from '../../../test/userActions';

async function renderRecurrings(options = { recurrings: [buildRecurring()] }) {
  const app = await renderApp(options);
  await pressButton('Recurring');
  return app;
}

test('a new recurring generates its task for today', async () => {
  await renderRecurrings({});

  await pressButton('Add an errand');
  await enterText('Title', 'Feed the cat');
  await pressButton('Save');
  await pressButton('Back');

  expectTodayCount(1);
});

test('an edit also renames the open task', async () => {
  const { sqlDriver } = await renderRecurrings();

  await runRowAction('Water the plants', 'Edit');
  await enterText('Title', 'Water the herbs');
  await pressButton('Save');

  expect(
    await sqlDriver.execute(
      'SELECT tasks.title, recurrings.title FROM tasks, recurrings',
    ),
  ).toEqual([['Water the herbs', 'Water the herbs']]);
});

test('adding Saturday to a Friday recurring on a Friday keeps 1 task', async () => {
  await renderRecurrings({
    now: '2027-01-15T10:00',
    recurrings: [buildRecurring({ weekdays: [5] })],
  });

  await pressByRole('checkbox', 'Saturday');
  expectText('Every Fri and Sat');
  await pressButton('Back');

  expectTodayCount(1);
});

test('the last weekday cannot be removed in the list', async () => {
  await renderRecurrings({ recurrings: [buildRecurring({ weekdays: [5] })] });

  await pressByRole('checkbox', 'Friday');

  expect(screen.getByRole('checkbox', { name: 'Friday' })).toBeChecked();
});

test('the editor refuses a recurring with no weekday', async () => {
  await renderRecurrings({ recurrings: [buildRecurring({ weekdays: [5] })] });
  await runRowAction('Water the plants', 'Edit');

  await pressByRole('checkbox', 'Friday');
  await pressButton('Save');

  expectText('Pick at least one day.');
});

test('a paused recurring generates no task', async () => {
  const { restartApp } = await renderRecurrings({
    recurrings: [buildRecurring({ weekdays: [4] })],
  });

  await runRowAction('Water the plants', 'Pause');
  await restartApp('2027-01-14T10:00');

  expectTodayCount(0);
});

test('deleting a recurring keeps its tasks and charms', async () => {
  const recurring = buildRecurring();
  const { sqlDriver } = await renderRecurrings({
    recurrings: [recurring],
    tasks: [
      buildTask({ recurringId: recurring.id, doneAt: '2027-01-12T10:00' }),
    ],
  });

  await runRowAction('Water the plants', 'Delete');

  expectText('Nothing repeats yet');
  expect(
    await sqlDriver.execute(
      'SELECT count(*) FROM tasks UNION ALL SELECT count(*) FROM charms',
    ),
  ).toEqual([[2], [1]]);
});

test('after Undo of a deletion, the next day still has 1 task', async () => {
  const { restartApp } = await renderRecurrings();
  await runRowAction('Water the plants', 'Delete');

  await pressButton('Undo');
  expectText('Water the plants');
  await restartApp('2027-01-14T10:00');

  expectTodayCount(1);
});
