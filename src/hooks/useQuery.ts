import { useEffect, useState } from 'react';
import { useDependencies } from '../context/DependenciesContext';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectIsPlusActive, selectRevision } from '../redux/selectors';
import type { AppThunk } from '../redux/store';

export interface QueryResult<Data> {
  /** undefined until the first result. The previous result stays during a reload. */
  data: Data | undefined;
  hasError: boolean;
  retry: () => void;
}

/**
 * Runs a read-only thunk, and again after every transaction and tier change.
 * `createThunk` must be stable: a module-level function or a `useCallback`.
 */
export function useQuery<Data>(
  createThunk: () => AppThunk<Promise<Data>>,
): QueryResult<Data> {
  const dispatch = useAppDispatch();
  const { logError } = useDependencies();
  const revision = useAppSelector(selectRevision);
  const isPlusActive = useAppSelector(selectIsPlusActive);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [result, setResult] = useState<Omit<QueryResult<Data>, 'retry'>>({
    data: undefined,
    hasError: false,
  });

  useEffect(() => {
    let isCurrent = true;
    dispatch(createThunk()).then(
      data => isCurrent && setResult({ data, hasError: false }),
      error => {
        logError(error);
        if (isCurrent) {
          setResult({ data: undefined, hasError: true });
        }
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, createThunk, logError, revision, isPlusActive, attemptIndex]);

  function retry(): void {
    setResult({ data: undefined, hasError: false });
    setAttemptIndex(attemptIndex + 1);
  }

  return { ...result, retry };
}
