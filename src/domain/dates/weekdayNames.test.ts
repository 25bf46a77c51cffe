import { formatWeekdays } from './weekdayNames';

test.each([
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
  [[1, 2, 3, 4, 5], 'Every weekday'],
  [[0, 1, 5], 'Every Mon, Fri and Sun'],
])('formatWeekdays formats %j as "%s"', (weekdays, expected) => {
  expect(formatWeekdays(weekdays)).toBe(expected);
});
