import { DEFAULT_NOW } from '../../../test/builders';
import { setTimeZone } from '../../../test/timeZone';
import { listReminderTimestamps } from './reminder';

function listTimestamps({ now = DEFAULT_NOW, ...input }) {
  return listReminderTimestamps({
    reminderTime: '18:00',
    dayStartHour: 0,
    isSilentToday: false,
    now: Date.parse(now),
    ...input,
  });
}

test.each([
  [{}, '2027-01-13T18:00'],
  [{ reminderTime: '09:00' }, '2027-01-14T09:00'],
  [{ isSilentToday: true }, '2027-01-14T18:00'],
  [
    { isSilentToday: true, reminderTime: '01:00', dayStartHour: 4 },
    '2027-01-15T01:00',
  ],
])('the first reminder for %j is at %s', (input, expected) => {
  expect(listTimestamps(input)[0]).toBe(Date.parse(expected));
});

test('keeps the wall-clock time across a daylight saving change', () => {
  setTimeZone('America/Los_Angeles');

  expect(listTimestamps({ now: '2027-03-13T10:00' })[1]).toBe(
    Date.parse('2027-03-14T18:00-07:00'),
  );
});
