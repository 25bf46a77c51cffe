import { formatList } from '../text/text';
import { ALL_WEEKDAYS, type Weekday } from './localDate';

/** Indexed by `Weekday`. */
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

const SCHEDULE_NAMES: Record<string, string> = {
  '1,2,3,4,5,6,0': 'Every day',
  '1,2,3,4,5': 'Every weekday',
};

/** "Every day", "Every weekday", "Every Mon" or "Every Mon and Fri". */
export function formatWeekdays(weekdays: Weekday[]): string {
  const orderedWeekdays = ALL_WEEKDAYS.filter(weekday =>
    weekdays.includes(weekday),
  );
  const shortNames = orderedWeekdays.map(weekday =>
    WEEKDAY_NAMES[weekday].slice(0, 3),
  );
  return (
    SCHEDULE_NAMES[orderedWeekdays.join()] ?? `Every ${formatList(shortNames)}`
  );
}
