import { useEffect } from 'react';
import { useDependencies } from '../../context/DependenciesContext';
import { getWeekStart } from '../../domain/dates/localDate';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectIsPlusActive, selectToday } from '../../redux/selectors';
import { syncLetters } from '../../redux/thunks/letterThunks';

/** Writes and unlocks letters on mount, when a week ends and when the tier changes. */
export function useLetterSync(): void {
  const dispatch = useAppDispatch();
  const { logError } = useDependencies();
  const weekStart = getWeekStart(useAppSelector(selectToday));
  const isPlusActive = useAppSelector(selectIsPlusActive);

  useEffect(() => {
    dispatch(syncLetters()).catch(logError);
  }, [dispatch, weekStart, isPlusActive, logError]);
}
