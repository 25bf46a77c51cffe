import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useDependencies } from '../../context/DependenciesContext';
import type { Timestamp } from '../../domain/dates/localDate';
import { useForegroundListener } from '../../hooks/useForegroundListener';
import { useAppDispatch } from '../../redux/hooks';
import {
  cancelRoundNotification,
  scheduleRoundNotification,
  type RoundNotificationStatus,
} from '../../redux/thunks/companionThunks';

// Notifications also appear in the foreground, so the cancellation must come first.
const CANCEL_LEAD_MS = 500;

/** Schedules the round's notification, and cancels it when the round ends in the foreground. */
export function useRoundNotification(
  endsAt: Timestamp,
): RoundNotificationStatus | null {
  const dispatch = useAppDispatch();
  const { notificationScheduler, clock, logError } = useDependencies();
  const [status, setStatus] = useState<RoundNotificationStatus | null>(null);
  const cancelTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const scheduleNotification = useCallback(() => {
    dispatch(scheduleRoundNotification()).then(setStatus, logError);
    clearTimeout(cancelTimer.current);
    cancelTimer.current = setTimeout(() => {
      if (AppState.currentState === 'active') {
        dispatch(cancelRoundNotification()).catch(logError);
      }
    }, Math.max(0, endsAt - CANCEL_LEAD_MS - clock.getTimestamp()));
  }, [dispatch, endsAt, clock, logError]);

  useEffect(() => {
    notificationScheduler
      .requestPermission()
      .then(scheduleNotification, logError);
    return () => clearTimeout(cancelTimer.current);
  }, [notificationScheduler, scheduleNotification, logError]);

  // Timers pause in the background, and permissions can change there.
  useForegroundListener(scheduleNotification);

  return status;
}
