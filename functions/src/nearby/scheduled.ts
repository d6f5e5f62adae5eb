import { onSchedule } from 'firebase-functions/scheduler';

import { deleteExpiredShares } from './locationShares';

export const expireLocationShares = onSchedule('every 60 minutes', () =>
  deleteExpiredShares(Date.now()),
);
