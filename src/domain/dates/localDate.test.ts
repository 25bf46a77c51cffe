import { setTimeZone } from '../../../test/timeZone';
import { countDaysBetween, getLocalDate, getWeekStart } from './localDate';

test('getLocalDate uses the time zone of the phone', () => {
  setTimeZone('Asia/Tokyo');

  expect(getLocalDate(Date.parse('2027-01-12T15:30Z'), 0)).toBe('2027-01-13');
});

test.each([
  ['2027-01-13T03:59', '2027-01-12'],
  ['2027-01-13T04:00', '2027-01-13'],
])(
  'getLocalDate maps %s to %s when dayStartHour is 4',
  (localTime, expected) => {
    expect(getLocalDate(Date.parse(localTime), 4)).toBe(expected);
  },
);

test('getLocalDate follows the wall clock on a daylight saving date', () => {
  setTimeZone('Australia/Sydney');

  expect(getLocalDate(Date.parse('2027-10-03T04:00'), 4)).toBe('2027-10-03');
});

test('countDaysBetween counts a 23-hour day as one day', () => {
  setTimeZone('America/Los_Angeles');

  expect(countDaysBetween('2027-03-14', '2027-03-15')).toBe(1);
});

test.each([
  ['2027-01-03', '2026-12-28'],
  ['2027-01-04', '2027-01-04'],
])('getWeekStart maps %s to Monday %s', (date, expected) => {
  expect(getWeekStart(date)).toBe(expected);
});
