import dayjs from 'dayjs';
import type { LocalDate } from './localDate';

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
