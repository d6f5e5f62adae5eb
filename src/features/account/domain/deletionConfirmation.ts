import { z } from 'zod';

export const CONFIRMATION_WORD = 'DELETE';

export const deletionConfirmationSchema = z.object({
  word: z
    .string()
    .trim()
    .toUpperCase()
    .pipe(z.literal(CONFIRMATION_WORD, `Type the word ${CONFIRMATION_WORD} to go ahead.`)),
});
