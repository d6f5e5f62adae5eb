import { refusalSchema } from '@emmaus/contracts/errors';
import { FirebaseError } from 'firebase/app';

import { AppError, type AppErrorCode } from '../domain/AppError';

const FIREBASE_ERROR_CODES: Record<string, AppErrorCode> = {
  'permission-denied': 'permission-denied',
  unavailable: 'unreachable',
  'deadline-exceeded': 'timeout',
  'auth/network-request-failed': 'unreachable',
  // The Functions SDK reports a failed connection as `internal`.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'timeout',
};

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (!(error instanceof FirebaseError)) return new AppError('unknown', { cause: error });

  const refusal = refusalSchema.safeParse('details' in error ? error.details : null).data;
  const code = refusal?.code ?? FIREBASE_ERROR_CODES[error.code] ?? 'unknown';
  return new AppError(code, { cause: error, retryAt: refusal?.retryAt });
}
