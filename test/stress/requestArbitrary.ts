import fc from 'fast-check';
import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const malformedValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(
    '',
    ' ',
    '..',
    'a/b',
    '__name__',
    '\uD83D',
    '\0',
    'x'.repeat(200_000),
    -1,
    0.5,
    1e308,
  ),
  fc.constant(Array.from({ length: 5000 }, () => 'x')),
);

function createPlausibleValue(schema: JsonSchema, knownTexts: string[]): fc.Arbitrary<unknown> {
  const createChild = (child: unknown) =>
    fc.oneof(
      { arbitrary: createPlausibleValue(child as JsonSchema, knownTexts), weight: 5 },
      malformedValue,
    );

  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return fc.oneof(...alternatives.map(createChild));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.const !== undefined) return fc.constant(schema.const);
  switch (schema.type) {
    case 'object':
      return fc.record(
        Object.fromEntries(
          Object.entries(schema.properties ?? {}).map(([name, child]) => [
            name,
            createChild(child),
          ]),
        ),
      );
    case 'array':
      return fc.array(createChild(schema.items), { maxLength: 3 });
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    case 'number':
    case 'integer':
      return fc.constantFrom(
        schema.minimum ?? 0,
        schema.maximum ?? 2 ** 53,
        50,
        Date.now() + 3_600_000,
      );
    default:
      return fc.constantFrom(...knownTexts);
  }
}

/** Requests near the shape of `schema`, so that some pass validation and reach the handler. */
export function createRequestArbitrary(
  schema: z.ZodType,
  knownTexts: string[],
): fc.Arbitrary<unknown> {
  const jsonSchema = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return fc.oneof(
    { arbitrary: createPlausibleValue(jsonSchema, knownTexts), weight: 5 },
    malformedValue,
  );
}
