import { leaveGroupContract } from '@emmaus/contracts/meetups';

import { removeGroupMember } from './memberships';
import { requireMember } from '../core/authorization';
import { defineCallable } from '../core/callable';

export const leaveGroup = defineCallable({
  contract: leaveGroupContract,
  authorize: requireMember,
  handle: ({ groupId }, caller) => removeGroupMember(groupId, caller.id),
});
