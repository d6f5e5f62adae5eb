import { compositeIdSchema } from '@emmaus/contracts/document';
import { z } from 'zod';

const roomParamsSchema = z.object({ roomId: compositeIdSchema });

/** The `roomId` of a route's parameters, or `null` when it is missing or malformed. */
export function parseRoomId(params: unknown): string | null {
  return roomParamsSchema.safeParse(params).data?.roomId ?? null;
}
