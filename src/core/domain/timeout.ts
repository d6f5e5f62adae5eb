import { AppError } from './AppError';

/** Rejects with `timeout` unless `promise` settles in time. The work itself is not cancelled. */
export function rejectOnTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new AppError('timeout')), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
