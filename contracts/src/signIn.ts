import { z } from 'zod';

import { defineContract } from './callable';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_WRONG_ATTEMPTS_PER_CODE = 5;

const EMAIL_MESSAGE = 'Enter an email address, like name@example.org.';

export const emailSchema = z
  .string()
  // Copying an address from a contact card can add invisible direction marks.
  .overwrite((text) => text.normalize('NFKC').replace(/\p{Cf}/gu, ''))
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

export const signInCodeSchema = z
  .string()
  .overwrite((text) => text.normalize('NFKC').replace(/[\s\p{Cf}-]/gu, ''))
  .regex(
    new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
    `Enter the ${SIGN_IN_CODE_LENGTH} digits from the email.`,
  );

export const requestSignInCodeContract = defineContract(
  'requestSignInCode',
  z.object({ email: emailSchema }),
  z.null(),
);

export const verifySignInCodeContract = defineContract(
  'verifySignInCode',
  z.object({ email: emailSchema, code: signInCodeSchema }),
  z.object({ customToken: z.string() }),
);
