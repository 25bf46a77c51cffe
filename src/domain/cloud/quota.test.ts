import { addCall, getCurrentUsage, getQuotaResetTimestamp } from './quota';

const STORED_USAGE = { jstDate: '2027-01-13', callsUsed: 20, charsUsed: 300 };

test.each([
  ['2027-01-13T14:59Z', 20],
  ['2027-01-13T15:00Z', 0],
])('callsUsed at %s is %d', (time, expected) => {
  expect(getCurrentUsage(STORED_USAGE, Date.parse(time)).callsUsed).toBe(
    expected,
  );
});

test('the quota resets at the next midnight in Japan', () => {
  expect(getQuotaResetTimestamp(Date.parse('2027-01-13T15:00Z'))).toBe(
    Date.parse('2027-01-14T15:00Z'),
  );
});

test('addCall counts one call and its code points', () => {
  expect(addCall(STORED_USAGE, ['ab', '🦝'])).toMatchObject({
    callsUsed: 21,
    charsUsed: 303,
  });
});
