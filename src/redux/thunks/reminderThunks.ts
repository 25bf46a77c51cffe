import {
  listReminderTimestamps,
  REMINDER_DAY_COUNT,
} from '../../domain/pace/reminder';
import {
  selectCardSession,
  selectDoneTodayCount,
  selectSettings,
} from '../selectors';
import type { AppThunk, RootState } from '../store';

const REMINDER_IDS = Array.from(
  { length: REMINDER_DAY_COUNT },
  (_, index) => `reminder-${index}`,
);

export const selectIsReminderSilent = (state: RootState): boolean =>
  selectDoneTodayCount(state) > 0 || selectCardSession(state).endedEarly;

/** Replaces the pending reminders with those that the current state calls for. */
export function syncReminders(): AppThunk {
  return async (_dispatch, getState, { notificationScheduler, clock }) => {
    await notificationScheduler.cancel(REMINDER_IDS);
    const { reminderTime, dayStartHour } = selectSettings(getState());
    if (reminderTime === null) {
      return;
    }
    const timestamps = listReminderTimestamps({
      reminderTime,
      dayStartHour,
      now: clock.getTimestamp(),
      isSilentToday: selectIsReminderSilent(getState()),
    });
    for (const [index, timestamp] of timestamps.entries()) {
      await notificationScheduler.schedule({
        id: REMINDER_IDS[index],
        kind: 'reminder',
        title: 'One thing at a time',
        body: 'I can pick just one, whenever you’re ready.',
        timestamp,
      });
    }
  };
}
