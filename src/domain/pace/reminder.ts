import dayjs from 'dayjs';
import { addDays, getLocalDate, type Timestamp } from '../dates/localDate';

/**
 * A repeating trigger cannot skip a day, so each day gets its own notification.
 * iOS keeps 64 pending notifications.
 */
export const REMINDER_DAY_COUNT = 30;

interface ReminderInput {
  /** `HH:mm`. */
  reminderTime: string;
  now: Timestamp;
  dayStartHour: number;
  isSilentToday: boolean;
}

export function listReminderTimestamps({
  reminderTime,
  now,
  dayStartHour,
  isSilentToday,
}: ReminderInput): Timestamp[] {
  const today = getLocalDate(now, dayStartHour);
  return Array.from({ length: REMINDER_DAY_COUNT }, (_, dayOffset) =>
    dayjs(`${addDays(today, dayOffset)}T${reminderTime}`).valueOf(),
  )
    .filter(timestamp => timestamp > now)
    .filter(
      timestamp =>
        !isSilentToday || getLocalDate(timestamp, dayStartHour) !== today,
    );
}
