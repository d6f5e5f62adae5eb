import type { CallableContract } from '@emmaus/contracts/callable';
import { onlineManager } from '@tanstack/react-query';
import { httpsCallable } from 'firebase/functions';
import type { z } from 'zod';

import type { Backend } from '@/services/backend';

import { toAppError } from './firebaseErrors';
import { AppError } from '../domain/AppError';
import { rejectOnTimeout } from '../domain/timeout';

export const REQUEST_TIMEOUT_MS = 10_000;

/**
 * Runs one Firebase request, which fails at once when offline and otherwise within 10 s. The SDK's
 * own timeout would not do: it starts only after the ID token has been refreshed.
 */
export async function runRequest<Result>(
  sendRequest: () => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  if (!onlineManager.isOnline()) throw new AppError('offline');
  try {
    return await rejectOnTimeout(sendRequest(), timeoutMs);
  } catch (error) {
    throw toAppError(error);
  }
}

export function callFunction<Request extends z.ZodType, Response extends z.ZodType>(
  { functions }: Backend,
  contract: CallableContract<Request, Response>,
  input: z.input<Request>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<z.output<Response>> {
  return runRequest(async () => {
    const { data } = await httpsCallable(functions, contract.name, { timeout: timeoutMs })(input);
    return contract.response.parse(data);
  }, timeoutMs);
}
