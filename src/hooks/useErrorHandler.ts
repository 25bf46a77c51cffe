import { useCallback } from 'react';
import { useDependencies } from '../context/DependenciesContext';
import { useToast } from '../context/ToastContext';
import { PlusRequiredError } from '../redux/entitlement';

const FAILURE_MESSAGE =
  'That didn’t go through. Your tasks are safe. Try again when you like.';
const PLUS_REQUIRED_MESSAGE =
  'That one needs Plus. Everything you saved is still here.';

/** Returns a function that logs an error and shows it as a toast. */
export function useErrorHandler(): (error: unknown) => void {
  const { logError } = useDependencies();
  const { showToast } = useToast();

  return useCallback(
    error => {
      logError(error);
      showToast({
        message:
          error instanceof PlusRequiredError
            ? PLUS_REQUIRED_MESSAGE
            : FAILURE_MESSAGE,
      });
    },
    [logError, showToast],
  );
}
