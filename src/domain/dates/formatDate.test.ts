import { formatRelativeDate, formatRelativeWeek } from './formatDate';

const TODAY = '2027-01-13';

test.each([
  ['2027-01-13', 'Today'],
  ['2027-01-12', 'Yesterday'],
  ['2027-01-14', 'Thursday 14 January'],
  ['2026-12-31', 'Thursday 31 December 2026'],
])('formatRelativeDate formats %s as "%s"', (date, expected) => {
  expect(formatRelativeDate(date, TODAY)).toBe(expected);
});

test.each([
  ['2027-01-11', 'This week'],
  ['2027-01-04', 'Last week'],
  ['2026-12-28', '28 December – 3 January'],
  ['2026-12-21', '21–27 December 2026'],
])('formatRelativeWeek formats %s as "%s"', (weekStart, expected) => {
  expect(formatRelativeWeek(weekStart, TODAY)).toBe(expected);
});
