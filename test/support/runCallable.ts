import type { CallableFunction, CallableRequest } from 'firebase-functions/https';

/**
 * Runs a handler in this process, on the Auth and Firestore emulators. Use it to test concurrency,
 * because the Functions emulator runs one call at a time. A refusal has its code in `details.code`.
 */
export function runCallable<Result>(
  callable: CallableFunction<unknown, Promise<Result>>,
  userId: string | null,
  data: unknown,
  headers: Record<string, string> = {},
): Promise<Result> {
  const request = {
    data,
    auth:
      userId === null
        ? undefined
        : { uid: userId, token: { firebase: { sign_in_provider: 'custom' } } },
    rawRequest: { get: (name: string) => headers[name] },
  };
  return callable.run(request as CallableRequest<unknown>);
}
