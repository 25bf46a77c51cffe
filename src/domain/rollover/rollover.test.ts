import { buildRecurring, buildTask, DEFAULT_NOW } from '../../../test/builders';
import { planRollover } from './rollover';

function planAtDefaultTime({ openTasks = [], recurrings = [] }) {
  return planRollover({
    openTasks,
    recurrings,
    now: Date.parse(DEFAULT_NOW),
    dayStartHour: 0,
    generateId: () => 'new',
  });
}

test('keeps a task created 7 days ago', () => {
  expect(
    planAtDefaultTime({
      openTasks: [buildTask({ createdAt: '2027-01-06T00:00' })],
    }).changedTasks,
  ).toEqual([]);
});

test('archives a task created 8 local dates ago', () => {
  expect(
    planAtDefaultTime({
      openTasks: [buildTask({ createdAt: '2027-01-05T23:59' })],
    }).changedTasks,
  ).toMatchObject([{ status: 'archived' }]);
});

test('keeps a task that was moved to Tomorrow today', () => {
  expect(
    planAtDefaultTime({ openTasks: [buildTask({ bucket: 'tomorrow' })] })
      .changedTasks,
  ).toEqual([]);
});

test('renews the old task of a due recurring instead of archiving it', () => {
  const recurring = buildRecurring();
  const task = buildTask({
    recurringId: recurring.id,
    bucket: 'later',
    createdAt: '2027-01-01T10:00',
  });

  expect(
    planAtDefaultTime({ openTasks: [task], recurrings: [recurring] }),
  ).toMatchObject({
    newTasks: [],
    changedTasks: [
      { status: 'open', bucket: 'today', createdAt: Date.parse(DEFAULT_NOW) },
    ],
  });
});

test.each([
  [{ lastGeneratedOn: '2027-01-01' }, 1],
  [{ lastGeneratedOn: '2027-01-13' }, 0],
  [{ lastGeneratedOn: '2027-01-15' }, 0],
  [{ lastGeneratedOn: '2027-01-16' }, 1],
  [{ active: false }, 0],
  [{ weekdays: [4] }, 0],
])('a recurring with %j generates %d tasks', (fields, expectedCount) => {
  expect(
    planAtDefaultTime({ recurrings: [buildRecurring(fields)] }).newTasks,
  ).toHaveLength(expectedCount);
});
