import { Mutex } from 'async-mutex';
import { useCallback, useEffect, useState } from 'react';
import { useDependencies } from '../../context/DependenciesContext';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectSettings, selectToday } from '../../redux/selectors';
import {
  selectIsReminderSilent,
  syncReminders,
} from '../../redux/thunks/reminderThunks';
import { useForegroundListener } from '../useForegroundListener';

/** Reschedules the reminders when one of their inputs changes, the time zone included. */
export function useReminderSync(): void {
  const dispatch = useAppDispatch();
  const { logError } = useDependencies();
  const { reminderTime, dayStartHour } = useAppSelector(selectSettings);
  const today = useAppSelector(selectToday);
  const isSilentToday = useAppSelector(selectIsReminderSilent);
  // An overlapping run could schedule a reminder after the newer run cancelled it.
  const [mutex] = useState(() => new Mutex());

  const runSync = useCallback(() => {
    mutex.runExclusive(() => dispatch(syncReminders())).catch(logError);
  }, [mutex, dispatch, logError]);

  useEffect(runSync, [
    runSync,
    reminderTime,
    dayStartHour,
    today,
    isSilentToday,
  ]);
  useForegroundListener(runSync);
}
