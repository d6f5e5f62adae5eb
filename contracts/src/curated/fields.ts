import { z } from 'zod';

const URL_MAX_LENGTH = 500;
const URL_SCHEME = /^[a-z][a-z0-9+-]*:(?!\d)/i;
const DOMAIN_NAME = /^[^.\s]+(\.[^.\s]+)+$/;

/** Reads a missing value or blank text as `null`, and anything else with `schema`. */
export function allowBlank<Output>(schema: z.ZodType<Output>) {
  return z.preprocess(
    (value) => (value === undefined || (typeof value === 'string' && !value.trim()) ? null : value),
    schema.nullable(),
  );
}

function createUrlSchema(protocol: RegExp, error: string) {
  return (
    z
      .string()
      .trim()
      .overwrite((text) => (URL_SCHEME.test(text) ? text : `https://${text}`))
      // Android matches schemes case-sensitively, and keyboards capitalize the first letter.
      .overwrite((text) => text.replace(URL_SCHEME, (scheme) => scheme.toLowerCase()))
      .max(URL_MAX_LENGTH, `Use at most ${URL_MAX_LENGTH} characters.`)
      .pipe(z.url({ protocol, hostname: DOMAIN_NAME, error }))
  );
}

export const webUrlSchema = createUrlSchema(/^https?$/, 'Enter a web link, like example.org/page.');
export const secureUrlSchema = createUrlSchema(
  /^https$/,
  'Enter a link that starts with https://.',
);

/** Accepts a number, or text with a decimal point or a decimal comma. */
function createNumberSchema(min: number, max: number) {
  const error = `Enter a number from ${min} to ${max}.`;
  const typedNumber = z
    .string()
    .overwrite((text) => text.trim().replace(',', '.').replace('\u2212', '-'))
    .regex(/^[+-]?\d+(\.\d+)?$/, error)
    .transform(Number);
  return z.union([z.number(), typedNumber], error).pipe(z.number().min(min, error).max(max, error));
}

export function createIntegerSchema(min: number, max: number) {
  return createNumberSchema(min, max).refine(Number.isInteger, 'Enter a whole number.');
}

export const latitudeSchema = createNumberSchema(-90, 90);
export const longitudeSchema = createNumberSchema(-180, 180);
export const sourceYearSchema = allowBlank(createIntegerSchema(1900, 2100));

/** ISO 3166-1 alpha-2. */
export const countryCodeSchema = z
  .string('Choose a country.')
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, 'Choose a country.');

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .trim()
  .overwrite((text) => text.replace(/\s*\/\s*/g, '/').replace(/\s+/g, '_'))
  .refine(isTimeZone, 'Enter a time zone, like America/New_York.');
