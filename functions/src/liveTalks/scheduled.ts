import { Timestamp } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { activeTalks, liveTalks, transitionMatchingTalks } from './liveTalks';

export const updateLiveTalkStates = onSchedule('every 1 minutes', async () => {
  const now = Timestamp.now();
  await transitionMatchingTalks(activeTalks.where('endsAt', '<=', now), 'ended');
  await transitionMatchingTalks(
    liveTalks.where('state', '==', 'scheduled').where('startsAt', '<=', now),
    'live',
  );
});
