export class TimeoutError extends Error {}

/** Rejects with `TimeoutError` after `timeoutMs`. The operation itself is not cancelled. */
export function applyTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(new TimeoutError(`Operation timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
