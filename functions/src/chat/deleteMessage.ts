import { deleteMessageContract } from '@emmaus/contracts/chat';

import { removeMessage } from './removal';
import { getMessagesRef } from './rooms';
import { requireMember } from '../core/authorization';
import { defineCallable } from '../core/callable';
import { RefusalError } from '../core/RefusalError';

/** Needs no membership, so that a member who has left a discussion can still take back a message. */
export const deleteMessage = defineCallable({
  contract: deleteMessageContract,
  authorize: requireMember,
  async handle({ roomId, messageId }, caller) {
    const message = await getMessagesRef(roomId).doc(messageId).get();
    if (!message.exists) return;
    if (message.get('senderId') !== caller.id) {
      throw new RefusalError('not-owner', 'senderId of the message must be the id of the caller');
    }
    await removeMessage(roomId, messageId);
  },
});
