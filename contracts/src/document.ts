import { z } from 'zod';

/** Excludes `/`, which would address another document, and `_`, which joins composite ids. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);

/** One id, or two joined by `joinIds`. */
export const compositeIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}(_[A-Za-z0-9-]{1,128})?$/);

export function joinIds(firstId: string, secondId: string): string {
  return `${firstId}_${secondId}`;
}

/** Reads a Timestamp of the client SDK or the Admin SDK as epoch milliseconds. */
export const timestampSchema = z
  .custom<{ toMillis(): number }>(
    (value) => typeof value === 'object' && value !== null && 'toMillis' in value,
  )
  .transform((timestamp) => timestamp.toMillis());

/** Validates a snapshot of either SDK, with its document id as the `id` field. */
export function parseDocument<Row>(
  schema: z.ZodType<Row>,
  snapshot: { id: string; data(): object | undefined },
): Row {
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}
