import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A calendar date as `YYYY-MM-DD`. String order equals date order. */
export type LocalDate = string;

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** In display order: weeks run Monday to Sunday. */
export const ALL_WEEKDAYS: Weekday[] = [1, 2, 3, 4, 5, 6, 0];

export const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

/** Wall-clock times before `dayStartHour` belong to the previous date. */
export function getLocalDate(
  timestamp: Timestamp,
  dayStartHour: number,
): LocalDate {
  const localTime = dayjs(timestamp);
  const calendarDate = localTime.format(LOCAL_DATE_FORMAT);
  return localTime.hour() < dayStartHour
    ? addDays(calendarDate, -1)
    : calendarDate;
}

// Date arithmetic runs in UTC, where every day has 24 hours.
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return dayjs.utc(date).add(dayCount, 'day').format(LOCAL_DATE_FORMAT);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(
  startDate: LocalDate,
  endDate: LocalDate,
): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

export function getWeekday(date: LocalDate): Weekday {
  return dayjs.utc(date).day();
}

export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -ALL_WEEKDAYS.indexOf(getWeekday(date)));
}

export function getWeekEnd(date: LocalDate): LocalDate {
  return addDays(getWeekStart(date), 6);
}
