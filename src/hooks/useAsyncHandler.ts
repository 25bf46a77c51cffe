import { useRef } from 'react';
import { useErrorHandler } from './useErrorHandler';

/**
 * Wraps an asynchronous event handler. Calls are ignored while one is pending,
 * and a rejection is shown as a toast.
 */
export function useAsyncHandler<Arguments extends unknown[]>(
  handler: (...args: Arguments) => Promise<unknown>,
): (...args: Arguments) => Promise<void> {
  const handleError = useErrorHandler();
  const isPending = useRef(false);

  return async (...args) => {
    if (isPending.current) {
      return;
    }
    isPending.current = true;
    try {
      await handler(...args);
    } catch (error) {
      handleError(error);
    } finally {
      isPending.current = false;
    }
  };
}

/**
 * `useAsyncHandler` for a handler that closes its screen. It runs to success only once,
 * because a screen still receives taps during its closing transition.
 */
export function useSubmitHandler(
  handler: () => Promise<unknown>,
): () => Promise<void> {
  const isSubmitted = useRef(false);

  return useAsyncHandler(async () => {
    if (!isSubmitted.current) {
      await handler();
      isSubmitted.current = true;
    }
  });
}
