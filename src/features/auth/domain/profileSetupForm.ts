import { ageGroupSchema, editableProfileSchema } from '@emmaus/contracts/profile';
import { z } from 'zod';

const AGE_GROUP_MESSAGE = 'Choose your age group.';

export const profileSetupFormSchema = editableProfileSchema.extend({
  // A child can choose an age group, but cannot submit the form.
  ageGroup: z.string(AGE_GROUP_MESSAGE).pipe(z.enum(ageGroupSchema.options, AGE_GROUP_MESSAGE)),
  hasConsented: z.boolean().pipe(z.literal(true, 'We need your agreement to create an account.')),
});

export type ProfileInput = z.input<typeof editableProfileSchema>;
export type ProfileSetup = z.output<typeof profileSetupFormSchema>;
