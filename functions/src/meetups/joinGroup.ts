import { joinGroupContract } from '@emmaus/contracts/meetups';

import { addGroupMember } from './memberships';
import { requireMember } from '../core/authorization';
import { defineCallable } from '../core/callable';

export const joinGroup = defineCallable({
  contract: joinGroupContract,
  authorize: requireMember,
  handle: ({ groupId }, caller) => addGroupMember(groupId, caller.id),
});
