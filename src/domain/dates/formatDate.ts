import dayjs from 'dayjs';
import type { LocalDate } from './localDate';
import { countDaysBetween, getWeekEnd, getWeekStart } from './localDate';

function formatDate(date: LocalDate, today: LocalDate, format: string): string {
  const isCurrentYear = dayjs(date).isSame(today, 'year');
  return dayjs(date).format(isCurrentYear ? format : `${format} YYYY`);
}

/** "Fri 15 Jan", with the year when it differs from that of `today`. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  return formatDate(date, today, 'ddd D MMM');
}

/** "Friday 15 January", with the year when it differs from that of `today`. */
export function formatLongDate(date: LocalDate, today: LocalDate): string {
  return formatDate(date, today, 'dddd D MMMM');
}

/** "Today", "Yesterday" or the long date. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  return (
    ['Today', 'Yesterday'][countDaysBetween(date, today)] ??
    formatLongDate(date, today)
  );
}

/** "21–27 December" or "28 December – 3 January". */
export function formatWeekRange(
  weekStart: LocalDate,
  today: LocalDate,
): string {
  const weekEnd = getWeekEnd(weekStart);
  const startFormat = dayjs(weekStart).isSame(weekEnd, 'month')
    ? 'D–'
    : 'D MMMM – ';
  return (
    dayjs(weekStart).format(startFormat) + formatDate(weekEnd, today, 'D MMMM')
  );
}

/** "This week", "Last week" or the date range. */
export function formatRelativeWeek(
  weekStart: LocalDate,
  today: LocalDate,
): string {
  const weekOffset = countDaysBetween(weekStart, getWeekStart(today)) / 7;
  return (
    ['This week', 'Last week'][weekOffset] ?? formatWeekRange(weekStart, today)
  );
}
