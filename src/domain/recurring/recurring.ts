import {
  addDays,
  getWeekday,
  type LocalDate,
  type Weekday,
} from '../dates/localDate';

export interface Recurring {
  id: string;
  title: string;
  typeId: string;
  weekdays: Weekday[];
  active: boolean;
  lastGeneratedOn: LocalDate | null;
}

/** Westward travel can move the local date back by up to 2 days. */
const MAX_DATE_REGRESSION_DAYS = 2;

export function isRecurringDue(
  { active, weekdays, lastGeneratedOn }: Recurring,
  today: LocalDate,
): boolean {
  const isAlreadyGenerated =
    lastGeneratedOn !== null &&
    lastGeneratedOn >= today &&
    lastGeneratedOn <= addDays(today, MAX_DATE_REGRESSION_DAYS);
  return active && weekdays.includes(getWeekday(today)) && !isAlreadyGenerated;
}

/** null `weekdays` belongs to a task that does not recur, and is valid. */
export function getWeekdaysError(weekdays: Weekday[] | null): string | null {
  return weekdays?.length === 0 ? 'Pick at least one day.' : null;
}
