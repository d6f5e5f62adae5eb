import { reinstateMemberContract } from '@emmaus/contracts/moderation';

import { setMemberStatus } from './memberStatus';
import { requireEditor } from '../core/authorization';
import { defineCallable } from '../core/callable';
import { hashKey } from '../core/keyedHash';

export const reinstateMember = defineCallable({
  contract: reinstateMemberContract,
  authorize: requireEditor,
  options: { secrets: [hashKey] },
  handle: ({ userId }) => setMemberStatus(userId, 'active'),
});
