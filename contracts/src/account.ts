import { z } from 'zod';

import { defineContract } from './callable';
import { passkeySchema } from './passkeys';

export const exportAccountDataContract = defineContract(
  'exportAccountData',
  z.null(),
  z.record(z.string(), z.unknown()),
);

export const deletionOptionsSchema = z.object({ shouldEraseMessageText: z.boolean() });

export type DeletionOptions = z.infer<typeof deletionOptionsSchema>;

/** Answers with the deleted passkeys, so that the phone can remove them from its password manager. */
export const deleteAccountContract = defineContract(
  'deleteAccount',
  deletionOptionsSchema,
  z.object({ deletedPasskeys: z.array(passkeySchema) }),
);
