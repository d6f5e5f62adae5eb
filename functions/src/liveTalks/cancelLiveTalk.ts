import { parseDocument } from '@emmaus/contracts/document';
import { cancelLiveTalkContract, getTalkState, liveTalkSchema } from '@emmaus/contracts/liveTalks';

import { liveTalks, transitionTalks } from './liveTalks';
import { requireMember } from '../core/authorization';
import { defineCallable } from '../core/callable';
import { RefusalError } from '../core/RefusalError';

export const cancelLiveTalk = defineCallable({
  contract: cancelLiveTalkContract,
  authorize: requireMember,
  async handle({ liveTalkId }, caller) {
    const snapshot = await liveTalks.doc(liveTalkId).get();
    if (!snapshot.exists) {
      throw new RefusalError('not-found', `liveTalkId must name a talk; received ${liveTalkId}`);
    }
    const talk = parseDocument(liveTalkSchema, snapshot);
    if (talk.hostId !== caller.id) {
      throw new RefusalError('not-owner', `caller must be the host of talk ${liveTalkId}`);
    }
    if (getTalkState(talk, Date.now()) === 'ended') {
      throw new RefusalError('talk-ended', `endsAt of talk ${liveTalkId} is in the past`);
    }
    await transitionTalks([snapshot.ref], 'cancelled');
  },
});
