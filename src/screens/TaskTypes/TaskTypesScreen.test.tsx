import { expectNoText, expectText } from '../../../test/assertions';
import { buildRecurring, buildTask } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import {
  enterText,
  pressButton,
  pressByRole,
  sortText,
} from '../../../test/userActions';
import { insertRecurring } from '../../db/repositories/recurringRepository';
import { insertTask } from '../../db/repositories/taskRepository';
import { insertTaskType } from '../../db/repositories/taskTypeRepository';
import { DEFAULT_TYPE_IDS } from '../../domain/taskTypes/taskType';

async function renderTaskTypes() {
  const app = await renderApp({
    seed: async db => {
      await insertTaskType(db, {
        id: 'garden',
        name: 'Garden',
        isDefault: false,
      });
      await insertTask(db, buildTask({ typeId: 'garden' }));
      await insertRecurring(
        db,
        buildRecurring({ typeId: 'garden', active: false }),
      );
    },
  });
  await pressButton('Settings');
  await pressButton('Task types');
  return app;
}

async function submitTypeName(buttonLabel, name) {
  await pressButton(buttonLabel);
  await enterText('Name', name);
  await pressButton('Save type');
}

test('renames a type', async () => {
  await renderTaskTypes();

  await submitTypeName('Rename Garden', 'Allotment');

  expectText('Allotment');
  expectNoText('Garden');
});

test.each([
  [' ', 'Give it a name.'],
  ['wörk', 'You already have “Work”.'],
  ['a'.repeat(25), 'That’s 25 characters. The limit is 24.'],
])('refuses the name "%s"', async (name, expected) => {
  await renderTaskTypes();

  await submitTypeName('Add a type', name);

  expectText(expected);
});

test('the tasks and recurrings of a deleted type become Other', async () => {
  const { sqlDriver } = await renderTaskTypes();

  await pressButton('Delete Garden');
  await pressButton('Delete type');

  expect(
    await sqlDriver.execute(
      'SELECT type_id FROM tasks UNION ALL SELECT type_id FROM recurrings',
    ),
  ).toEqual([[DEFAULT_TYPE_IDS.Other], [DEFAULT_TYPE_IDS.Other]]);
});

test('sorting learns an added type from a correction', async () => {
  const { restartApp } = await renderTaskTypes();
  await submitTypeName('Add a type', 'Music');
  await restartApp();
  await sortText('practise guitar scales');
  await pressButton(/^Type:/);
  await pressByRole('radio', 'Music');
  await pressButton('Save');

  await sortText('guitar practice');

  expectText('Music');
});
