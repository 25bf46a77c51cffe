import { tokenize } from '../tokens/tokenize';
import { readRecurrence } from './readRecurrence';

function getWeekdays(text) {
  const tokens = tokenize(text);
  const result = readRecurrence(tokens, 0);
  return result?.endIndex === tokens.length ? result.value.weekdays : null;
}

test.each([
  ['every Monday', [1]],
  ['each Thursday evening', [4]],
  ['every Thu and Tue', [2, 4]],
  ['every mon/wed/fri', [1, 3, 5]],
  ['every Monday and Monday', [1]],
  ['on Mondays and Sundays', [0, 1]],
  ['on Tuesdays and Thursday', [2, 4]],
  ['every Friday to Monday', [0, 1, 5, 6]],
  ['every mon-wed', [1, 2, 3]],
  ['on weekdays', [1, 2, 3, 4, 5]],
  ['every weekend', [0, 6]],
  ['every weekday and Saturday', [1, 2, 3, 4, 5, 6]],
  ['on Fridays and weekends', [0, 5, 6]],
  ['daily', [0, 1, 2, 3, 4, 5, 6]],
  ['every day except Sunday', [1, 2, 3, 4, 5, 6]],
  ['daily except weekends and Fridays', [1, 2, 3, 4]],
])('reads "%s" as %j', (text, expected) => {
  expect(getWeekdays(text)).toEqual(expected);
});

test.each([
  'every month',
  'every other Tuesday',
  'every 2 days',
  'on Monday',
  'on holidays',
  'every Monday except Monday',
])('reads no weekdays in "%s"', text => {
  expect(getWeekdays(text)).toBeNull();
});

test.each([
  ['on Mondays, Saturday call Jo', [1]],
  ['on weekdays Saturday call Jo', [1, 2, 3, 4, 5]],
  ['on weekends, Tuesday call Jo', [0, 6]],
])('ends the list before the singular day in "%s"', (text, expected) => {
  expect(readRecurrence(tokenize(text), 0).value.weekdays).toEqual(expected);
});

test('does not start a range at "weekends"', () => {
  const tokens = tokenize('on Fridays and weekends until Monday');

  expect(readRecurrence(tokens, 0).value.weekdays).toEqual([0, 5, 6]);
});
