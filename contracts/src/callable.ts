import type { z } from 'zod';

/** The name and wire format of one Cloud Function, shared by its caller and its handler. */
export interface CallableContract<
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  name: string;
  request: Request;
  response: Response;
}

/** `name` must equal the handler's export name. Callables encode `undefined` as `null`. */
export function defineContract<Request extends z.ZodType, Response extends z.ZodType>(
  name: string,
  request: Request,
  response: Response,
): CallableContract<Request, Response> {
  return { name, request, response };
}
