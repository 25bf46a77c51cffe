import { useCallback, useEffect, useRef } from 'react';
import { useDependencies } from '../../context/DependenciesContext';
import { getLocalDate } from '../../domain/dates/localDate';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectSettings, selectToday } from '../../redux/selectors';
import { runRollover } from '../../redux/thunks/rolloverThunks';
import { useErrorHandler } from '../useErrorHandler';
import { useForegroundListener } from '../useForegroundListener';

// Polling also detects a clock or time zone change, which a timer set for midnight would miss.
const DATE_POLL_INTERVAL_MS = 10_000;

/** Runs the rollover on return to the foreground and when the local date changes. */
export function useRollover(): void {
  const dispatch = useAppDispatch();
  const { clock } = useDependencies();
  const handleError = useErrorHandler();
  const dayStartHour = useAppSelector(
    state => selectSettings(state).dayStartHour,
  );
  // loadAppStore has run the rollover for the initial date.
  const lastRolloverDate = useRef(useAppSelector(selectToday));

  const handleRollover = useCallback(async () => {
    const date = getLocalDate(clock.getTimestamp(), dayStartHour);
    try {
      await dispatch(runRollover());
      lastRolloverDate.current = date;
    } catch (error) {
      handleError(error);
    }
  }, [dispatch, clock, dayStartHour, handleError]);

  useForegroundListener(handleRollover);

  useEffect(() => {
    function checkDate(): void {
      if (
        getLocalDate(clock.getTimestamp(), dayStartHour) !==
        lastRolloverDate.current
      ) {
        handleRollover();
      }
    }
    checkDate();
    const timer = setInterval(checkDate, DATE_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, dayStartHour, handleRollover]);
}
