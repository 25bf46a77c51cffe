import { buildTask, buildTasks } from '../../../test/builders';
import { getExcessTasks, isDailyLimitReached } from './dailyLimit';

test.each([
  [2, 3, false],
  [3, 3, true],
  [99, null, false],
])('isDailyLimitReached(%d, %s) is %s', (doneCount, limit, expected) => {
  expect(isDailyLimitReached(doneCount, limit)).toBe(expected);
});

test('getExcessTasks returns nothing at the limit', () => {
  expect(getExcessTasks(buildTasks('A', 'B', 'C'), 3)).toEqual([]);
});

test('getExcessTasks returns the newest undated tasks', () => {
  const tasks = [
    ...buildTasks('A', 'B', 'C'),
    buildTask({ deadline: '2027-01-14' }),
    buildTask({ recurringId: 'id' }),
  ];

  expect(getExcessTasks(tasks, 3).map(task => task.title)).toEqual(['B', 'C']);
});
