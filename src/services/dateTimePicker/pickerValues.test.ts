import { setTimeZone } from '../../../test/timeZone';
import {
  formatPickerValue,
  parseMaximumDate,
  parsePickerValue,
} from './pickerValues';

test.each(['America/Los_Angeles', 'America/Santiago', 'Pacific/Kiritimati'])(
  'a date is unchanged by a round trip in %s',
  timeZone => {
    setTimeZone(timeZone);

    const date = parsePickerValue('date', '2027-09-05');

    expect(formatPickerValue('date', date)).toBe('2027-09-05');
  },
);

test('a time that daylight saving skips today is unchanged by a round trip', () => {
  setTimeZone('America/Los_Angeles');
  jest.useFakeTimers({ now: Date.parse('2027-03-14T10:00') });

  const date = parsePickerValue('time', '02:30');

  expect(formatPickerValue('time', date)).toBe('02:30');
});

test('maximumDate itself can be selected', () => {
  const date = parsePickerValue('date', '2027-01-13');

  expect(date.getTime()).toBeLessThan(parseMaximumDate('2027-01-13').getTime());
});
