import { ACTIVE_TALK_STATES, type LiveTalkState } from '@emmaus/contracts/liveTalks';
import type { DocumentReference, Query } from 'firebase-admin/firestore';

import { firestore } from '../core/admin';
import { drainQuery } from '../core/memberData';

export const liveTalks = firestore.collection('liveTalks');
export const activeTalks = liveTalks.where('state', 'in', ACTIVE_TALK_STATES);

/** Skips each talk that has been ended, cancelled or deleted since it was read. */
export function transitionTalks(
  talkRefs: DocumentReference[],
  state: LiveTalkState,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    for (const talk of await transaction.getAll(...talkRefs)) {
      if (ACTIVE_TALK_STATES.includes(talk.get('state'))) transaction.update(talk.ref, { state });
    }
  });
}

/** `query` must match only active talks, and none whose state is already `state`. */
export function transitionMatchingTalks(query: Query, state: LiveTalkState): Promise<void> {
  return drainQuery(query, (talks) =>
    transitionTalks(
      talks.map((talk) => talk.ref),
      state,
    ),
  );
}
