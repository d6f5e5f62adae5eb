import { z } from 'zod';

// Everything but controls, format characters, separators, bare marks and blank filler letters.
// firestore.rules repeats this class for displayName.
const VISIBLE_CHARACTER = /[^\p{Cc}\p{Cf}\p{Z}\p{M}\u115F\u1160\u2800\u3164\uFFA0]/u;
const LINE_BREAKS_AND_CONTROLS = /[\p{Cc}\u2028\u2029]+/gu;
const LONE_SURROGATE = /\p{Cs}/gu;

export interface TextOptions {
  /** In UTF-16 units, as Firestore rules count. zod's own `max` counts code points. */
  maxLength: number;
  /** Keeps line breaks, which otherwise become spaces. */
  isMultiline?: boolean;
}

export interface RequiredTextOptions extends TextOptions {
  minLength?: number;
  /** Shown under the field when it holds nothing visible. */
  emptyMessage: string;
}

/** The limit of each text schema, for a form that is built from its schema. */
export const textLimits = z.registry<{ maxLength: number }>();

export function hasVisibleCharacter(text: string): boolean {
  return VISIBLE_CHARACTER.test(text);
}

export function createTextSchema({ maxLength, isMultiline = false }: TextOptions) {
  return (
    z
      .string()
      .overwrite((text) => (isMultiline ? text : text.replace(LINE_BREAKS_AND_CONTROLS, ' ')))
      // Half of a surrogate pair has no UTF-8 encoding, so Firestore cannot store it.
      .overwrite((text) => text.replace(LONE_SURROGATE, '\uFFFD'))
      .trim()
      .refine(
        (text) => text.length <= maxLength,
        `Use at most ${maxLength.toLocaleString('en-US')} characters.`,
      )
  );
}

export function createRequiredTextSchema(options: RequiredTextOptions) {
  const { minLength = 1, emptyMessage } = options;
  return createTextSchema(options)
    .refine(hasVisibleCharacter, emptyMessage)
    .refine(
      (text) => text.length >= minLength || !hasVisibleCharacter(text),
      `Use at least ${minLength} characters.`,
    )
    .register(textLimits, { maxLength: options.maxLength });
}

/** Reads missing or blank text as `null`. */
export function createOptionalTextSchema(options: TextOptions) {
  return createTextSchema(options)
    .nullish()
    .transform((text) => (text && hasVisibleCharacter(text) ? text : null))
    .register(textLimits, { maxLength: options.maxLength });
}
