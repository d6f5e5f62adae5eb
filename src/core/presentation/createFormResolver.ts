import { get, set, type FieldErrors, type FieldValues, type Resolver } from 'react-hook-form';
import type { z } from 'zod';

/**
 * Validates a form with `schema`, and keeps each field's first error. @hookform/resolvers would do
 * the same, but under Metro it adds a second copy of react-hook-form to the bundle.
 */
export function createFormResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };

    const errors: FieldErrors<Input> = {};
    for (const { path, code, message } of result.error.issues) {
      const fieldName = path.join('.');
      if (!get(errors, fieldName)) set(errors, fieldName, { type: code, message });
    }
    return { values: {}, errors };
  };
}
