import type { CallableContract } from '@emmaus/contracts/callable';
import { GrpcStatus } from 'firebase-admin/firestore';
import { onCall, type CallableOptions, type CallableRequest } from 'firebase-functions/https';
import type { z } from 'zod';

import { RefusalError } from './RefusalError';

/** A handler whose contract answers `null` returns nothing. */
type HandlerResult<Response extends z.ZodType> =
  z.input<Response> extends null ? void : z.input<Response>;

interface CallableDefinition<Request extends z.ZodType, Response extends z.ZodType, Caller> {
  contract: CallableContract<Request, Response>;
  /** One of the functions in `authorization.ts`. */
  authorize: (request: CallableRequest<unknown>) => Caller | Promise<Caller>;
  options?: CallableOptions;
  handle: (input: z.output<Request>, caller: Caller) => Promise<HandlerResult<Response>>;
}

export function hasErrorCode(error: unknown, code: string | number): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

function parseInput<Request extends z.ZodType>(schema: Request, data: unknown): z.output<Request> {
  const result = schema.safeParse(data);
  if (!result.success) {
    const fieldNames = new Set(result.error.issues.map((issue) => String(issue.path[0] ?? 'data')));
    throw new RefusalError('invalid-input', `invalid fields: ${[...fieldNames].join(', ')}`);
  }
  return result.data;
}

export function defineCallable<Request extends z.ZodType, Response extends z.ZodType, Caller>({
  contract,
  authorize,
  options = {},
  handle,
}: CallableDefinition<Request, Response, Caller>) {
  return onCall(options, async (request: CallableRequest<unknown>) => {
    const caller = await authorize(request);
    const input = parseInput(contract.request, request.data);
    try {
      return await handle(input, caller);
    } catch (error) {
      if (hasErrorCode(error, GrpcStatus.ABORTED)) {
        throw new RefusalError('contention', `${contract.name}: transaction aborted after retries`);
      }
      throw error;
    }
  });
}
