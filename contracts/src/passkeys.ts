import { z } from 'zod';

import { defineContract } from './callable';

export const MAX_PASSKEY_COUNT = 10;

// WebAuthn allows 1,023 bytes for a credential id.
const credentialIdSchema = z.base64url().min(1).max(1364);
const binaryFieldSchema = z.base64url().max(20_000);

/** The parts of WebAuthn's JSON formats that the app uses. */
export const registrationOptionsSchema = z.object({
  challenge: z.string(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: z.literal('public-key'), alg: z.number() })),
  excludeCredentials: z.array(z.object({ type: z.literal('public-key'), id: z.string() })),
  authenticatorSelection: z.object({
    residentKey: z.literal('required'),
    requireResidentKey: z.literal(true),
    userVerification: z.literal('required'),
  }),
  attestation: z.literal('none'),
  timeout: z.number(),
});

export const assertionOptionsSchema = z.object({
  challenge: z.string(),
  rpId: z.string(),
  userVerification: z.literal('required'),
  timeout: z.number(),
});

const registrationSchema = z.object({
  id: credentialIdSchema,
  response: z.object({ clientDataJSON: binaryFieldSchema, attestationObject: binaryFieldSchema }),
});

const assertionSchema = z.object({
  id: credentialIdSchema,
  response: z.object({
    clientDataJSON: binaryFieldSchema,
    authenticatorData: binaryFieldSchema,
    signature: binaryFieldSchema,
  }),
});

/** What its owner sees of a passkey. Times are epoch milliseconds. */
export const passkeySchema = z.object({
  credentialId: z.string(),
  rpId: z.string(),
  /** Identifies the password manager that holds it. */
  aaguid: z.string(),
  createdAt: z.number(),
  lastUsedAt: z.number().nullable(),
});

export type RegistrationOptions = z.infer<typeof registrationOptionsSchema>;
export type AssertionOptions = z.infer<typeof assertionOptionsSchema>;
export type Registration = z.infer<typeof registrationSchema>;
export type Assertion = z.infer<typeof assertionSchema>;
export type Passkey = z.infer<typeof passkeySchema>;

export const startPasskeyRegistrationContract = defineContract(
  'startPasskeyRegistration',
  z.null(),
  registrationOptionsSchema,
);

export const finishPasskeyRegistrationContract = defineContract(
  'finishPasskeyRegistration',
  registrationSchema,
  z.null(),
);

export const startPasskeySignInContract = defineContract(
  'startPasskeySignIn',
  z.null(),
  assertionOptionsSchema,
);

export const finishPasskeySignInContract = defineContract(
  'finishPasskeySignIn',
  assertionSchema,
  z.object({ customToken: z.string() }),
);

export const listPasskeysContract = defineContract(
  'listPasskeys',
  z.null(),
  z.array(passkeySchema),
);

export const deletePasskeyContract = defineContract(
  'deletePasskey',
  z.object({ credentialId: credentialIdSchema }),
  z.null(),
);
