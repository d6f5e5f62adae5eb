import type { RefusalCode } from '@emmaus/contracts/errors';

export type AppErrorCode =
  | RefusalCode
  | 'offline'
  | 'unreachable'
  | 'timeout'
  | 'permission-denied'
  | 'storage-failed'
  | 'passkey-missing'
  | 'passkey-exists'
  | 'passkey-unavailable'
  | 'photo-unreadable'
  | 'unknown';

/** The only error that a repository throws. `getErrorMessage` turns it into text for users. */
export class AppError extends Error {
  readonly code: AppErrorCode;
  /** With `rate-limited`: when the next request is admitted, in epoch milliseconds. */
  readonly retryAt: number | null;

  constructor(code: AppErrorCode, options: { cause?: unknown; retryAt?: number | null } = {}) {
    super(`operation failed with code ${code}`, { cause: options.cause });
    this.code = code;
    this.retryAt = options.retryAt ?? null;
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.code : 'unknown';
}
