import { z } from 'zod';

import { defineContract } from './callable';
import { denominationSchema } from './denomination';
import { timestampSchema } from './document';
import { createOptionalTextSchema, createRequiredTextSchema } from './text';

// firestore.rules repeats these limits, because owners edit their profile directly.
export const DISPLAY_NAME_MAX_LENGTH = 30;
export const BIO_MAX_LENGTH = 200;
export const PHOTO_URL_MAX_LENGTH = 40_000;

/** The fields of `users/{uid}` that its owner writes. */
export const editableProfileSchema = z.object({
  displayName: createRequiredTextSchema({
    minLength: 2,
    maxLength: DISPLAY_NAME_MAX_LENGTH,
    emptyMessage: 'Enter a name. A nickname is fine.',
  }),
  bio: createOptionalTextSchema({ maxLength: BIO_MAX_LENGTH, isMultiline: true }),
  denomination: denominationSchema,
  // A remote URL would disclose the IP address of each member who views the photo.
  photoUrl: z
    .string()
    .max(PHOTO_URL_MAX_LENGTH)
    .regex(/^data:image\/jpeg;base64,[A-Za-z0-9+/]+=*$/)
    .nullable()
    .default(null),
});

export const ageGroupSchema = z.enum(['adult', 'teen']);

/** `users/{uid}`: what other members can read. */
export const profileSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  bio: z.string().nullable(),
  denomination: denominationSchema,
  photoUrl: z.string().nullable(),
  role: z.enum(['member', 'editor']),
  status: z.enum(['active', 'suspended', 'deleted']),
  createdAt: timestampSchema,
});

/** `privateProfiles/{uid}`: what only its owner can read. */
export const privateProfileSchema = z.object({
  ageGroup: ageGroupSchema,
  consentedAt: timestampSchema,
  /** Members whom this one has blocked or is blocked by. */
  hiddenUserIds: z.array(z.string()),
  acceptsDirectChats: z.boolean(),
});

export type EditableProfile = z.infer<typeof editableProfileSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type PrivateProfile = z.infer<typeof privateProfileSchema>;

export const createProfileContract = defineContract(
  'createProfile',
  editableProfileSchema.extend({ ageGroup: ageGroupSchema, hasConsented: z.literal(true) }),
  z.null(),
);

/** Deletes the Auth user of a caller who is under 13 or who refuses consent. */
export const cancelRegistrationContract = defineContract('cancelRegistration', z.null(), z.null());
